import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { reportResult } from '@/hooks/toast';
import { useActions, useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import type { DayNumber } from '@/lib/days';
import { formatSnoozeEnd } from '@/lib/history/captions';
import { getSnoozeEndDay } from '@/lib/history/due';
import type { Tracker } from '@/lib/model';
import { formatCount } from '@/lib/text';

import { AppText } from '../base/app-text';
import { Button } from '../base/button';
import { DayPicker } from '../base/date-time-picker';
import { FieldError } from '../base/field-error';
import { ListGroup, ListRow } from '../base/list-group';
import { Sheet } from '../base/sheet';

const PRESETS = [
  { label: '1 day', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: 'A week', dayCount: 7 },
];
const DEFAULT_CUSTOM_DAY_COUNT = 14;

interface SnoozeSheetProps {
  /** `all` is Home's "Snooze all", even if one tracker is active. */
  scope: 'single' | 'all';
  trackers: readonly Tracker[];
  onClose(): void;
}

export function SnoozeSheet({ scope, trackers, onClose }: SnoozeSheetProps): ReactNode {
  const actions = useActions();
  const today = useToday();
  const formats = useDateFormats();
  const [customDay, setCustomDay] = useState<DayNumber | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const snoozedTrackers = trackers.filter((tracker) => getSnoozeEndDay(tracker, today) !== null);
  const isSingle = scope === 'single';

  async function saveSnooze(
    changedTrackers: readonly Tracker[],
    endDay: DayNumber | null,
  ): Promise<void> {
    onClose();
    const result = await actions.snoozeTrackers(
      changedTrackers.map(({ id }) => id),
      endDay,
    );
    reportResult(
      result,
      endDay === null ? 'Snooze ended' : formatSnoozeEnd(endDay, today, formats),
    );
  }

  function startSnooze(endDay: DayNumber): Promise<void> {
    // With the scope `all`, a snooze that ends on or after `endDay` is not shortened.
    const changedTrackers = isSingle
      ? trackers
      : trackers.filter((tracker) => (getSnoozeEndDay(tracker, today) ?? today) < endDay);
    return saveSnooze(changedTrackers, endDay);
  }

  function togglePicker(): void {
    setCustomDay(customDay ?? today + DEFAULT_CUSTOM_DAY_COUNT);
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Sheet
      title={isSingle ? 'Snooze' : 'Snooze all'}
      subtitle={isSingle ? trackers[0]!.name : formatCount(trackers.length, 'tracker')}
      onClose={onClose}
    >
      <View style={styles.content}>
        <AppText tone="textSecondary">
          Due dates and reminders wait. Nothing is added to your history.
        </AppText>
        <ListGroup>
          {PRESETS.map(({ label, dayCount }) => (
            <ListRow
              key={label}
              label={label}
              value={formats.formatShortDate(today + dayCount, today)}
              onPress={() => startSnooze(today + dayCount)}
            />
          ))}
          <ListRow
            label="Until a date"
            value={customDay === null ? undefined : formats.formatShortDate(customDay, today)}
            onPress={togglePicker}
          />
        </ListGroup>
        {isPickerOpen && customDay !== null && (
          <DayPicker
            value={customDay}
            minDay={today + 1}
            onChange={setCustomDay}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
        {customDay !== null &&
          (customDay > today ? (
            <Button
              label={`Snooze until ${formats.formatMonthDay(customDay, today)}`}
              onPress={() => startSnooze(customDay)}
            />
          ) : (
            <FieldError message="Choose a date after today" />
          ))}
        {snoozedTrackers.length > 0 && (
          <Button
            kind="secondary"
            label={
              isSingle
                ? 'End snooze'
                : `End snooze for ${formatCount(snoozedTrackers.length, 'tracker')}`
            }
            onPress={() => saveSnooze(snoozedTrackers, null)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: LAYOUT.cardGap + 2 } });
