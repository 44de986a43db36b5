const MAX_INTERVAL_COUNT = 42;

/** Returns the react-hook-form rules of a field that holds time intervals. */
export const buildScheduleRules = (t, { requiredMessage }) => ({
  required: requiredMessage,
  validate: (intervals) => {
    if (intervals.length > MAX_INTERVAL_COUNT) return t('profile.schedule.tooManyIntervals');
    if (intervals.some(({ start, end }) => start === end)) return t('profile.schedule.equalTimes');
    return true;
  },
});
