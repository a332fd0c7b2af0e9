import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { reportResult } from '@/hooks/toast';
import { useActions, useToday } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useUnarchive } from '@/hooks/use-unarchive';
import { formatSnoozeEnd } from '@/lib/history/captions';
import { getSnoozeEndDay } from '@/lib/history/due';
import type { Tracker } from '@/lib/model';

import { Banner } from '../base/banner';
import { Button } from '../base/button';
import { HoldToLogButton } from '../logging/hold-to-log-button';
import { SnoozeSheet } from '../snooze/snooze-sheet';

export function DetailActions({ tracker, onLog }: { tracker: Tracker; onLog(): void }): ReactNode {
  const actions = useActions();
  const navigation = useAppNavigation();
  const unarchiveTracker = useUnarchive();
  const today = useToday();
  const formats = useDateFormats();
  const [isSnoozeSheetOpen, setIsSnoozeSheetOpen] = useState(false);
  const snoozeEndDay = getSnoozeEndDay(tracker, today);

  if (tracker.archived) {
    return (
      <Banner
        icon="archive"
        tone="accent"
        title="Archived"
        message="Its history is kept. Unarchive it to log again."
        actions={[{ label: 'Unarchive', onPress: () => unarchiveTracker(tracker) }]}
      />
    );
  }
  return (
    <>
      <HoldToLogButton onLog={onLog} />
      <View style={styles.row}>
        <Button
          kind="secondary"
          icon="calendar-plus-outline"
          label="Add past entry"
          onPress={() => navigation.navigate('EditEntry', { trackerId: tracker.id })}
          style={styles.button}
        />
        <Button
          kind="secondary"
          icon="sleep"
          label="Snooze"
          onPress={() => setIsSnoozeSheetOpen(true)}
          style={styles.button}
        />
      </View>
      {snoozeEndDay !== null && (
        <Banner
          icon="sleep"
          tone="accent"
          title={formatSnoozeEnd(snoozeEndDay, today, formats)}
          message="Its due date and reminders wait until then."
          actions={[
            {
              label: 'End snooze',
              onPress: async () =>
                reportResult(await actions.snoozeTrackers([tracker.id], null), 'Snooze ended'),
            },
          ]}
        />
      )}
      {isSnoozeSheetOpen && (
        <SnoozeSheet
          scope="single"
          trackers={[tracker]}
          onClose={() => setIsSnoozeSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: LAYOUT.cardGap },
  button: { flexGrow: 1, maxWidth: '100%' },
});
