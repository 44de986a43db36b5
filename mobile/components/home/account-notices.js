import UnderReviewBanner from '../safety/under-review-banner';
import VerificationBanner from '../verification/verification-banner';

export const hasAccountNotice = (me) => me.verification !== 'verified' || me.isUnderReview;

/** Belongs in a list header: as a fixed header, two banners would fill a small screen. */
const AccountNotices = () => (
  <>
    <VerificationBanner />
    <UnderReviewBanner />
  </>
);

export default AccountNotices;
