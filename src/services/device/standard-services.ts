import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '..';
import { createDeviceAppearance } from './appearance';
import { createDeviceConnectivity } from './connectivity';
import { DeviceDatePicker } from './date-picker';
import { createDeviceFiles } from './files';
import { createDeviceHaptics } from './haptics';
import { createDeviceLifecycle } from './lifecycle';
import { createDeviceClock, getDeviceLocaleSettings } from './locale';
import { createDeviceReminders } from './reminders';

/** The device services that need no native code of the app's own, so Expo Go can run them. */
export function createStandardServices(): Omit<Services, 'billing' | 'widgets'> {
  return {
    appearance: createDeviceAppearance(),
    clock: createDeviceClock(),
    connectivity: createDeviceConnectivity(),
    DatePicker: DeviceDatePicker,
    files: createDeviceFiles(),
    generateId: randomUUID,
    getLocaleSettings: getDeviceLocaleSettings,
    haptics: createDeviceHaptics(),
    lifecycle: createDeviceLifecycle(),
    reminders: createDeviceReminders(),
    storage: AsyncStorage,
  };
}
