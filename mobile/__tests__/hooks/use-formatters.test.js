import { act, renderHook } from '@testing-library/react-native';

import { useFormatters } from '../../hooks/use-formatters';
import { usePreferencesStore } from '../../stores/preferences-store';

it.each([
  [{ language: 'om' }, 'Waxabajjii 8, 1996 A.L.I., ganama 2:00'],
  [{ calendar: 'ethiopian' }, '8 Sene 1996 E.C., 08:00'],
  [{ clock: 'ethiopian' }, '15 June 2004 G.C., 2:00 morning'],
])('follows a change of the preferences to %j', async (preferences, expected) => {
  const { result } = renderHook(useFormatters);

  await act(async () => usePreferencesStore.setState(preferences));

  expect(result.current.formatDateTime('2004-06-15T05:00:00Z')).toBe(expected);
});
