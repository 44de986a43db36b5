import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../platform/network';

it("checks reachability against the API's health route", () => {
  createNetwork('https://api.test');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.test/health',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports the state %j as isOnline %s', (state, expected) => {
  const listener = jest.fn();
  createNetwork('https://api.test').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
