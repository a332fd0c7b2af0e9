import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { Progress } from '@/lib/history/progress';

const SIZE = 186;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
/** The angle, in radians, between the end points of two segments. */
const GAP_ANGLE = 0.17;

function formatPoint(angle: number): string {
  return `${CENTER + RADIUS * Math.sin(angle)} ${CENTER - RADIUS * Math.cos(angle)}`;
}

function getSegmentPath(index: number, segmentCount: number): string {
  const segmentAngle = (2 * Math.PI) / segmentCount;
  const startAngle = index * segmentAngle + GAP_ANGLE / 2;
  const endAngle = startAngle + segmentAngle - GAP_ANGLE;
  const largeArcFlag = endAngle - startAngle > Math.PI ? 1 : 0;
  return `M${formatPoint(startAngle)} A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(endAngle)}`;
}

/** Fills its parent. Without `progress` it is one unbroken track. */
export function ProgressRing({
  progress,
  color,
}: {
  progress: Progress | null;
  color: string;
}): ReactNode {
  const { track } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      fill="none"
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
    >
      {progress === null ? (
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} stroke={color} strokeOpacity={0.25} />
      ) : (
        Array.from({ length: progress.notchCount }, (_, index) => {
          const isFilled = index < progress.filledCount;
          return (
            <Path
              key={index}
              d={getSegmentPath(index, progress.notchCount)}
              stroke={isFilled ? color : track}
              strokeOpacity={isFilled ? 0.4 + (0.6 * (index + 1)) / progress.filledCount : 1}
            />
          );
        })
      )}
    </Svg>
  );
}
