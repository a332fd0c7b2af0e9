import { useState, type ReactNode } from 'react';

import { useAppState } from '@/hooks/use-app';
import { selectActiveTrackers } from '@/store/selectors';

import { IconButton } from '../base/icon-button';
import { SnoozeSheet } from '../snooze/snooze-sheet';

export function SnoozeAllButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const trackers = useAppState((state) => state.trackers);
  const activeTrackers = selectActiveTrackers({ trackers });
  if (activeTrackers.length === 0) return null;
  return (
    <>
      <IconButton
        kind="header"
        icon="sleep"
        label="Snooze all"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SnoozeSheet scope="all" trackers={activeTrackers} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
