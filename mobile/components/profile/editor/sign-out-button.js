import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../../services/auth-service';
import Button from '../../ui/button';
import ConfirmSheet from '../../ui/confirm-sheet';

/** Settings is unreachable during onboarding, and phones are often shared. */
const SignOutButton = () => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        compact
        variant="link"
        label={t('profile.signOut.label')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon="log-out"
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.label')}
        onConfirm={signOut}
        destructive
      />
    </>
  );
};

export default SignOutButton;
