import type { Category } from '@/constants/categories';

import type { History } from './history/history';
import type { Tracker } from './model';
import { createTextMatcher } from './text';
import { getHistory } from './tracker-data';

export interface TrackerFilter {
  isArchive: boolean;
  category: Category | null;
  query: string;
}

export interface TrackerMatch {
  tracker: Tracker;
  /** The newest note that matches the query, if the name does not. */
  matchingNote?: string;
}

/** Keeps the order of `trackers`. The query ignores case and accents, and covers names and notes. */
export function filterTrackers(
  trackers: readonly Tracker[],
  histories: ReadonlyMap<string, History>,
  { isArchive, category, query }: TrackerFilter,
): TrackerMatch[] {
  const isMatch = createTextMatcher(query);
  const hasQuery = query.trim() !== '';
  return trackers
    .filter(
      (tracker) =>
        tracker.archived === isArchive && (category === null || tracker.category === category),
    )
    .flatMap((tracker): TrackerMatch[] => {
      if (!hasQuery || isMatch(tracker.name)) return [{ tracker }];
      const matchingNote = getHistory(histories, tracker.id).entries.findLast(
        ({ note }) => note !== null && isMatch(note),
      )?.note;
      return matchingNote ? [{ tracker, matchingNote }] : [];
    });
}
