import type { ReactNode } from 'react';

import { HomeEmptyState } from '@/components/home/home-empty-state';
import { TrackerBrowser } from '@/components/home/tracker-browser';
import { TabScreen } from '@/components/layout/tab-screen';
import { useAppState } from '@/hooks/use-app';

export function HomeScreen(): ReactNode {
  const hasTrackers = useAppState((state) => state.trackers.size > 0);
  if (hasTrackers) return <TrackerBrowser />;
  return (
    <TabScreen>
      <HomeEmptyState />
    </TabScreen>
  );
}
