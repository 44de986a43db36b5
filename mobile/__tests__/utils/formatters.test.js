import { i18n } from '../../locales';
import { createFormatters } from '../../utils/formatters';
import { createIntervals } from '../support/profile-factories';

const getFormatters = (language) => createFormatters({ t: i18n.getFixedT(language), language });

describe('dates', () => {
  it.each([
    ['en', '15 June 2004 G.C.'],
    ['am', 'ሰኔ 8፣ 1996 ዓ.ም.'],
    ['om', 'Waxabajjii 8, 1996 A.L.I.'],
    ['ti', '8 ሰነ 1996 ዓ.ም.'],
  ])('uses and labels the default calendar of %s', (language, expected) => {
    expect(getFormatters(language).formatDate('2004-06-15')).toBe(expected);
  });

  it.each([
    ['2027-01-07T20:59:00Z', 'Yesterday, 23:59'],
    ['2027-01-07T21:00:00Z', 'Today, 00:00'],
    ['2027-01-09T06:12:30.123456Z', 'Tomorrow, 09:12'],
    ['2027-01-10T09:12:00+03:00', '10 January 2027 G.C., 09:12'],
  ])("shows %s in Ethiopia's time as %j", (timestamp, expected) => {
    expect(getFormatters('en').formatDateTime(timestamp)).toBe(expected);
  });

  it.each([
    ['en', '2027-01-08T12:02:00+03:00', 'Just now'],
    ['en', '2027-01-08T11:55:00+03:00', '5 min ago'],
    ['en', '2027-01-08T11:00:00+03:00', '1 hour ago'],
    ['ti', '2027-01-05T12:00:00+03:00', 'ቅድሚ 3 መዓልቲ'],
    ['en', '2026-11-01T12:00:00+03:00', '1 November 2026 G.C.'],
  ])('in %s, describes the age of %s as %j', (language, timestamp, expected) => {
    expect(getFormatters(language).formatRelativeTime(timestamp)).toBe(expected);
  });
});

describe('schedules', () => {
  it.each([
    ['00:00', '6:00 night'],
    ['05:59', '11:59 night'],
    ['06:00', '12:00 morning'],
    ['08:05', '2:05 morning'],
    ['12:00', '6:00 afternoon'],
    ['18:00', '12:00 evening'],
    ['24:00', '6:00 night'],
  ])('shows %s on the Ethiopian clock as %j', (time, expected) => {
    expect(getFormatters('en').formatTime(time, { clock: 'ethiopian' })).toBe(expected);
  });

  it.each([
    [[1, 2, 3, 4, 5], 'Mon–Fri'],
    [[0, 6], 'Sat, Sun'],
    [[0, 1, 5, 6], 'Mon, Fri–Sun'],
    [[3, 3, 1], 'Mon, Wed'],
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  ])('summarizes the days %j as %j', (days, expected) => {
    expect(getFormatters('en').formatWeekdays(days)).toBe(expected);
  });

  it.each([
    ['en', 'Mon–Fri · 08:00–17:00'],
    ['am', 'ሰኞ–ዓርብ · ጠዋት 2:00 – ከሰዓት 11:00'],
  ])('uses the default clock of %s', (language, expected) => {
    const intervals = createIntervals([1, 2, 3, 4, 5], '08:00', '17:00');

    expect(getFormatters(language).formatSchedule(intervals)).toBe(expected);
  });

  it('names no hours when they differ between days', () => {
    const intervals = [
      ...createIntervals([1], '08:00', '17:00'),
      ...createIntervals([6], '08:00', '12:00'),
    ];

    expect(getFormatters('en').formatSchedule(intervals)).toBe('Mon, Sat · Hours vary');
  });
});

describe('quantities', () => {
  it.each([
    ['en', '4,500 birr/month'],
    ['am', 'በወር 4,500 ብር'],
    ['om', "ji'atti birrii 4,500"],
    ['ti', 'ኣብ ወርሒ 4,500 ብር'],
  ])('shows equal wage limits as one amount in %s', (language, expected) => {
    expect(getFormatters(language).formatMonthlyWage(4500, 4500)).toBe(expected);
  });

  it('shows different wage limits as a range', () => {
    expect(getFormatters('en').formatWageRange(900, 1_000_000)).toBe('900–1,000,000 birr');
  });

  it.each([
    [0, 'Under 1 km'],
    [3, '3 km'],
  ])('shows the distance %d as %j', (distanceKm, expected) => {
    expect(getFormatters('en').formatDistance(distanceKm)).toBe(expected);
  });
});
