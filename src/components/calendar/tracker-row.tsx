import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tracker } from '@/lib/model';
import { joinLabelParts } from '@/lib/text';
import type { ForegroundToken } from '@/lib/theme';

import { AppText } from '../base/app-text';
import { CardSegment } from '../base/card-segment';
import { Touchable } from '../base/touchable';
import { IconTile } from '../base/tracker-icon';

interface TrackerRowProps {
  tracker: Tracker;
  caption: string;
  captionTone?: ForegroundToken;
  /** Otherwise the caption is beside the name if both fit. */
  isCaptionBelow?: boolean;
  note?: string | null;
  isFirst: boolean;
  isLast: boolean;
  testID: string;
  onPress(): void;
}

/** A tracker's icon and name with a caption, as one segment of a card. */
export function TrackerRow({
  tracker,
  caption,
  captionTone = 'textMuted',
  isCaptionBelow = false,
  note = null,
  isFirst,
  isLast,
  ...props
}: TrackerRowProps): ReactNode {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-label={joinLabelParts([tracker.name, caption, note])}
        style={styles.row}
        {...props}
      >
        <IconTile icon={tracker.icon} color={tracker.color} size={34} />
        <View style={styles.text}>
          <View style={!isCaptionBelow && styles.summary}>
            <AppText variant="label" style={styles.shrink}>
              {tracker.name}
            </AppText>
            <AppText variant="caption" tone={captionTone} style={styles.shrink}>
              {caption}
            </AppText>
          </View>
          {note !== null && (
            <AppText variant="bodySmall" tone="textSecondary" numberOfLines={2}>
              {note}
            </AppText>
          )}
        </View>
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1, gap: 2 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  shrink: { flexShrink: 1 },
});
