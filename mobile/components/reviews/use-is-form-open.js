import { useSyncExternalStore } from 'react';

import { subscribeToClock } from '../../hooks/use-countdown';

const isFormOpen = ({ review, opensAt }) =>
  review
    ? Date.now() < Date.parse(review.editableUntil)
    : opensAt !== null && Date.now() >= Date.parse(opensAt);

/** Returns whether the review `status` allows writing now, and updates as time passes. */
export const useIsFormOpen = (status) =>
  useSyncExternalStore(subscribeToClock, () => status !== undefined && isFormOpen(status));
