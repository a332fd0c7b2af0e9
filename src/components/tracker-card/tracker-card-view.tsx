import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTrackerPalette } from '@/hooks/use-theme';
import { formatDaysSince, IMPLAUSIBLE_DAY_CAPTION } from '@/lib/history/captions';
import type { DueFields } from '@/lib/history/due';
import type { History } from '@/lib/history/history';
import { getTrackerStatus } from '@/lib/history/status';
import type { Tracker } from '@/lib/model';
import { joinLabelParts } from '@/lib/text';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { Icon } from '../base/icon';
import { IconTile } from '../base/tracker-icon';
import { CardCount } from './card-count';
import { ProgressBar } from './progress-bar';

interface TrackerCardViewProps extends ViewProps {
  tracker: Pick<Tracker, 'name' | 'icon' | 'color' | 'archived'> & DueFields;
  history: History;
  /** A note that matches the current search. */
  matchingNote?: string;
}

/** A tracker's card as one accessibility element, without gestures. `children` are overlays. */
export function TrackerCardView({
  tracker,
  history,
  matchingNote,
  style,
  children,
  ...props
}: TrackerCardViewProps): ReactNode {
  const today = useToday();
  const formats = useDateFormats();
  const isLargeText = useIsLargeText();
  const palette = useTrackerPalette(tracker.color);
  const status = getTrackerStatus(tracker, history, today, formats);
  const { daysSince, isLastDayImplausible } = status;
  const { progress, intervalCaption, dueCaption } = tracker.archived
    ? { progress: null, intervalCaption: null, dueCaption: null }
    : status;

  const hasReminder = tracker.reminderMode !== 'off' && !tracker.archived;
  const lastDate =
    history.lastDay === null ? null : formats.formatShortDate(history.lastDay, today);
  const dateCaption = isLastDayImplausible ? IMPLAUSIBLE_DAY_CAPTION : lastDate;
  const count = daysSince !== null && <CardCount daysSince={daysSince} isInline={isLargeText} />;
  const label = joinLabelParts([
    tracker.name,
    formatDaysSince(daysSince),
    dateCaption,
    hasReminder && 'Reminder on',
    intervalCaption,
    dueCaption,
    matchingNote,
  ]);

  return (
    <Card
      accessible
      aria-label={label}
      tintColor={tracker.color}
      style={[styles.card, style]}
      {...props}
    >
      <View style={styles.header}>
        <IconTile icon={tracker.icon} color={tracker.color} />
        <View style={styles.titles}>
          <AppText variant="name" numberOfLines={isLargeText ? undefined : 3}>
            {tracker.name}
          </AppText>
          <View style={styles.dateRow}>
            <AppText
              variant="caption"
              tone={isLastDayImplausible ? 'attention' : 'textMuted'}
              style={styles.shrink}
            >
              {dateCaption ?? formatDaysSince(null)}
            </AppText>
            {hasReminder && (
              <View testID="reminder-badge">
                <Icon name="bell" size={12} tone="textMuted" />
              </View>
            )}
          </View>
        </View>
        {!isLargeText && count}
      </View>
      {isLargeText && count}
      {progress && <ProgressBar {...progress} color={palette.fill} />}
      {(intervalCaption ?? dueCaption) !== null && (
        <View style={styles.captions}>
          {intervalCaption !== null && (
            <AppText variant="caption" tone="textMuted" style={styles.shrink}>
              {intervalCaption}
            </AppText>
          )}
          {dueCaption !== null && (
            <AppText
              variant="caption"
              tone={status.needsAttention ? 'attention' : 'textMuted'}
              style={styles.shrink}
            >
              {dueCaption}
            </AppText>
          )}
        </View>
      )}
      {matchingNote !== undefined && (
        <View style={styles.dateRow}>
          <Icon name="file-text" size={13} tone="textMuted" />
          <AppText variant="bodySmall" tone="textSecondary" numberOfLines={2} style={styles.shrink}>
            {matchingNote}
          </AppText>
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 2 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
    marginTop: -2,
  },
  shrink: { flexShrink: 1 },
});
