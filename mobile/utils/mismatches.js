/** Lists what lowers a match, as props of a Pill, worded for the role that is looking. */
export const listMismatches = ({ scoreBreakdown, isLiveIn, viewerRole }, t) => {
  const { missingServices, coveredMinutes, requestedMinutes, budgetGap, isLiveInEqual } =
    scoreBreakdown;

  const mismatches = missingServices.map((service) => ({
    icon: 'close-circle-outline',
    label: t(`matching.mismatch.service.${viewerRole}`, { service: t(`services.${service}`) }),
  }));
  if (coveredMinutes < requestedMinutes) {
    const percent = Math.floor((100 * coveredMinutes) / requestedMinutes);
    mismatches.push({ icon: 'time-outline', label: t('matching.mismatch.hours', { percent }) });
  }
  if (budgetGap > 0) {
    mismatches.push({ icon: 'cash-outline', label: t(`matching.mismatch.wage.${viewerRole}`) });
  }
  if (scoreBreakdown.distance === 0) {
    mismatches.push({ icon: 'location-outline', label: t('matching.mismatch.distance') });
  }
  if (!isLiveInEqual) {
    const label = isLiveIn ? t('matching.mismatch.liveInOnly') : t('matching.mismatch.liveOutOnly');
    mismatches.push({ icon: 'bed-outline', label });
  }
  return mismatches;
};
