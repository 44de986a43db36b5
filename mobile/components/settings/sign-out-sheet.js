import { useTranslation } from 'react-i18next';

import { signOut } from '../../services/auth-service';
import ConfirmSheet from '../ui/confirm-sheet';

const SignOutSheet = (sheetProps) => {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      icon="log-out"
      title={t('profile.signOut.title')}
      confirmLabel={t('profile.signOut.label')}
      onConfirm={signOut}
      {...sheetProps}
    />
  );
};

export default SignOutSheet;
