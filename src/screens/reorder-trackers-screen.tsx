import type { ReactNode } from 'react';

import { ReorderRow } from '@/components/home/reorder-row';
import { SortableTrackerList } from '@/components/home/sortable-tracker-list';
import { Screen, useContentPadding } from '@/components/layout/screen';
import { useMoveTracker } from '@/hooks/use-move-tracker';
import { useSortedTrackers } from '@/hooks/use-sorted-trackers';

export function ReorderTrackersScreen(): ReactNode {
  const trackers = useSortedTrackers('manual').filter((tracker) => !tracker.archived);
  const moveTracker = useMoveTracker(null);
  const contentPadding = useContentPadding();
  return (
    <Screen title="Reorder trackers">
      <SortableTrackerList
        trackers={trackers}
        onMove={moveTracker}
        renderTracker={(tracker) => <ReorderRow tracker={tracker} onMove={moveTracker} />}
        contentStyle={contentPadding}
      />
    </Screen>
  );
}
