'use no memo';

import type { JSX } from 'react';
import {
  FlexWidget,
  TextWidget,
  type ClickActionProps,
  type ColorProp,
  type FlexWidgetProps,
} from 'react-native-android-widget';

import type { Theme } from '@/lib/theme';
import { resolveIconName } from '@/lib/tracker-icons';
import { createTrackerLink } from '@/lib/tracker-links';
import { getWidgetTrackerColors } from '@/lib/widgets/colors';
import { formatWidgetLabel, type WidgetCount } from '@/lib/widgets/count';
import type { WidgetTracker } from '@/lib/widgets/snapshot';

import glyphMap from '../../../assets/fonts/MaterialIconSubset.json';

/** The font file that app.config.ts copies into the Android assets. */
const ICON_FONT = 'MaterialIconSubset';

export function getTrackerClickProps(tracker: WidgetTracker, count: WidgetCount): ClickActionProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: createTrackerLink(tracker.trackerId) },
    accessibilityLabel: formatWidgetLabel(tracker, count),
  };
}

interface WidgetFrameProps extends FlexWidgetProps {
  theme: Theme;
  tint?: string;
}

export function WidgetFrame({
  theme,
  tint = theme.surface,
  style,
  ...props
}: WidgetFrameProps): JSX.Element {
  const gradient = { from: tint as ColorProp, to: theme.surface as ColorProp };
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        borderRadius: 24,
        backgroundGradient: { ...gradient, orientation: 'TL_BR' },
        ...style,
      }}
      {...props}
    />
  );
}

interface WidgetTextProps {
  text: string;
  color: string;
  size: number;
  weight?: '400' | '600' | '700';
  lineCount?: number;
}

/** Bold text is a figure, which is already large and ignores the phone's text size. */
export function WidgetText({
  text,
  color,
  size,
  weight = '400',
  lineCount = 1,
}: WidgetTextProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      allowFontScaling={weight !== '700'}
      style={{ color: color as ColorProp, fontSize: size, fontWeight: weight }}
    />
  );
}

export function WidgetTile({
  tracker,
  theme,
}: {
  tracker: WidgetTracker;
  theme: Theme;
}): JSX.Element {
  const { tile, icon } = getWidgetTrackerColors(tracker.color, theme);
  const codePoint = glyphMap[resolveIconName(tracker.icon)];
  return (
    <FlexWidget
      style={{
        width: 34,
        height: 34,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 10,
        backgroundColor: tile as ColorProp,
      }}
    >
      <TextWidget
        text={String.fromCodePoint(codePoint)}
        allowFontScaling={false}
        style={{ fontFamily: ICON_FONT, fontSize: 20, color: icon as ColorProp }}
      />
    </FlexWidget>
  );
}
