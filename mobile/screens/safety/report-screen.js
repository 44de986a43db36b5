import { useState } from 'react';

import ReportForm from '../../components/safety/report-form';
import ReportSent from '../../components/safety/report-sent';

const ReportScreen = ({ route }) => {
  const { subjectId, subjectName, connectionId } = route.params;
  const [isSent, setIsSent] = useState(false);
  const subject = { id: subjectId, displayName: subjectName };

  return isSent ? (
    <ReportSent subject={subject} />
  ) : (
    <ReportForm subject={subject} connectionId={connectionId} onSent={() => setIsSent(true)} />
  );
};

export default ReportScreen;
