import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MonthNumber } from '@/lib/calendar/periods';

/** Movement along one axis that decides between the swipe and the list's scrolling. */
const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 56;
/** The release velocity adds the distance that it would cover in this duration. */
const VELOCITY_PROJECTION_SECONDS = 0.1;
const ENTER_DISTANCE = 120;
/** The offset at which the month is fully transparent. */
const FADE_DISTANCE = 260;
const RESET_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface MonthPagerProps {
  month: MonthNumber;
  canShowPrevious: boolean;
  onChange(month: MonthNumber): void;
  children: ReactNode;
}

/** Moves `children` with a horizontal swipe, and slides them in when `month` changes. */
export function MonthPager({
  month,
  canShowPrevious,
  onChange,
  children,
}: MonthPagerProps): ReactNode {
  const offset = useSharedValue(0);
  const previousMonthRef = useRef(month);

  useLayoutEffect(() => {
    offset.set(Math.sign(month - previousMonthRef.current) * ENTER_DISTANCE);
    offset.set(withTiming(0, RESET_TIMING));
    previousMonthRef.current = month;
  }, [month, offset]);

  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isSwipe = isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE;
      const isSameDirection = distance * translationX > 0;
      if (isSwipe && isSameDirection && (distance < 0 || canShowPrevious)) {
        scheduleOnRN(onChange, month - Math.sign(distance));
      } else {
        offset.set(withTiming(0, RESET_TIMING));
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View testID="month-grid" style={animatedStyle}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
