import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONTS } from '@/constants/typography';
import { useToday } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateFormats } from '@/hooks/use-date-formats';
import { isImplausibleDay } from '@/lib/days';
import { IMPLAUSIBLE_DAY_CAPTION } from '@/lib/history/captions';
import type { EntryRow } from '@/lib/history/entry-rows';
import { formatDayCount, joinLabelParts } from '@/lib/text';

import { AppText } from '../base/app-text';
import { CardSegment } from '../base/card-segment';
import { Icon } from '../base/icon';
import { Touchable } from '../base/touchable';

function formatInterval(intervalDays: number | null): string {
  if (intervalDays === null) return 'first entry';
  return intervalDays === 0 ? 'same day' : `after ${formatDayCount(intervalDays)}`;
}

export function EntryListRow({
  entry,
  day,
  intervalDays,
  isFirstInGroup,
  isLastInGroup,
  isYearShown,
}: EntryRow & { isYearShown: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const formats = useDateFormats();
  const time = formats.formatTime(entry.occurredAt);
  const isImplausible = isImplausibleDay(day, today);
  const caption = isImplausible ? IMPLAUSIBLE_DAY_CAPTION : formatInterval(intervalDays);
  return (
    <CardSegment isFirst={isFirstInGroup} isLast={isLastInGroup}>
      <Touchable
        testID="entry-row"
        aria-label={joinLabelParts([formats.formatLongDate(day, today), time, caption, entry.note])}
        onPress={() =>
          navigation.navigate('EditEntry', { trackerId: entry.trackerId, entryId: entry.id })
        }
        style={styles.row}
      >
        <View style={styles.text}>
          <View style={styles.summary}>
            <AppText variant="label">
              {formats.formatShortDate(day, isYearShown ? today : day)}{' '}
              <AppText variant="control" tone="textMuted" style={styles.time}>
                {time}
              </AppText>
            </AppText>
            <AppText variant="micro" tone={isImplausible ? 'attention' : 'textMuted'}>
              {caption}
            </AppText>
          </View>
          {entry.note !== null && <AppText tone="textSecondary">{entry.note}</AppText>}
        </View>
        <Icon name="chevron-right" size={16} tone="textMuted" />
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 14 },
  text: { flex: 1, gap: 3 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  time: { fontFamily: FONTS.regular },
});
