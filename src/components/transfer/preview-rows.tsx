import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { getDayNumber } from '@/lib/days';
import type { ImportIssue } from '@/lib/import/dataset';
import type { PlannedTracker } from '@/lib/import/plan-import';
import { formatCount, formatEntryCount } from '@/lib/text';

import { AppText } from '../base/app-text';
import { ListRow } from '../base/list-group';
import { IconTile } from '../base/tracker-icon';
import { ChoiceRow } from './choice-row';

export function IssueRow({ issue }: { issue: ImportIssue }): ReactNode {
  return (
    <View accessible style={styles.issue}>
      <View style={styles.issueHeader}>
        <AppText variant="label" style={styles.location}>
          {issue.location}
        </AppText>
        <AppText variant="caption" tone={issue.isSkipped ? 'attention' : 'textMuted'}>
          {issue.isSkipped ? 'Skipped' : 'Changed'}
        </AppText>
      </View>
      <AppText variant="bodySmall" tone="textSecondary">
        {issue.message}
      </AppText>
    </View>
  );
}

interface PlannedTrackerRowProps {
  planned: PlannedTracker;
  /** Given if the tracker competes for an active slot. */
  choice?: { isActive: boolean; onToggle(): void };
}

export function PlannedTrackerRow({ planned, choice }: PlannedTrackerRowProps): ReactNode {
  const dateFormats = useDateFormats();
  const today = useToday();
  const { tracker, isNew, entries, duplicateCount } = planned;

  function describeEntries(): string {
    if (entries.length === 0)
      return duplicateCount > 0 ? formatCount(duplicateCount, 'duplicate') : 'No entries';
    const lastTime = entries.reduce((time, { occurredAt }) => Math.max(time, occurredAt), 0);
    const lastDate = dateFormats.formatMonthDay(getDayNumber(lastTime), today);
    return `${formatEntryCount(entries.length)}, last on ${lastDate}`;
  }

  const rowProps = {
    label: tracker.name,
    leading: <IconTile icon={tracker.icon} color={tracker.color} size={38} />,
  };
  if (!choice) {
    const status = !isNew ? 'Existing' : tracker.archived ? 'Archived' : 'New';
    return <ListRow {...rowProps} description={describeEntries()} value={status} />;
  }
  return (
    <ChoiceRow
      {...rowProps}
      role="checkbox"
      isSelected={choice.isActive}
      aria-label={`Keep ${tracker.name} active, ${describeEntries()}`}
      description={`${choice.isActive ? 'Active' : 'Archived'} · ${describeEntries()}`}
      onPress={choice.onToggle}
    />
  );
}

const styles = StyleSheet.create({
  issue: { gap: 2, paddingVertical: 10 },
  issueHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  location: { flexGrow: 1, flexShrink: 1 },
});
