import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useAppState } from '@/hooks/use-app';
import type { ReminderMode, Tracker } from '@/lib/model';
import { hasActiveReminder } from '@/lib/reminders/schedule';
import { getReminderSuggestion } from '@/lib/reminders/suggestion';
import { formatDayCount } from '@/lib/text';

import { Icon } from '../base/icon';
import { ListGroup, ListRow } from '../base/list-group';
import type { Option } from '../base/pills';
import { SectionLabel } from '../base/section-label';
import { SegmentedControl } from '../base/segmented-control';
import { TextButton } from '../base/text-button';
import { useDraftHistory } from '../tracker-form/use-draft-history';
import { PermissionBanner } from './reminder-permission-banner';
import { ScheduleCard } from './schedule-card';
import { useReminderDraft } from './use-reminder-draft';

const MODE_OPTIONS: Option<ReminderMode>[] = [
  { value: 'off', label: 'Off' },
  { value: 'afterDays', label: 'After last' },
  { value: 'repeatDays', label: 'Repeat' },
];

const SUGGESTION_LABELS = {
  history: { description: 'Your usual gap', action: 'Use your usual' },
  template: { description: 'Suggested for this tracker', action: 'Use the suggested' },
};

interface ReminderFieldProps {
  tracker: Tracker | undefined;
  templateId: string | null;
}

export function ReminderField({ tracker, templateId }: ReminderFieldProps): ReactNode {
  const permission = useAppState((state) => state.reminderPermission);
  const history = useDraftHistory(tracker?.id);
  const suggestion = getReminderSuggestion(history, templateId);
  const draft = useReminderDraft(tracker, suggestion?.dayCount);
  const isOn = draft.values.reminderMode !== 'off';
  // For a reminder that was just turned on, `undetermined` means that the prompt is showing.
  const lacksPermission =
    permission === 'denied' ||
    (permission === 'undetermined' && tracker !== undefined && hasActiveReminder(tracker));

  return (
    <>
      <SectionLabel label="Reminder" />
      <View style={styles.content}>
        <SegmentedControl
          label="Reminder"
          options={MODE_OPTIONS}
          value={draft.values.reminderMode}
          onChange={draft.setMode}
        />
        {!isOn && suggestion && (
          <ListGroup>
            <ListRow
              icon="bell"
              tone="accent"
              label={`Remind me after ${formatDayCount(suggestion.dayCount)}`}
              description={SUGGESTION_LABELS[suggestion.source].description}
              trailing={<Icon name="plus" size={18} tone="accent" />}
              onPress={() => draft.setMode('afterDays', suggestion.dayCount)}
            />
          </ListGroup>
        )}
        {isOn && lacksPermission && <PermissionBanner />}
        {isOn && <ScheduleCard draft={draft} savedTracker={tracker} history={history} />}
      </View>
      {isOn && suggestion && suggestion.dayCount !== draft.values.reminderDays && (
        <TextButton
          icon="corner-up-left"
          label={`${SUGGESTION_LABELS[suggestion.source].action} ${formatDayCount(suggestion.dayCount)}`}
          onPress={() => draft.setDayCount(suggestion.dayCount)}
          style={styles.suggestion}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: LAYOUT.cardGap },
  suggestion: { alignSelf: 'flex-start' },
});
