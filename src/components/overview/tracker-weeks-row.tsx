import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHistory } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme, useTrackerPalette } from '@/hooks/use-theme';
import { countEntriesByPeriod } from '@/lib/calendar/periods';
import type { Timestamp, Tracker } from '@/lib/model';
import { formatUsualInterval } from '@/lib/overview';

import { AppText } from '../base/app-text';
import { Touchable } from '../base/touchable';
import { TrackerIcon } from '../base/tracker-icon';

interface TrackerWeeksRowProps {
  tracker: Tracker;
  weekBoundaries: readonly Timestamp[];
}

export function TrackerWeeksRow({ tracker, weekBoundaries }: TrackerWeeksRowProps): ReactNode {
  const navigation = useAppNavigation();
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const palette = useTrackerPalette(tracker.color);
  const history = useHistory(tracker.id);
  const entryCounts = countEntriesByPeriod(history.entries, weekBoundaries);
  const usualInterval = formatUsualInterval(tracker, history);
  const caption = (
    <AppText variant="caption" tone="textMuted">
      {usualInterval}
    </AppText>
  );
  return (
    <Touchable
      testID="overview-row"
      aria-label={`${tracker.name}, ${usualInterval}. Entries by week, oldest first: ${entryCounts.join(', ')}.`}
      onPress={() => navigation.navigate('TrackerDetail', { trackerId: tracker.id })}
      style={styles.row}
    >
      <View style={styles.summary}>
        <TrackerIcon icon={tracker.icon} color={palette.icon} size={20} />
        <AppText variant="label" style={styles.name}>
          {tracker.name}
        </AppText>
        {!isLargeText && caption}
      </View>
      {isLargeText && caption}
      <View style={styles.weeks}>
        {entryCounts.map((entryCount, index) => (
          <View
            key={index}
            style={[styles.week, { backgroundColor: entryCount > 0 ? palette.fill : theme.track }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 9, paddingVertical: 13 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  weeks: { flexDirection: 'row', gap: 4 },
  week: { flex: 1, height: 18, borderRadius: 5 },
});
