import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';

import { createDeviceAppearance } from '../appearance';
import { createDeviceLifecycle } from '../lifecycle';
import { createDeviceClock, getDeviceLocaleSettings } from '../locale';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [
    { uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Berlin' },
  ]),
  getLocales: () => [{ languageTag: 'de-DE' }],
}));

test("expo-localization's Monday is weekday 1", () => {
  expect(getDeviceLocaleSettings()).toEqual({
    languageTag: 'de-DE',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test("the time zone is stale once the operating system's has changed", () => {
  const clock = createDeviceClock();
  const wasStale = clock.isTimeZoneStale();

  getCalendars.mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

  expect([wasStale, clock.isTimeZoneStale()]).toEqual([false, true]);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('appearance %s sets the native color scheme to %s', (appearance, expected) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation(() => undefined);

  createDeviceAppearance().setOverride(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('the splash screen is held from the start', () => {
  createDeviceLifecycle();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test('an inactive app, as under a permission prompt, is not in the background', () => {
  const listener = jest.fn();
  createDeviceLifecycle().onBackground(listener);
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'background'].forEach((status) => emitStatus(status));

  expect(listener).toHaveBeenCalledTimes(1);
});
