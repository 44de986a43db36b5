import { countDaysBetween, getDateParts, getToday, splitTimestamp } from './calendar';
import { convertToEthiopianClock } from './clock';
import { formatNumber, formatNumberRange } from './number';
import { groupConsecutiveWeekdays, WEEKDAYS } from './weekdays';

const MINUTE_MS = 60_000;
const MAX_RELATIVE_DAYS = 30;
const MIN_WEEKDAY_RANGE_LENGTH = 3;

const createTimeFormatters = (t, preferredClock) => {
  const formatTime = (time, { clock = preferredClock } = {}) => {
    if (clock === '24h') return time;
    const ethiopianTime = convertToEthiopianClock(time);
    return t(`format.ethiopianTime.${ethiopianTime.period}`, { time: ethiopianTime.time });
  };

  const formatTimeRange = (start, end) =>
    [formatTime(start), formatTime(end)].join(preferredClock === '24h' ? '–' : ' – ');

  const formatTimestampTime = (timestamp) => formatTime(splitTimestamp(timestamp).time);

  return { formatTime, formatTimeRange, formatTimestampTime };
};

const createDateFormatters = (t, preferredCalendar, { formatTimestampTime }) => {
  const formatMonth = (month, calendar) => t(`format.months.${calendar}.${month}`);

  const formatDate = (dateOrTimestamp, { calendar = preferredCalendar } = {}) => {
    const { year, month, day } = getDateParts(splitTimestamp(dateOrTimestamp).date, calendar);
    return t(`format.date.${calendar}`, { year, month: formatMonth(month, calendar), day });
  };

  const formatDay = (dateOrTimestamp) => {
    const dayOffset = countDaysBetween(getToday(), splitTimestamp(dateOrTimestamp).date);
    if (dayOffset === -1) return t('format.yesterday');
    if (dayOffset === 0) return t('format.today');
    if (dayOffset === 1) return t('format.tomorrow');
    return formatDate(dateOrTimestamp);
  };

  const formatDateTime = (timestamp) =>
    t('format.dateTime', { day: formatDay(timestamp), time: formatTimestampTime(timestamp) });

  const formatRelativeTime = (timestamp) => {
    const minuteCount = Math.floor((Date.now() - new Date(timestamp).getTime()) / MINUTE_MS);
    const hourCount = Math.floor(minuteCount / 60);
    const dayCount = Math.floor(hourCount / 24);
    if (minuteCount < 1) return t('format.justNow');
    if (hourCount < 1) return t('format.minutesAgo', { count: minuteCount });
    if (dayCount < 1) return t('format.hoursAgo', { count: hourCount });
    if (dayCount <= MAX_RELATIVE_DAYS) return t('format.daysAgo', { count: dayCount });
    return formatDate(timestamp);
  };

  return { formatMonth, formatDate, formatDay, formatDateTime, formatRelativeTime };
};

const createScheduleFormatters = (t, { formatTimeRange }) => {
  const formatWeekday = (day) => t(`format.weekdays.${day}`);
  const formatShortWeekday = (day) => t(`format.shortWeekdays.${day}`);

  const formatWeekdays = (days) => {
    if (WEEKDAYS.every((day) => days.includes(day))) return t('format.everyDay');
    return groupConsecutiveWeekdays(days)
      .map((run) => run.map(formatShortWeekday))
      .flatMap((names) =>
        names.length >= MIN_WEEKDAY_RANGE_LENGTH ? `${names[0]}–${names.at(-1)}` : names,
      )
      .join(t('format.listSeparator'));
  };

  const formatSchedule = (intervals) => {
    const timeRanges = [...new Set(intervals.map(({ start, end }) => formatTimeRange(start, end)))];
    const hours = timeRanges.length === 1 ? timeRanges[0] : t('format.hoursVary');
    return `${formatWeekdays(intervals.map(({ day }) => day))} · ${hours}`;
  };

  return { formatWeekday, formatShortWeekday, formatWeekdays, formatSchedule };
};

const createQuantityFormatters = (t) => ({
  formatNumber,
  formatNumberRange,
  formatWageRange: (min, max) => t('format.wage', { amount: formatNumberRange(min, max) }),
  formatMonthlyWage: (min, max) => t('format.monthlyWage', { amount: formatNumberRange(min, max) }),
  formatDistance: (distanceKm) =>
    distanceKm < 1
      ? t('format.underOneKilometer')
      : t('format.distance', { distance: formatNumber(Math.round(distanceKm)) }),
});

/** A null `calendar` or `clock` selects the default of `language`. */
export const createFormatters = ({ t, language, ...preferences }) => {
  const calendar = preferences.calendar ?? (language === 'en' ? 'gregorian' : 'ethiopian');
  const clock = preferences.clock ?? (language === 'en' ? '24h' : 'ethiopian');
  const timeFormatters = createTimeFormatters(t, clock);
  return {
    calendar,
    clock,
    ...timeFormatters,
    ...createDateFormatters(t, calendar, timeFormatters),
    ...createScheduleFormatters(t, timeFormatters),
    ...createQuantityFormatters(t),
  };
};
