import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';

import { Button } from '../base/button';
import { EmptyState } from '../base/empty-state';
import { ScreenScrollView } from '../layout/screen';
import { TabTitle } from '../layout/tab-screen';

export function OverviewEmptyState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <TabTitle title="Overview" />
      <EmptyState
        icon="bar-chart-2"
        title="Nothing logged yet"
        message="After your first entry, this is where you see your months and weeks at a glance."
      >
        <Button
          kind="secondary"
          label="Go to your trackers"
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
