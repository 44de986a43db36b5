import { useTranslation } from 'react-i18next';

import SupportContact from '../../components/system/support-contact';
import Button from '../../components/ui/button';
import EmptyState from '../../components/ui/empty-state';
import Screen from '../../components/ui/screen';
import { endSession } from '../../services/session-service';

const SuspendedScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      background="surface"
      footer={
        <>
          <Button
            icon="shield"
            label={t('auth.safetyTips')}
            onPress={() => navigation.navigate('SafetyTips')}
          />
          <Button
            variant="secondary"
            label={t('auth.suspended.backToSignIn')}
            onPress={() => endSession()}
          />
        </>
      }
    >
      <EmptyState
        large
        illustration="suspended"
        title={t('auth.suspended.title')}
        message={t('auth.suspended.message')}
      >
        <SupportContact />
      </EmptyState>
    </Screen>
  );
};

export default SuspendedScreen;
