import { useTranslation } from 'react-i18next';

import { useLeaveVerification } from '../../../hooks/use-leave-verification';
import Button from '../../ui/button';

const LeaveButton = (buttonProps) => {
  const { t } = useTranslation();
  const leaveVerification = useLeaveVerification();

  return (
    <Button
      variant="secondary"
      label={t('verification.lookAround')}
      onPress={leaveVerification}
      {...buttonProps}
    />
  );
};

export default LeaveButton;
