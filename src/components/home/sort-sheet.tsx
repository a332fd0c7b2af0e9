import type { ReactNode } from 'react';

import { reportResult } from '@/hooks/toast';
import { useActions } from '@/hooks/use-app';
import type { SortMode } from '@/lib/model';

import { ListGroup } from '../base/list-group';
import { RadioRow } from '../base/radio-row';
import { Sheet } from '../base/sheet';

export const SORT_OPTIONS = {
  overdue: { label: 'Most overdue', icon: 'clock', description: 'Earliest due date first' },
  daysSince: { label: 'Days since', icon: 'calendar', description: 'Longest ago first' },
  name: { label: 'Name', icon: 'type', description: 'A to Z' },
  manual: { label: 'Manual', icon: 'menu', description: 'Drag into your own order' },
} as const satisfies Record<SortMode, unknown>;

export function SortSheet({
  sortMode,
  onClose,
}: {
  sortMode: SortMode;
  onClose(): void;
}): ReactNode {
  const actions = useActions();

  async function selectSortMode(selectedMode: SortMode): Promise<void> {
    onClose();
    reportResult(await actions.updateSettings({ sortMode: selectedMode }));
  }

  return (
    <Sheet title="Sort by" onClose={onClose}>
      <ListGroup>
        {(Object.keys(SORT_OPTIONS) as SortMode[]).map((mode) => (
          <RadioRow
            key={mode}
            {...SORT_OPTIONS[mode]}
            aria-label={SORT_OPTIONS[mode].label}
            isSelected={mode === sortMode}
            onPress={() => selectSortMode(mode)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
