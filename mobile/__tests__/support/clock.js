import { act } from '@testing-library/react-native';

/** The time at which each test starts: noon on Friday, 30 Tahsas 2019, in Ethiopia. */
export const START_TIME = new Date('2027-01-08T09:00:00Z');

/** Returns the ISO timestamp at an offset from now; a negative offset is in the past. */
export const createTimestamp = ({ days = 0, hours = 0, seconds = 0 }) =>
  new Date(Date.now() + ((days * 24 + hours) * 3600 + seconds) * 1000).toISOString();

/** Runs the timers that are due within `durationMs`, and renders their updates. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
