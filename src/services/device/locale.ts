import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '@/lib/date-formats';

import type { Clock } from '..';

export function getDeviceLocaleSettings(): LocaleSettings {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: uses24hourClock,
    // expo-localization counts weekdays from 1 for Sunday.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}

/** Call it when the engine starts. */
export function createDeviceClock(): Clock {
  const getTimeZone = (): string | null => getCalendars()[0].timeZone;
  const initialTimeZone = getTimeZone();
  return { now: () => Date.now(), isTimeZoneStale: () => getTimeZone() !== initialTimeZone };
}
