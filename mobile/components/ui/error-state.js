import { useTranslation } from 'react-i18next';

import EmptyState from './empty-state';
import { getErrorMessage } from '../../utils/error-message';

const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="error"
      title={t('ui.error.title')}
      message={getErrorMessage(error, t)}
      action={{ label: t('ui.retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
};

export default ErrorState;
