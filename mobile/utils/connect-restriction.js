/** Returns the reason that `me` cannot send a connection request now, or null. */
export const getConnectRestriction = ({ me, isAtDailyLimit, isOnline }) => {
  if (me.verification === 'pending') return 'verificationPending';
  if (me.verification !== 'verified') return 'unverified';
  if (me.isUnderReview) return 'underReview';
  if (isAtDailyLimit) return 'dailyLimit';
  return isOnline ? null : 'offline';
};
