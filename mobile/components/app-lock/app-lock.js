import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import LockScreen from './lock-screen';
import { useLockState } from './use-lock-state';
import { AppLockedContext } from '../../hooks/use-is-app-locked';
import { usePlatform } from '../../platform/platform-context';
import { useAuthStore } from '../../stores/auth-store';
import { usePreferencesStore } from '../../stores/preferences-store';
import { SheetsHiddenContext } from '../ui/sheet';

/** Covers `children` while the app is locked. They stay mounted, so a form keeps its input. */
const AppLock = ({ children }) => {
  const { appSwitcher } = usePlatform();
  const isEnabled = usePreferencesStore((state) => state.isAppLockEnabled);
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  const { isLocked, unlockApp } = useLockState(isEnabled);
  // Signing in does not unlock: whoever holds the phone also receives its SMS code.
  const isCovered = isLocked && isSignedIn;

  useEffect(() => {
    appSwitcher.setCoverEnabled(isEnabled);
  }, [appSwitcher, isEnabled]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        <AppLockedContext value={isCovered}>
          <SheetsHiddenContext value={isCovered}>{children}</SheetsHiddenContext>
        </AppLockedContext>
      </View>
      {isCovered && <LockScreen onUnlock={unlockApp} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default AppLock;
