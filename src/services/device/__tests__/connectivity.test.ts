import { addEventListener, configure, fetch as fetchState } from '@react-native-community/netinfo';

import { createDeviceConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns reachability polling off', () => {
  createDeviceConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

describe.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected %s', (isConnected, expected) => {
  // With polling off, netinfo on iOS always reports isInternetReachable as false.
  const state = { isConnected, isInternetReachable: false };

  test(`makes checkIsOffline resolve to ${expected}`, async () => {
    fetchState.mockResolvedValue(state);

    expect(await createDeviceConnectivity().checkIsOffline()).toBe(expected);
  });

  test(`calls a listener with ${expected}`, () => {
    const listener = jest.fn();
    createDeviceConnectivity().onChange(listener);

    addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
