import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { roundUpToMinute } from '../../utils/calendar';
import { getErrorMessage } from '../../utils/error-message';
import Banner from '../ui/banner';

const ErrorNotice = ({ error }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!error) return null;

  const lines = [getErrorMessage(error, t)];
  if (error.retryAt) {
    lines.push(t('common.retryAt', { time: formatDateTime(roundUpToMinute(error.retryAt)) }));
  }
  return <Banner tone="danger" message={lines.join('\n')} />;
};

export default ErrorNotice;
