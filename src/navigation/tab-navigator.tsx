import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/base/icon';
import { FocusedStateProvider } from '@/components/layout/focused-state-provider';
import { LAYOUT } from '@/constants/layout';
import type { TabParams } from '@/constants/routes';
import { FONTS } from '@/constants/typography';
import { useReminderResponses } from '@/hooks/use-reminder-responses';
import { useTheme } from '@/hooks/use-theme';
import { useTrackerLinks } from '@/hooks/use-tracker-links';
import { CalendarScreen } from '@/screens/calendar-screen';
import { HomeScreen } from '@/screens/home-screen';
import { OverviewScreen } from '@/screens/overview-screen';

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
  };
}

function renderTabLayout({ children }: { children: ReactNode }): ReactElement {
  return <FocusedStateProvider>{children}</FocusedStateProvider>;
}

export function TabNavigator(): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  useReminderResponses();
  useTrackerLinks();

  return (
    <Tabs.Navigator
      screenLayout={renderTabLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.accent,
        tabBarInactiveTintColor: theme.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: {
          height: LAYOUT.tabBarHeight + insets.bottom,
          backgroundColor: theme.tabBar,
          borderColor: theme.border,
        },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Trackers', 'layers')}
      />
      <Tabs.Screen
        name="Calendar"
        getComponent={() => CalendarScreen}
        options={createTabOptions('Calendar', 'calendar')}
      />
      <Tabs.Screen
        name="Overview"
        getComponent={() => OverviewScreen}
        options={createTabOptions('Overview', 'bar-chart-2')}
      />
    </Tabs.Navigator>
  );
}
