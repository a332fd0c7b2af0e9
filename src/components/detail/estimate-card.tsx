import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useTheme, useTrackerPalette } from '@/hooks/use-theme';
import {
  formatRemainingDays,
  formatEstimateBasis,
  formatRemainingLogs,
  ZERO_INTERVAL_CAPTION,
} from '@/lib/history/captions';
import { getDue } from '@/lib/history/due';
import type { Estimate, History } from '@/lib/history/history';
import type { Tracker } from '@/lib/model';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';

interface EstimateCardProps {
  tracker: Tracker;
  history: History;
}

function EstimateBadge({
  tracker,
  history,
  estimate,
}: EstimateCardProps & { estimate: Estimate }): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const palette = useTrackerPalette(tracker.color);
  const needsAttention = getDue(tracker, history, today)?.needsAttention;
  const pastColor = needsAttention ? theme.attention : theme.textMuted;
  return (
    <View style={[styles.badge, { backgroundColor: theme.card, borderColor: theme.border }]}>
      <AppText variant="caption" style={{ color: today > estimate.day ? pastColor : palette.text }}>
        {formatRemainingDays(estimate.day - today, 'estimate')}
      </AppText>
    </View>
  );
}

export function EstimateCard({ tracker, history }: EstimateCardProps): ReactNode {
  const today = useToday();
  const formats = useDateFormats();
  const { estimate, entries } = history;
  const label = (
    <AppText variant="caption" tone="textMuted">
      Estimated next
    </AppText>
  );

  if (estimate === null) {
    return (
      <Card accessible testID="estimate-placeholder" style={styles.card}>
        {label}
        <AppText tone="textSecondary">
          {formatRemainingLogs(entries.length)} to see an estimate. Past entries count too.
        </AppText>
      </Card>
    );
  }
  const hasInterval = estimate.intervalDays > 0;
  return (
    <Card accessible testID="estimated-next-date" tintColor={tracker.color} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.date}>
          {label}
          <AppText variant="figure">
            {hasInterval ? formats.formatShortDate(estimate.day, today) : ZERO_INTERVAL_CAPTION}
          </AppText>
        </View>
        {hasInterval && !tracker.archived && (
          <EstimateBadge tracker={tracker} history={history} estimate={estimate} />
        )}
      </View>
      <AppText variant="bodySmall" tone="textSecondary">
        {formatEstimateBasis(estimate)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  date: { flexShrink: 1, gap: 1 },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 18,
    borderWidth: 1,
  },
});
