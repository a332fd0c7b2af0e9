import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HOLD_DURATION_MS, MAX_TAP_DURATION_MS } from '@/constants/animations';

const MAX_MOVEMENT = 10;
const RESET_DURATION_MS = 160;

interface HoldGestureOptions {
  testId: string;
  isHoldEnabled?: boolean;
  onHold(): void;
  onTap(): void;
  /** Called for a release that is too late for a tap and too early for a hold. */
  onEarlyRelease(): void;
}

interface HoldGesture {
  gesture: ComposedGesture;
  /** From 0 to 1 over the hold. */
  progress: SharedValue<number>;
}

function createTapGesture(maxDurationMs: number, onRelease: () => void): TapGesture {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDuration(maxDurationMs)
    .maxDistance(MAX_MOVEMENT)
    .onEnd((_event, isCompleted) => {
      if (isCompleted) onRelease();
    });
}

export function useHoldGesture({
  testId,
  isHoldEnabled = true,
  onHold,
  onTap,
  onEarlyRelease,
}: HoldGestureOptions): HoldGesture {
  const progress = useSharedValue(0);

  const hold = Gesture.LongPress()
    .withTestId(`hold-${testId}`)
    .enabled(isHoldEnabled)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_MOVEMENT)
    .onBegin(() => {
      'worklet';
      // The fill reports progress, so it also runs under Reduce Motion.
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: HOLD_DURATION_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    })
    .onStart(() => {
      'worklet';
      progress.set(0);
      scheduleOnRN(onHold);
    })
    .onFinalize(() => {
      'worklet';
      progress.set(withTiming(0, { duration: RESET_DURATION_MS }));
    });

  const tap = createTapGesture(MAX_TAP_DURATION_MS, onTap).withTestId(`tap-${testId}`);
  const earlyRelease = createTapGesture(
    HOLD_DURATION_MS,
    isHoldEnabled ? onEarlyRelease : onTap,
  ).withTestId(`early-release-${testId}`);

  return { gesture: Gesture.Race(hold, Gesture.Exclusive(tap, earlyRelease)), progress };
}
