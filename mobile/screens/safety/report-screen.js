import { useState } from 'react';

import ReportForm from '../../components/safety/report-form';
import ReportSent from '../../components/safety/report-sent';
import { playSuccessHaptic } from '../../utils/haptics';

const ReportScreen = ({ route }) => {
  const { subjectId, subjectName, connectionId } = route.params;
  const [isSent, setIsSent] = useState(false);
  const subject = { id: subjectId, displayName: subjectName };

  const showConfirmation = () => {
    playSuccessHaptic();
    setIsSent(true);
  };

  return isSent ? (
    <ReportSent subject={subject} />
  ) : (
    <ReportForm subject={subject} connectionId={connectionId} onSent={showConfirmation} />
  );
};

export default ReportScreen;
