import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { LAYOUT } from '@/constants/layout';
import { useHoldGesture } from '@/hooks/use-hold-gesture';
import { showHoldHint } from '@/hooks/use-log-tracker';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from '../base/app-text';
import { buttonStyles } from '../base/button';
import { Icon } from '../base/icon';
import { ACTIVATE_ACTIONS, LOG_ACTION } from './accessibility-actions';
import { HoldFill } from './hold-fill';

const ACCESSIBILITY_ACTIONS = [...ACTIVATE_ACTIONS, LOG_ACTION];

export function HoldToLogButton({ onLog }: { onLog(): void }): ReactNode {
  const { buttonFill } = useTheme();
  const { gesture, progress } = useHoldGesture({
    testId: 'log-button',
    onHold: onLog,
    onTap: showHoldHint,
    onEarlyRelease: showHoldHint,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Hold to log"
        accessibilityHint="Logs the current time"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onLog}
        onAccessibilityTap={onLog}
        testID="hold-to-log"
        style={[buttonStyles.frame, { backgroundColor: buttonFill, borderWidth: 0 }]}
      >
        <HoldFill progress={progress} color="#FFFFFF38" borderRadius={LAYOUT.controlRadius} />
        <Icon name="check" tone="onFill" />
        <AppText variant="name" tone="onFill" style={buttonStyles.label}>
          Hold to log
        </AppText>
      </View>
    </GestureDetector>
  );
}
