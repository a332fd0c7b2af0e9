import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { ConfirmProvider } from '@/components/base/confirm-provider';
import type { StackParams } from '@/constants/routes';
import { AboutScreen } from '@/screens/about-screen';
import { AddTrackerScreen } from '@/screens/add-tracker-screen';
import { AnimationStyleScreen } from '@/screens/animation-style-screen';
import { ChooseTrackerScreen } from '@/screens/choose-tracker-screen';
import { EditEntryScreen } from '@/screens/edit-entry-screen';
import { EditTrackerScreen } from '@/screens/edit-tracker-screen';
import { ImportScreen } from '@/screens/import-screen';
import { LicensesScreen } from '@/screens/licenses-screen';
import { PaywallScreen } from '@/screens/paywall-screen';
import { PrivacyScreen } from '@/screens/privacy-screen';
import { ReorderTrackersScreen } from '@/screens/reorder-trackers-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { TermsScreen } from '@/screens/terms-screen';
import { TrackerDetailScreen } from '@/screens/tracker-detail-screen';
import { WidgetSettingsScreen } from '@/screens/widget-settings-screen';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

/** A pushed screen, not a native modal, so that toasts and later pushes appear above it. */
const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
};
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ConfirmProvider>{children}</ConfirmProvider>;
}

/** With Metro's inline requires, `getComponent` evaluates a screen's modules on first use. */
export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="AddTracker"
        getComponent={() => AddTrackerScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen
        name="EditTracker"
        getComponent={() => EditTrackerScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen name="TrackerDetail" getComponent={() => TrackerDetailScreen} />
      <Stack.Screen
        name="EditEntry"
        // Another entry gets a form of its own instead of new parameters for the open one.
        getId={({ params }) => `${params.trackerId}/${params.entryId ?? 'new'}`}
        getComponent={() => EditEntryScreen}
        options={SHEET_OPTIONS}
      />
      <Stack.Screen
        name="ChooseTracker"
        getComponent={() => ChooseTrackerScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen name="ReorderTrackers" getComponent={() => ReorderTrackersScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="AnimationStyle" getComponent={() => AnimationStyleScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="WidgetSettings" getComponent={() => WidgetSettingsScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
    </Stack.Navigator>
  );
}
