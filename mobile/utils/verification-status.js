import { REJECTIONS } from '../constants/verification';

const SLOW_CHECK_THRESHOLD_MS = 60_000;
const SHORT_POLL_INTERVAL_MS = 2_000;
const LONG_POLL_INTERVAL_MS = 15_000;

/** Returns the name of the view that a `VerificationStatus` calls for. */
export const getVerificationStage = ({ result, requiresIssuerCode, retryAt }) => {
  if (result === 'pass') return 'verified';
  if (result === 'pending') return requiresIssuerCode ? 'issuerCode' : 'pending';
  if (result === 'fail') return retryAt ? 'attemptLimit' : 'rejected';
  return 'introduction';
};

/** Returns a key of REJECTIONS: a newer server can send a reason that this version lacks. */
export const getRejectionReason = ({ reason }) => (reason in REJECTIONS ? reason : 'unknown');

/** Returns the timestamp from which a pending check counts as slow. */
export const getSlowCheckTime = ({ submittedAt }) =>
  new Date(Date.parse(submittedAt) + SLOW_CHECK_THRESHOLD_MS).toISOString();

/** Returns false when `status` changes only through the user's own action. */
export const getPollIntervalMs = (status) => {
  const stage = getVerificationStage(status);
  if (stage === 'verified') return false;
  if (stage === 'pending') {
    const isSlow = Date.parse(getSlowCheckTime(status)) < Date.now();
    return isSlow ? LONG_POLL_INTERVAL_MS : SHORT_POLL_INTERVAL_MS;
  }
  return stage === 'attemptLimit' || !status.isIssuerAvailable ? LONG_POLL_INTERVAL_MS : false;
};

export const hasNewerSubmission = (status, previousStatus) =>
  new Date(status.submittedAt ?? 0) > new Date(previousStatus.submittedAt ?? 0);
