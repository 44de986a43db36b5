import { useTranslation } from 'react-i18next';

import Button from '../../components/ui/button';
import EmptyState from '../../components/ui/empty-state';
import Screen from '../../components/ui/screen';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      background="surface"
      footer={
        <Button icon="refresh" label={t('common.tryAgain')} onPress={() => resetErrorBoundary()} />
      }
    >
      <EmptyState
        large
        illustration="crash"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
};

export default CrashScreen;
