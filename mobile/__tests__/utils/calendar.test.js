import {
  addToDate,
  buildDate,
  countDaysInMonth,
  getAge,
  getDateParts,
  getToday,
} from '../../utils/calendar';

const CONVERSIONS = [
  ['2000-02-29', { year: 1992, month: 6, day: 21 }],
  ['2004-06-15', { year: 1996, month: 10, day: 8 }],
  ['2007-09-12', { year: 2000, month: 1, day: 1 }],
  ['2023-09-10', { year: 2015, month: 13, day: 5 }],
  ['2023-09-11', { year: 2015, month: 13, day: 6 }],
  ['2023-09-12', { year: 2016, month: 1, day: 1 }],
  ['2026-09-10', { year: 2018, month: 13, day: 5 }],
  ['2026-09-11', { year: 2019, month: 1, day: 1 }],
  ['2027-01-08', { year: 2019, month: 4, day: 30 }],
  ['2027-09-11', { year: 2019, month: 13, day: 6 }],
  ['2027-09-12', { year: 2020, month: 1, day: 1 }],
  ['2028-02-29', { year: 2020, month: 6, day: 21 }],
];

it.each(CONVERSIONS)('converts %s to the Ethiopian date %j', (date, parts) => {
  expect(getDateParts(date, 'ethiopian')).toEqual(parts);
});

it.each(CONVERSIONS)('builds %s from the Ethiopian date %j', (date, parts) => {
  expect(buildDate(parts, 'ethiopian')).toBe(date);
});

it.each([
  [5, 'ethiopian', { year: 2018, month: 13 }],
  [6, 'ethiopian', { year: 2019, month: 13 }],
  [6, 'ethiopian', { year: null, month: 13 }],
  [30, 'ethiopian', { year: null, month: null }],
  [28, 'gregorian', { year: 2027, month: 2 }],
  [29, 'gregorian', { year: null, month: 2 }],
  [31, 'gregorian', { year: 2027, month: null }],
])('counts %i days in the %s month %j', (expected, calendar, parts) => {
  expect(countDaysInMonth(parts, calendar)).toBe(expected);
});

it('starts a new day at midnight in Ethiopia', () => {
  jest.setSystemTime(new Date('2027-01-07T21:00:00Z'));

  expect(getToday()).toBe('2027-01-08');
});

it.each([
  ['2009-01-08', 18],
  ['2009-01-09', 17],
])('gives a person born on %s the age %i on 2027-01-08', (birthDate, expected) => {
  expect(getAge(birthDate)).toBe(expected);
});

it('moves a leap day to the end of February in a common year', () => {
  expect(addToDate('2028-02-29', { years: -18 })).toBe('2010-02-28');
});
