import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/base/banner';
import { ListGroup } from '@/components/base/list-group';
import { SectionLabel } from '@/components/base/section-label';
import { Screen, ScreenScrollView } from '@/components/layout/screen';
import { AnimationOption } from '@/components/settings/animation-option';
import { AnimationPreview } from '@/components/settings/animation-preview';
import { AnimationSwitch } from '@/components/settings/animation-switch';
import { useAnimationPreview } from '@/components/settings/use-animation-preview';
import { ANIMATION_IDS, type AnimationId } from '@/constants/animations';
import { LAYOUT } from '@/constants/layout';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useStyleSetting } from '@/hooks/use-style-setting';

export function AnimationStyleScreen(): ReactNode {
  const isMotionReduced = useReduceMotion();
  const { selectedId, isLocked, selectOption } = useStyleSetting('animationId');
  const { previewId, playCount, playAnimation } = useAnimationPreview();

  async function selectAnimation(id: AnimationId): Promise<void> {
    if ((await selectOption(id)) && !isMotionReduced) playAnimation(id);
  }

  return (
    <Screen title="Animation style">
      <View style={styles.preview}>
        <AnimationPreview
          animationId={previewId}
          playCount={playCount}
          onReplay={() => playAnimation(previewId)}
        />
      </View>
      <ScreenScrollView>
        <View style={styles.controls}>
          {isMotionReduced && (
            <Banner
              icon="info"
              tone="accent"
              title="Reduce Motion is on"
              message="A plain fade confirms each log while your phone is set to reduce motion."
            />
          )}
          <ListGroup>
            <AnimationSwitch />
          </ListGroup>
        </View>
        <SectionLabel label="Style" />
        <View role="radiogroup" aria-label="Style">
          <ListGroup>
            {ANIMATION_IDS.map((id) => (
              <AnimationOption
                key={id}
                animationId={id}
                isSelected={id === selectedId}
                isLocked={isLocked(id)}
                onSelect={() => selectAnimation(id)}
                onPreview={isMotionReduced ? undefined : () => playAnimation(id)}
              />
            ))}
          </ListGroup>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: LAYOUT.screenMargin, paddingVertical: LAYOUT.cardGap },
  controls: { gap: LAYOUT.cardGap },
});
