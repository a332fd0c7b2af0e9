import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { Progress } from '@/lib/history/progress';

/** The drawing is stretched to the card's width, which is close to this on a phone. */
const WIDTH = 330;
const HEIGHT = 7;
const SLANT = 3;
const GAP = 3.5;

function getNotchPath(fromIndex: number, toIndex: number, notchCount: number): string {
  const pitch = (WIDTH - SLANT + GAP) / notchCount;
  const edge = pitch - GAP - 3;
  // A parallelogram with rounded corners, drawn clockwise from its top left.
  const outline = `h${edge} q1.5 0 .9 1.4 l-1.8 4.2 q-.6 1.4 -2.1 1.4 h${-edge} q-1.5 0 -.9 -1.4 l1.8 -4.2 q.6 -1.4 2.1 -1.4z`;
  return Array.from(
    { length: toIndex - fromIndex },
    (_, offset) => `M${(fromIndex + offset) * pitch + SLANT + 1.5} 0 ${outline}`,
  ).join('');
}

/** Slanted notches, drawn as SVG because Android views do not support skew transforms. */
export function ProgressBar({
  notchCount,
  filledCount,
  color,
}: Progress & { color: string }): ReactNode {
  const { track } = useTheme();
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      testID="progress-bar"
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={color} stopOpacity={0.55} />
          <Stop offset="1" stopColor={color} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      {filledCount > 0 && (
        <Path d={getNotchPath(0, filledCount, notchCount)} fill={`url(#${gradientId})`} />
      )}
      {filledCount < notchCount && (
        <Path d={getNotchPath(filledCount, notchCount, notchCount)} fill={track} />
      )}
    </Svg>
  );
}
