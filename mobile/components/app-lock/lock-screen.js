import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useUnlockPrompt } from './use-unlock-prompt';
import PoliceButton from '../safety/police-button';
import Banner from '../ui/banner';
import Button from '../ui/button';
import EmptyState from '../ui/empty-state';
import Screen from '../ui/screen';

// The navigator below the lock screen would otherwise handle Android's back button.
const disableBackButton = () => {
  if (Platform.OS !== 'android') return undefined;

  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
};

const LockScreen = ({ onUnlock }) => {
  const { t } = useTranslation();
  const { showPrompt, hasFailed } = useUnlockPrompt(onUnlock);
  // This screen covers toasts.
  const [dialError, setDialError] = useState(null);

  useEffect(() => {
    Keyboard.dismiss();
    return disableBackButton();
  }, []);

  const footer = (
    <>
      {hasFailed && <Banner tone="danger" message={t('settings.appLock.failed')} />}
      {dialError && <Banner tone="danger" message={dialError} />}
      <Button icon="finger-print" label={t('settings.appLock.unlock')} onPress={showPrompt} />
      <PoliceButton variant="dangerOutline" onError={setDialError} />
    </>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen scrollable background="surface" footer={footer}>
        <EmptyState
          large
          illustration="locked"
          title={t('settings.appLock.lockedTitle')}
          message={t('settings.appLock.lockedMessage')}
        />
      </Screen>
    </View>
  );
};

export default LockScreen;
