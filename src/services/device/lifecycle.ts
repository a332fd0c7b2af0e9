import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle } from '..';
import type { Unsubscribe } from '../subscription';

function subscribeToStatus(expectedStatus: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === expectedStatus) listener();
  });
  return () => subscription.remove();
}

/** Also keeps the splash screen up until `hideSplash`, so call it before the first render. */
export function createDeviceLifecycle(): Lifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    onForeground: (listener) => subscribeToStatus('active', listener),
    onBackground: (listener) => subscribeToStatus('background', listener),
    hideSplash: () => SplashScreen.hide(),
    reloadApp: () => reloadAppAsync('Time zone changed'),
  };
}
