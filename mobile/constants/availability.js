import { WEEKDAYS } from '../utils/weekdays';

/** The columns of the availability grid. A night belongs to the day on which it starts. */
export const DAY_PARTS = [
  { name: 'morning', start: '06:00', end: '12:00', icon: 'partly-sunny', tone: 'pink' },
  { name: 'afternoon', start: '12:00', end: '18:00', icon: 'sunny', tone: 'orange' },
  { name: 'evening', start: '18:00', end: '22:00', icon: 'cloudy-night', tone: 'violet' },
  { name: 'night', start: '22:00', end: '06:00', icon: 'moon', tone: 'blue' },
];

const DAYTIME = { start: '06:00', end: '18:00' };

export const AVAILABILITY_PRESETS = {
  workweek: { days: [1, 2, 3, 4, 5], ...DAYTIME },
  sixDays: { days: [1, 2, 3, 4, 5, 6], ...DAYTIME },
  weekend: { days: [6, 0], ...DAYTIME },
  anyTime: { days: WEEKDAYS, start: '00:00', end: '24:00' },
};
