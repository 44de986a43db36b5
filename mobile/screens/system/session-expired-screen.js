import { useTranslation } from 'react-i18next';

import Button from '../../components/ui/button';
import EmptyState from '../../components/ui/empty-state';
import Screen from '../../components/ui/screen';
import { endSession } from '../../services/session-service';

const SessionExpiredScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      background="surface"
      footer={<Button label={t('auth.expired.signIn')} onPress={() => endSession()} />}
    >
      <EmptyState
        large
        illustration="sessionExpired"
        title={t('auth.expired.title')}
        message={t('auth.expired.message')}
      />
    </Screen>
  );
};

export default SessionExpiredScreen;
