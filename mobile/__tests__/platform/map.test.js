import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { map } from '../../platform/map';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: false } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const animateCamera = jest.fn();
const onChange = jest.fn();

const createMap = (coordinates) => (
  <map.View coordinates={coordinates} radiusMeters={550} onChange={onChange} />
);

const renderMap = () =>
  render(createMap({ lat: 9, lng: 38.7 }), { createNodeMock: () => ({ animateCamera }) });

it('is available without a Google Maps key on iOS only', () => {
  expect(map.isAvailable).toBe(Platform.OS === 'ios');
});

it.each([
  ['Marker', 'dragEnd'],
  ['MapView', 'press'],
])('reports the coordinates of a %s %s event', (elementType, eventName) => {
  renderMap();

  fireEvent(screen.UNSAFE_getByType(elementType), eventName, {
    nativeEvent: { coordinate: { latitude: 9.03, longitude: 38.75 } },
  });

  expect(onChange).toHaveBeenCalledWith({ lat: 9.03, lng: 38.75 });
});

it('does not move the camera before the map is ready', () => {
  renderMap();

  expect(animateCamera).not.toHaveBeenCalled();
});

it('follows a change of coordinates', () => {
  renderMap();
  fireEvent(screen.UNSAFE_getByType('MapView'), 'mapReady');

  screen.rerender(createMap({ lat: 7.06, lng: 38.48 }));

  expect(animateCamera).toHaveBeenLastCalledWith({ center: { latitude: 7.06, longitude: 38.48 } });
});
