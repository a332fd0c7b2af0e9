import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/launch/error-boundary';
import { LaunchGate } from '@/components/launch/launch-gate';
import { PresentationProvider } from '@/components/layout/presentation-provider';
import { AppContext, StateContext } from '@/hooks/use-app';
import { AppNavigation } from '@/navigation/app-navigation';
import type { Services } from '@/services';
import { createAppStore } from '@/store/create-app-store';

export function App({ services }: { services: Services }): ReactNode {
  const [app] = useState(() => ({ ...createAppStore(services), services }));
  useEffect(() => app.start(), [app]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppContext value={app}>
            <StateContext value={app.store}>
              <PresentationProvider>
                <LaunchGate>
                  <ErrorBoundary>
                    <AppNavigation />
                  </ErrorBoundary>
                </LaunchGate>
              </PresentationProvider>
            </StateContext>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
