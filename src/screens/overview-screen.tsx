import type { ReactNode } from 'react';

import { TabScreen } from '@/components/layout/tab-screen';
import { OverviewEmptyState } from '@/components/overview/overview-empty-state';
import { OverviewList } from '@/components/overview/overview-list';
import { useAppState } from '@/hooks/use-app';

export function OverviewScreen(): ReactNode {
  const histories = useAppState((state) => state.histories);
  const hasEntry = [...histories.values()].some(({ entries }) => entries.length > 0);
  return <TabScreen>{hasEntry ? <OverviewList /> : <OverviewEmptyState />}</TabScreen>;
}
