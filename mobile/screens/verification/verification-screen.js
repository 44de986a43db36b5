import { useState } from 'react';

import Attempt from '../../components/verification/attempt/attempt';
import AttemptLimit from '../../components/verification/status/attempt-limit';
import Introduction from '../../components/verification/status/introduction';
import IssuerCode from '../../components/verification/status/issuer-code';
import Pending from '../../components/verification/status/pending';
import Rejected from '../../components/verification/status/rejected';
import StatusLoading from '../../components/verification/status/status-loading';
import Verified from '../../components/verification/status/verified';
import { useVerificationStatus } from '../../hooks/use-verification';
import { getVerificationStage, hasNewerSubmission } from '../../utils/verification-status';

const VIEWS_BY_STAGE = {
  introduction: Introduction,
  issuerCode: IssuerCode,
  pending: Pending,
  verified: Verified,
  rejected: Rejected,
  attemptLimit: AttemptLimit,
};

const VerificationScreen = () => {
  const statusQuery = useVerificationStatus({ shouldPoll: true });
  // `{idNumber, dob}`, for the issuer code and the next attempt. It is never written to storage.
  const [identity, setIdentity] = useState(null);
  // The status from which the open attempt started, or null while none is open.
  const [initialStatus, setInitialStatus] = useState(null);

  const status = statusQuery.data;
  if (!status) return <StatusLoading query={statusQuery} />;

  if (initialStatus) {
    // The status ends an attempt, because the response to its upload can be lost.
    if (hasNewerSubmission(status, initialStatus) || status.result === 'pass') {
      setInitialStatus(null);
    }
    return (
      <Attempt
        initialStatus={initialStatus}
        isIssuerAvailable={status.isIssuerAvailable}
        identity={identity}
        onIdentityChange={setIdentity}
        onCancel={() => {
          setIdentity(null);
          setInitialStatus(null);
        }}
      />
    );
  }

  const StageView = VIEWS_BY_STAGE[getVerificationStage(status)];
  return (
    <StageView
      status={status}
      idNumber={identity?.idNumber}
      onStartAttempt={() => setInitialStatus(status)}
    />
  );
};

export default VerificationScreen;
