import { useTranslation } from 'react-i18next';

import { useLeaveVerification } from '../../../hooks/use-leave-verification';
import Header from '../../ui/header';
import Screen from '../../ui/screen';

const StatusScreen = ({ footer, children }) => {
  const { t } = useTranslation();
  const leaveVerification = useLeaveVerification();

  return (
    <Screen
      scrollable
      background="surface"
      header={<Header title={t('verification.title')} onClose={leaveVerification} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
};

export default StatusScreen;
