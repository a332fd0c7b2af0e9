import { randomUUID } from 'expo-crypto';

import { createDeviceLifecycle } from '@/services/device/lifecycle';
import { createDeviceClock, getDeviceLocaleSettings } from '@/services/device/locale';

import type { DevEnvironment } from '../dev-environment';
import { loadDataset } from '../sample-data/load-dataset';
import { isScenarioName, loadScenario } from '../sample-data/scenarios';
import { createBrowserBilling } from './browser-billing';
import { BrowserDatePicker } from './browser-date-picker';
import { createBrowserFiles } from './browser-files';
import { createBrowserReminders } from './browser-reminders';
import { createBrowserStorage } from './browser-storage';
import { createBrowserWidgets } from './browser-widgets';
import { simulateFontScale } from './font-scale';
import { preventHiddenOverflowScroll } from './hidden-overflow';
import { addPageStyles } from './page-styles';
import { suppressClicksAfterHolds } from './synthetic-clicks';

const noop = (): void => undefined;

/** Provides a fake for each service that a browser lacks, and applies the URL parameters. */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  const url = new URL(location.href);
  const clock = createDeviceClock();
  const { storage, controls: storageControls } = createBrowserStorage();
  const {
    billing,
    connectivity,
    controls: billingControls,
  } = createBrowserBilling(url.searchParams);
  const { files, controls: fileControls } = createBrowserFiles(storage);
  const { reminders, controls: reminderControls } = createBrowserReminders(clock, url.searchParams);
  const { widgets, controls: widgetControls } = createBrowserWidgets();

  addPageStyles();
  preventHiddenOverflowScroll();
  suppressClicksAfterHolds();
  if (url.searchParams.has('fontScale'))
    simulateFontScale(Number(url.searchParams.get('fontScale')));

  const scenario = url.searchParams.get('scenario');
  if (isScenarioName(scenario)) {
    await loadScenario(storage, scenario, clock.now());
    // A reload keeps the data instead of loading the scenario again.
    url.searchParams.delete('scenario');
    history.replaceState(null, '', url);
  }

  Object.assign(globalThis, {
    devControls: {
      loadDataset: loadDataset.bind(null, storage),
      ...billingControls,
      ...fileControls,
      ...reminderControls,
      ...storageControls,
      ...widgetControls,
    },
  });

  return {
    services: {
      appearance: { setOverride: noop, setRootColor: noop },
      billing,
      clock,
      connectivity,
      DatePicker: BrowserDatePicker,
      files,
      generateId: randomUUID,
      getLocaleSettings: getDeviceLocaleSettings,
      haptics: { playSuccess: noop, playSelection: noop },
      lifecycle: createDeviceLifecycle(),
      reminders,
      storage,
      widgets,
    },
    isMenuEnabled: __DEV__ || url.searchParams.has('menu'),
  };
}
