import * as Location from 'expo-location';

import { location } from '../../platform/location';

jest.mock('expo-location');

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 9, longitude: 38.7 } });
});

it("returns the device's coordinates", async () => {
  expect(await location.getCurrentCoordinates()).toEqual({
    status: 'located',
    coordinates: { lat: 9, lng: 38.7 },
  });
});

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCurrentCoordinates()).toEqual({ status: 'denied' });
});

it('is unavailable when the user leaves location services off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied device settings'));

  expect(await location.getCurrentCoordinates()).toEqual({ status: 'unavailable' });
});

it('is unavailable when no position arrives before the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const pendingResult = location.getCurrentCoordinates();
  await jest.runAllTimersAsync();

  expect(await pendingResult).toEqual({ status: 'unavailable' });
});
