import { createElement } from 'react';

import { FakeBilling } from '../../dev/FakeBilling';
import { FakeConnectivity } from '../../dev/fakes/fake-connectivity';
import { FakeFiles } from '../../dev/fakes/fake-files';
import { FakeWidgets } from '../../dev/fakes/fake-widgets';
import { loadDataset } from '../../dev/sample-data/load-dataset';
import { FakeReminders } from '../FakeReminders';
import { FakeLifecycle } from './fake-lifecycle';
import { FakeStorage } from './fake-storage';
import { grantPremium } from './premium';
import { NOW, parseTime } from './time';

/** Returns a fake of every service. The clock follows `Date`, which Jest's fake timers control. */
export function createTestServices() {
  let idCount = 0;
  const getTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
  const initialTimeZone = getTimeZone();
  const clock = { now: () => Date.now(), isTimeZoneStale: () => getTimeZone() !== initialTimeZone };
  return {
    appearance: { setOverride: jest.fn(), setRootColor: jest.fn() },
    billing: new FakeBilling(),
    clock,
    connectivity: new FakeConnectivity(),
    DatePicker: (props) =>
      createElement('DatePicker', { testID: `${props.mode}-picker`, ...props }),
    files: new FakeFiles(),
    generateId: () => `id-${(idCount += 1)}`,
    getLocaleSettings: () => ({ languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0 }),
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    lifecycle: new FakeLifecycle(),
    reminders: new FakeReminders(clock),
    storage: new FakeStorage(),
    widgets: new FakeWidgets(),
  };
}

/** Starts fake timers at `now`, and returns `services` with `trackers` and `settings` stored. */
export async function prepareServices({
  now = NOW,
  trackers,
  settings,
  isPremium = false,
  services = createTestServices(),
} = {}) {
  jest.useFakeTimers({ now: parseTime(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  if (trackers || settings)
    await loadDataset(services.storage, { trackers: trackers ?? [], settings });
  if (isPremium) await grantPremium(services);
  return services;
}
