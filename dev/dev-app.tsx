import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app';

import { createBrowserEnvironment } from './browser/browser-environment';
import type { DevEnvironment } from './dev-environment';
import { DevMenu } from './menu/dev-menu';

async function createEnvironment(): Promise<DevEnvironment> {
  if (Platform.OS === 'web') return createBrowserEnvironment();
  // Some native libraries throw when a browser imports them.
  const { createPhoneEnvironment } = await import('./phone-environment');
  return createPhoneEnvironment();
}

export function DevApp(): ReactNode {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void createEnvironment().then(setEnvironment);
  }, []);

  if (!environment) return null;
  return (
    <>
      <App key={launchCount} services={environment.services} />
      {environment.isMenuEnabled && (
        <DevMenu
          services={environment.services}
          onRestart={() => setLaunchCount(launchCount + 1)}
        />
      )}
    </>
  );
}
