import { useState, type ReactNode } from 'react';

import { reportResult } from '@/hooks/toast';
import { useActions, useAppState, useToday } from '@/hooks/use-app';
import { assignSlot } from '@/lib/widgets/slots';
import type { WidgetData } from '@/lib/widgets/snapshot';

import { ListGroup, ListRow } from '../base/list-group';
import { Sheet } from '../base/sheet';
import { WidgetTrackerChooser } from './widget-tracker-chooser';
import { WidgetTile } from './widget-tile';

function formatSlotName(slotIndex: number): string {
  return `Slot ${slotIndex + 1}`;
}

/** One row per slot, which opens a sheet that assigns its tracker. */
export function SlotList({ data }: { data: WidgetData }): ReactNode {
  const actions = useActions();
  const today = useToday();
  const assignments = useAppState((state) => state.settings.widgetSlots);
  const [openSlotIndex, setOpenSlotIndex] = useState<number | null>(null);

  async function selectTracker(slotIndex: number, trackerId: string | null): Promise<void> {
    setOpenSlotIndex(null);
    const widgetSlots = assignSlot(assignments, slotIndex, trackerId);
    reportResult(await actions.updateSettings({ widgetSlots }));
  }

  return (
    <>
      <ListGroup>
        {data.slots.map((tracker, slotIndex) => {
          const name = tracker?.name ?? 'Empty';
          const mode = tracker?.trackerId === assignments[slotIndex] ? 'Chosen' : 'Automatic';
          return (
            <ListRow
              key={slotIndex}
              aria-label={`${formatSlotName(slotIndex)}, ${name}, ${mode}`}
              label={name}
              description={`${formatSlotName(slotIndex)} · ${mode}`}
              leading={<WidgetTile tracker={tracker} />}
              onPress={() => setOpenSlotIndex(slotIndex)}
            />
          );
        })}
      </ListGroup>
      {openSlotIndex !== null && (
        <Sheet title={formatSlotName(openSlotIndex)} onClose={() => setOpenSlotIndex(null)}>
          <WidgetTrackerChooser
            snapshot={data.snapshot}
            today={today}
            selectedId={assignments[openSlotIndex] ?? null}
            automaticDescription="The next tracker in your list"
            onSelect={(trackerId) => selectTracker(openSlotIndex, trackerId)}
          />
        </Sheet>
      )}
    </>
  );
}
