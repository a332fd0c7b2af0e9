import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/base/toast-host';
import { FLOATING_BUTTON_INSET } from '@/components/home/floating-add-button';
import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { StackNavigator } from './stack-navigator';

/** How far a toast floats above the safe area, to clear a route's bottom controls. */
const TOAST_OFFSETS: Record<string, number> = {
  Tabs: LAYOUT.tabBarHeight + FLOATING_BUTTON_INSET - 4,
  EditTracker: LAYOUT.buttonHeight + 36,
};

export function AppNavigation(): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [routeName, setRouteName] = useState('Tabs');
  const isDark = theme.colorScheme === 'dark';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: theme.accent, background: theme.background[0] },
  };

  function handleStateChange(state: NavigationState | undefined): void {
    setRouteName(state?.routes.at(-1)?.name ?? 'Tabs');
  }

  return (
    <>
      <StatusBar style={isDark || routeName === 'Tabs' ? 'light' : 'dark'} />
      <NavigationContainer theme={navigationTheme} onStateChange={handleStateChange}>
        <StackNavigator />
      </NavigationContainer>
      <ToastHost bottomOffset={insets.bottom + (TOAST_OFFSETS[routeName] ?? LAYOUT.screenMargin)} />
    </>
  );
}
