import { DAY_PARTS } from '../../constants/availability';
import {
  collectMinutes,
  countWeeklyHours,
  expandGroups,
  getCoverage,
  groupIntervals,
  toggleInterval,
} from '../../utils/schedule';
import { WEEKDAYS } from '../../utils/weekdays';
import { createIntervals } from '../support/profile-factories';

const MONDAY_MORNING = { day: 1, start: '06:00', end: '12:00' };

describe('countWeeklyHours', () => {
  it.each([
    ['a working week', createIntervals([1, 2, 3, 4, 5], '08:00', '17:00'), 45],
    ['half an hour', createIntervals([1], '08:00', '08:30'), 0.5],
    ['an overnight interval', createIntervals([6], '20:00', '06:00'), 10],
    ['a whole day', createIntervals([1], '00:00', '24:00'), 24],
    ['an overlap once', [MONDAY_MORNING, { day: 1, start: '10:00', end: '14:00' }], 8],
  ])('counts %s', (_, intervals, expected) => {
    expect(countWeeklyHours(intervals)).toBe(expected);
  });
});

describe('getCoverage', () => {
  it.each([
    [{ day: 1, start: '05:00', end: '12:00' }, 'full'],
    [{ day: 1, start: '06:01', end: '12:00' }, 'partial'],
    [{ day: 0, start: '22:00', end: '07:00' }, 'partial'],
    [{ day: 1, start: '12:00', end: '18:00' }, 'none'],
  ])('reports the coverage of Monday morning by %j as %s', (interval, expected) => {
    expect(getCoverage(collectMinutes([interval]), MONDAY_MORNING)).toBe(expected);
  });
});

describe('toggleInterval', () => {
  it('completes a partly covered interval and keeps the exact end', () => {
    const intervals = [{ day: 1, start: '08:30', end: '16:45' }];

    expect(toggleInterval(intervals, MONDAY_MORNING)).toEqual([
      { day: 1, start: '06:00', end: '16:45' },
    ]);
  });

  it('removes a covered interval and keeps the minutes around it', () => {
    const intervals = [{ day: 1, start: '05:30', end: '16:45' }];

    expect(toggleInterval(intervals, MONDAY_MORNING)).toEqual([
      { day: 1, start: '05:30', end: '06:00' },
      { day: 1, start: '12:00', end: '16:45' },
    ]);
  });

  it.each(WEEKDAYS)('keeps the night of day %i as one interval', (day) => {
    const night = { day, start: '22:00', end: '06:00' };

    expect(toggleInterval([], night)).toEqual([night]);
  });

  it('splits 24 continuous hours at midnight, because the server refuses equal times', () => {
    const intervals = [{ day: 1, start: '12:00', end: '06:00' }];

    expect(toggleInterval(intervals, MONDAY_MORNING)).toEqual([
      { day: 1, start: '06:00', end: '24:00' },
      { day: 2, start: '00:00', end: '06:00' },
    ]);
  });

  it('covers the whole week after each grid cell is toggled', () => {
    const cells = WEEKDAYS.flatMap((day) => DAY_PARTS.map((part) => ({ ...part, day })));

    expect(cells.reduce(toggleInterval, [])).toEqual(createIntervals(WEEKDAYS, '00:00', '24:00'));
  });
});

describe('groupIntervals', () => {
  it('groups the days that have the same times', () => {
    const intervals = [
      ...createIntervals([1, 2], '08:00', '17:00'),
      ...createIntervals([6], '08:00', '12:00'),
    ];

    expect(groupIntervals(intervals)).toEqual([
      { days: [1, 2], start: '08:00', end: '17:00' },
      { days: [6], start: '08:00', end: '12:00' },
    ]);
  });
});

describe('expandGroups', () => {
  it('converts an end of 00:00 to 24:00', () => {
    expect(expandGroups([{ days: [1, 2], start: '18:00', end: '00:00' }])).toEqual(
      createIntervals([1, 2], '18:00', '24:00'),
    );
  });
});
