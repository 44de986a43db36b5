import {
  CalendarDate,
  EthiopicCalendar,
  GregorianCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';

// A "date" is an ISO Gregorian string such as 1995-03-10, which no time zone can shift by a day.

const CALENDAR_SYSTEMS = { ethiopian: new EthiopicCalendar(), gregorian: new GregorianCalendar() };
const MINUTE_MS = 60_000;
const ETHIOPIA_UTC_OFFSET_MS = 3 * 60 * MINUTE_MS;

export const CALENDARS = Object.keys(CALENDAR_SYSTEMS);

/** Returns the date and the HH:mm time in Ethiopia at `timestamp`. */
export const splitTimestamp = (timestamp) => {
  const shifted = new Date(new Date(timestamp).getTime() + ETHIOPIA_UTC_OFFSET_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
};

/** Times are shown without seconds, and a retry at the truncated minute would be refused again. */
export const roundUpToMinute = (timestamp) =>
  new Date(Math.ceil(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS).toISOString();

export const getToday = () => splitTimestamp(Date.now()).date;

export const addToDate = (date, duration) => parseDate(date).add(duration).toString();

export const countDaysBetween = (startDate, endDate) =>
  parseDate(endDate).compare(parseDate(startDate));

export const getAge = (birthDate) => {
  const today = getToday();
  const yearCount = parseDate(today).year - parseDate(birthDate).year;
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
};

export const getDateParts = (date, calendar) => {
  const { year, month, day } = toCalendar(parseDate(date), CALENDAR_SYSTEMS[calendar]);
  return { year, month, day };
};

export const buildDate = ({ year, month, day }, calendar) =>
  new CalendarDate(CALENDAR_SYSTEMS[calendar], year, month, day).toString();

export const countMonths = (calendar) => CALENDAR_SYSTEMS[calendar].getMaximumMonthsInYear();

const LEAP_YEARS = { ethiopian: 2015, gregorian: 2024 };

/** Returns the length of the month, or the longest it can be while `year` or `month` is null. */
export const countDaysInMonth = ({ year, month }, calendar) => {
  const system = CALENDAR_SYSTEMS[calendar];
  return system.getDaysInMonth(
    new CalendarDate(system, year ?? LEAP_YEARS[calendar], month ?? 1, 1),
  );
};
