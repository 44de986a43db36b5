import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SignOutSheet from '../../settings/sign-out-sheet';
import Button from '../../ui/button';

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
      <SignOutSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        message={t('profile.signOut.message')}
        destructive
      />
    </>
  );
};

export default SignOutButton;
