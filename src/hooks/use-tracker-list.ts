import { useDeferredValue, useMemo, useState } from 'react';

import { CATEGORIES, type Category } from '@/constants/categories';
import type { History } from '@/lib/history/history';
import type { SortMode } from '@/lib/model';
import { filterTrackers, type TrackerFilter, type TrackerMatch } from '@/lib/tracker-search';

import { useAppState } from './use-app';
import { useLogTracker, type LogTracker } from './use-log-tracker';
import { useSortedTrackers } from './use-sorted-trackers';
import { useStableOrder } from './use-stable-order';

const NO_HISTORIES: ReadonlyMap<string, History> = new Map();

interface TrackerList {
  matches: TrackerMatch[];
  filter: TrackerFilter;
  /** The categories in use among the active trackers, or among the archived ones in the archive. */
  categories: Category[];
  sortMode: SortMode;
  logTracker: LogTracker;
  updateFilter(changes: Partial<TrackerFilter>): void;
}

export function useTrackerList(): TrackerList {
  const sortMode = useAppState((state) => state.settings.sortMode);
  const trackersById = useAppState((state) => state.trackers);
  const { trackers, logWithStableOrder } = useStableOrder(
    useSortedTrackers(sortMode),
    useLogTracker(),
  );
  const [requestedFilter, setRequestedFilter] = useState<TrackerFilter>({
    isArchive: false,
    category: null,
    query: '',
  });
  const { isArchive } = requestedFilter;

  const categories = useMemo(() => {
    const listedTrackers = [...trackersById.values()].filter(
      (tracker) => tracker.archived === isArchive,
    );
    return CATEGORIES.filter((category) =>
      listedTrackers.some((tracker) => tracker.category === category),
    );
  }, [trackersById, isArchive]);
  // The selected category can lose its last tracker to an edit, an archive or a deletion.
  const category = categories.find((candidate) => candidate === requestedFilter.category) ?? null;
  const query = useDeferredValue(requestedFilter.query);
  // Only a search reads notes. Without one, a log leaves `matches` and the list untouched.
  const histories = useAppState((state) => (query === '' ? NO_HISTORIES : state.histories));

  return {
    matches: filterTrackers(trackers, histories, { isArchive, category, query }),
    filter: { ...requestedFilter, category },
    categories,
    sortMode,
    logTracker: logWithStableOrder,
    updateFilter: (changes) => setRequestedFilter((filter) => ({ ...filter, ...changes })),
  };
}
