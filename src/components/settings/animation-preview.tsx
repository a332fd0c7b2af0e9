import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ANIMATIONS, type AnimationId } from '@/constants/animations';
import { LAYOUT } from '@/constants/layout';
import { DEFAULT_TRACKER_COLOR } from '@/constants/tracker-colors';
import { DEFAULT_TRACKER_ICON } from '@/constants/tracker-icons';
import { useAppState } from '@/hooks/use-app';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTrackerPalette } from '@/hooks/use-theme';
import { selectActiveTrackers } from '@/store/selectors';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { Touchable } from '../base/touchable';
import { IconTile } from '../base/tracker-icon';
import { AnimationPlayer } from '../completion/animation-player';
import { CardCount } from '../tracker-card/card-count';
import { ProgressBar } from '../tracker-card/progress-bar';

const DEFAULT_STYLE = { icon: DEFAULT_TRACKER_ICON, color: DEFAULT_TRACKER_COLOR };

interface AnimationPreviewProps {
  /** `null` previews the plain fade. */
  animationId: AnimationId | null;
  /** Each change plays the animation again. */
  playCount: number;
  onReplay(): void;
}

/** A card in the style of one of the user's trackers, as it looks when it is logged. */
export function AnimationPreview({
  animationId,
  playCount,
  onReplay,
}: AnimationPreviewProps): ReactNode {
  const { icon, color } = useAppState((state) => selectActiveTrackers(state)[0] ?? DEFAULT_STYLE);
  const palette = useTrackerPalette(color);
  const isLargeText = useIsLargeText();
  const label = animationId === null ? 'Plain fade' : ANIMATIONS[animationId].label;
  return (
    <Touchable aria-label={`Replay ${label}`} onPress={onReplay}>
      <Card tintColor={color} style={styles.card}>
        <View style={styles.header}>
          <IconTile icon={icon} color={color} />
          <View style={styles.titles}>
            <AppText variant="name" maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
            <AppText variant="caption" tone="textMuted" maxFontSizeMultiplier={1.5}>
              Tap to replay
            </AppText>
          </View>
          {!isLargeText && <CardCount daysSince={0} isInline={false} />}
        </View>
        <ProgressBar notchCount={7} filledCount={0} color={palette.fill} />
        <AnimationPlayer
          key={`${animationId}-${playCount}`}
          animationId={animationId}
          color={color}
          borderRadius={LAYOUT.cardRadius - 1}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 115, justifyContent: 'center', gap: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 2 },
});
