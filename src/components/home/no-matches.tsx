import type { ReactNode } from 'react';

import type { TrackerFilter } from '@/lib/tracker-search';

import { Button } from '../base/button';
import { EmptyState } from '../base/empty-state';

interface NoMatchesProps {
  filter: TrackerFilter;
  onFilterChange(changes: Partial<TrackerFilter>): void;
}

/** Explains why the list is empty although trackers exist. */
export function NoMatches({ filter, onFilterChange }: NoMatchesProps): ReactNode {
  if (filter.query.trim() !== '') {
    return (
      <EmptyState
        icon="search"
        title="Nothing found"
        message={`No ${filter.isArchive ? 'archived tracker' : 'tracker'} or note here matches “${filter.query.trim()}”.`}
      >
        <Button
          kind="secondary"
          label="Show all"
          onPress={() => onFilterChange({ query: '', category: null })}
        />
      </EmptyState>
    );
  }
  if (filter.isArchive) {
    return (
      <EmptyState
        icon="archive"
        title="Nothing archived"
        message="Archive a tracker from its edit screen to put it away and keep its history."
      >
        <Button
          kind="secondary"
          label="Back to your trackers"
          onPress={() => onFilterChange({ isArchive: false })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="archive"
      title="Everything is archived"
      message="Your history is still here. Bring a tracker back, or add a new one."
    >
      <Button
        kind="secondary"
        label="Open the archive"
        onPress={() => onFilterChange({ isArchive: true })}
      />
    </EmptyState>
  );
}
