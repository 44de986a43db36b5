import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthenticate } from './use-authenticate';
import { usePreferencesStore } from '../../stores/preferences-store';
import { showErrorToast } from '../../stores/toast-store';
import Button from '../ui/button';
import EmptyState from '../ui/empty-state';
import Sheet from '../ui/sheet';
import SwitchRow from '../ui/switch-row';

/** Both directions authenticate, so nobody sets a lock they cannot open or removes another's. */
const AppLockSwitch = () => {
  const { t } = useTranslation();
  const isEnabled = usePreferencesStore((state) => state.isAppLockEnabled);
  const setIsEnabled = usePreferencesStore((state) => state.setIsAppLockEnabled);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const authenticate = useAuthenticate((result) => {
    if (result === 'success') setIsEnabled(!isEnabled);
    if (result === 'failed') showErrorToast(t('settings.appLock.failed'));
    if (result === 'unavailable') setIsSheetOpen(true);
  });

  return (
    <>
      <SwitchRow
        icon="finger-print"
        tone="violet"
        title={t('settings.appLock.title')}
        subtitle={t('settings.appLock.subtitle')}
        value={isEnabled}
        disabled={authenticate.isPending}
        onValueChange={() => authenticate.mutate()}
      />
      <Sheet
        visible={isSheetOpen}
        onClose={closeSheet}
        footer={<Button variant="secondary" label={t('ui.close')} onPress={closeSheet} />}
      >
        <EmptyState
          compact
          illustration="noScreenLock"
          title={t('settings.appLock.unavailableTitle')}
          message={t('settings.appLock.unavailableMessage')}
        />
      </Sheet>
    </>
  );
};

export default AppLockSwitch;
