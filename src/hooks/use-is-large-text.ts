import { useWindowDimensions } from 'react-native';

/** Below this width in points per unit of font scale, side-by-side text no longer fits. */
const MIN_SCALED_WIDTH = 290;

/** True when the phone's text size calls for stacked instead of side-by-side layouts. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
