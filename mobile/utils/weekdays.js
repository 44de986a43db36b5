/** Day indexes in display order. Day 0 is Sunday, as in the API. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Groups `days` into runs in display order: [0, 1, 2, 6] gives [[1, 2], [6, 0]]. */
export const groupConsecutiveWeekdays = (days) => {
  const runs = [[]];
  for (const day of WEEKDAYS) {
    if (days.includes(day)) {
      runs.at(-1).push(day);
    } else {
      runs.push([]);
    }
  }
  return runs.filter((run) => run.length > 0);
};
