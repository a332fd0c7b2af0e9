import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useToday } from '@/hooks/use-app';
import { useTheme } from '@/hooks/use-theme';
import { getWidgetTrackerColors } from '@/lib/widgets/colors';
import { formatWidgetLabel, getWidgetCount } from '@/lib/widgets/count';
import { getMediumRows } from '@/lib/widgets/slots';
import type { WidgetSlots, WidgetTracker } from '@/lib/widgets/snapshot';

import { PreviewText } from './preview-text';
import { WidgetTile } from './widget-tile';

/** On a narrower window, a small preview's count shrinks to keep its unit on the same line. */
const FULL_SIZE_WINDOW_WIDTH = 390;

interface PreviewFrameProps {
  label: string;
  tintColor?: string;
  children: ReactNode;
}

function PreviewFrame({ label, tintColor, children }: PreviewFrameProps): ReactNode {
  const theme = useTheme();
  const tint = tintColor ? getWidgetTrackerColors(tintColor, theme).tint : theme.surface;
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={label}
      colors={[tint, theme.surface]}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={[styles.frame, { borderColor: theme.border, boxShadow: theme.cardShadow }]}
    >
      {children}
    </LinearGradient>
  );
}

function SmallPreview({ tracker }: { tracker: WidgetTracker }): ReactNode {
  const count = getWidgetCount(tracker, useToday());
  const scale = Math.min(1, useWindowDimensions().width / FULL_SIZE_WINDOW_WIDTH);
  return (
    <PreviewFrame
      label={`Small widget: ${formatWidgetLabel(tracker, count)}`}
      tintColor={tracker.color}
    >
      <WidgetTile tracker={tracker} />
      <View>
        <View style={styles.count}>
          <PreviewText size={count.headlineSize * scale} weight="700">
            {count.headline}
          </PreviewText>
          <PreviewText size={12} tone="textSecondary">
            {count.unit}
          </PreviewText>
        </View>
        <PreviewText size={14} weight="600" numberOfLines={2}>
          {tracker.name}
        </PreviewText>
      </View>
    </PreviewFrame>
  );
}

/** Pictures of two small widgets, for the first two trackers in `slots`. */
export function SmallPreviews({ slots }: { slots: WidgetSlots }): ReactNode {
  const [firstTracker, secondTracker] = slots.filter((tracker) => tracker !== null);
  return (
    <View style={styles.smallRow}>
      <View style={styles.column}>{firstTracker && <SmallPreview tracker={firstTracker} />}</View>
      <View style={styles.column}>{secondTracker && <SmallPreview tracker={secondTracker} />}</View>
    </View>
  );
}

export function MediumPreview({ slots }: { slots: WidgetSlots }): ReactNode {
  const today = useToday();
  const labels = slots
    .filter((tracker) => tracker !== null)
    .map((tracker) => formatWidgetLabel(tracker, getWidgetCount(tracker, today)));

  return (
    <PreviewFrame label={`Medium widget: ${labels.join('; ')}`}>
      {getMediumRows(slots).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.mediumRow}>
          {row.map((tracker, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {tracker && (
                <>
                  <WidgetTile tracker={tracker} />
                  <View style={styles.column}>
                    <PreviewText size={17} weight="700">
                      {getWidgetCount(tracker, today).summary}
                    </PreviewText>
                    <PreviewText size={12} tone="textSecondary">
                      {tracker.name}
                    </PreviewText>
                  </View>
                </>
              )}
            </View>
          ))}
        </View>
      ))}
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 158,
    justifyContent: 'space-between',
    padding: LAYOUT.cardPadding,
    borderRadius: 24,
    borderWidth: 1,
  },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  smallRow: { flexDirection: 'row', gap: LAYOUT.cardGap },
  column: { flex: 1 },
  mediumRow: { flex: 1, flexDirection: 'row', gap: 10 },
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
