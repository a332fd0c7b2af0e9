import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/use-app';
import { useTheme } from '@/hooks/use-theme';
import { formatWidgetLabel, getWidgetCount } from '@/lib/widgets/count';
import type { WidgetTracker } from '@/lib/widgets/snapshot';

import { TrackerIcon } from '../base/tracker-icon';
import { PreviewText } from './preview-text';

const ACCESSORY_BACKGROUND_COLOR = '#00000033';

/** A picture of the inline, circular and rectangular widgets on a wallpaper. */
export function LockScreenPreview({ tracker }: { tracker: WidgetTracker }): ReactNode {
  const theme = useTheme();
  const count = getWidgetCount(tracker, useToday());
  const icon = <TrackerIcon icon={tracker.icon} color={theme.onFill} size={18} />;
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={`Lock Screen widgets: ${formatWidgetLabel(tracker, count)}`}
      colors={theme.header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.wallpaper}
    >
      <View style={styles.line}>
        {icon}
        <PreviewText size={15} weight="600" tone="onFill">
          {count.summary} · {tracker.name}
        </PreviewText>
      </View>
      <View style={styles.accessoryRow}>
        <View style={styles.circular}>
          {icon}
          <PreviewText size={count.compact.length > 4 ? 15 : 19} weight="700" tone="onFill">
            {count.compact}
          </PreviewText>
        </View>
        <View style={styles.rectangular}>
          <View style={styles.line}>
            {icon}
            <PreviewText size={15} weight="600" tone="onFill">
              {tracker.name}
            </PreviewText>
          </View>
          <PreviewText size={15} tone="onFill">
            {count.sentence}
          </PreviewText>
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', gap: 14, padding: 18, borderRadius: 24 },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  accessoryRow: { maxWidth: '100%', flexDirection: 'row', gap: 12 },
  circular: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 34,
    backgroundColor: ACCESSORY_BACKGROUND_COLOR,
  },
  rectangular: {
    flexShrink: 1,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 14,
    borderRadius: 16,
    backgroundColor: ACCESSORY_BACKGROUND_COLOR,
  },
});
