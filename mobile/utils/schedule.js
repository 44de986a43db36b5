import { buildTime, parseMinutes } from './clock';
import { WEEKDAYS } from './weekdays';

// An interval is `{ day, start, end }` with HH:mm times. An `end` before `start` is on the next day.

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

const formatMinutes = (minutes) =>
  buildTime({ hour: Math.floor(minutes / 60), minute: minutes % 60 });

/** Returns each minute of the week that the interval covers, counted from Sunday 00:00. */
const listMinutes = ({ day, start, end }) => {
  const firstMinute = day * MINUTES_PER_DAY + parseMinutes(start);
  const length = parseMinutes(end) - parseMinutes(start) + (end < start ? MINUTES_PER_DAY : 0);
  return Array.from({ length }, (_, offset) => (firstMinute + offset) % MINUTES_PER_WEEK);
};

export const collectMinutes = (intervals) => new Set(intervals.flatMap(listMinutes));

const buildDayIntervals = (minutes, day) => {
  const intervals = [];
  let start = null;
  for (let minute = 0; minute <= MINUTES_PER_DAY; minute += 1) {
    const isCovered = minute < MINUTES_PER_DAY && minutes.has(day * MINUTES_PER_DAY + minute);
    if (isCovered && start === null) start = formatMinutes(minute);
    if (!isCovered && start !== null) {
      intervals.push({ day, start, end: formatMinutes(minute) });
      start = null;
    }
  }
  return intervals;
};

// An interval must be shorter than 24 hours to cross midnight, hence the last condition.
const canJoinAtMidnight = (first, second) =>
  first.end === '24:00' &&
  second.start === '00:00' &&
  second.day === (first.day + 1) % WEEKDAYS.length &&
  second.end < first.start;

const buildIntervals = (minutes) => {
  const intervals = WEEKDAYS.flatMap((day) => buildDayIntervals(minutes, day));
  return intervals
    .filter((interval) => !intervals.some((previous) => canJoinAtMidnight(previous, interval)))
    .map((interval) => {
      const continuation = intervals.find((next) => canJoinAtMidnight(interval, next));
      return continuation ? { ...interval, end: continuation.end } : interval;
    });
};

/** Returns how much of `interval` the set `minutes` covers: 'full', 'partial' or 'none'. */
export const getCoverage = (minutes, interval) => {
  const intervalMinutes = listMinutes(interval);
  if (intervalMinutes.every((minute) => minutes.has(minute))) return 'full';
  return intervalMinutes.some((minute) => minutes.has(minute)) ? 'partial' : 'none';
};

/** Removes `interval` if it is fully covered and adds it otherwise. No other minute changes. */
export const toggleInterval = (intervals, interval) => {
  const minutes = collectMinutes(intervals);
  const isCovered = getCoverage(minutes, interval) === 'full';
  for (const minute of listMinutes(interval)) {
    if (isCovered) minutes.delete(minute);
    else minutes.add(minute);
  }
  return buildIntervals(minutes);
};

/** Rounds down to one decimal. */
export const convertToHours = (minuteCount) => Math.floor(minuteCount / 6) / 10;

export const countWeeklyHours = (intervals) => convertToHours(collectMinutes(intervals).size);

/** Returns one `{ days, start, end }` group for each distinct time range in `intervals`. */
export const groupIntervals = (intervals) => {
  const groups = [];
  for (const { day, start, end } of intervals) {
    const group = groups.find((candidate) => candidate.start === start && candidate.end === end);
    if (group) group.days.push(day);
    else groups.push({ days: [day], start, end });
  }
  return groups;
};

/** The time picker has no 24:00, so an `end` of 00:00 stands for the end of the day. */
export const expandGroups = (groups) =>
  groups.flatMap(({ days, start, end }) =>
    days.map((day) => ({ day, start, end: end === '00:00' ? '24:00' : end })),
  );
