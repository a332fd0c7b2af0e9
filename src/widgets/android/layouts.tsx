'use no memo';

import type { JSX } from 'react';
import { FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import type { WidgetNotice } from '@/constants/widgets';
import type { DayNumber } from '@/lib/days';
import type { Theme } from '@/lib/theme';
import { getWidgetTrackerColors } from '@/lib/widgets/colors';
import { getWidgetCount } from '@/lib/widgets/count';
import { getMediumRows } from '@/lib/widgets/slots';
import type { WidgetSlots, WidgetTracker } from '@/lib/widgets/snapshot';

import { getTrackerClickProps, WidgetFrame, WidgetText, WidgetTile } from './parts';

/** Launcher grids differ. These are the heights in dp from which each part fits a small widget. */
const MIN_HEIGHTS = { tile: 136, secondNameLine: 156 };
/** Below this width in dp, a small widget's unit goes under its count. */
const MIN_INLINE_UNIT_WIDTH = 146;

interface TrackerProps {
  tracker: WidgetTracker;
  today: DayNumber;
  theme: Theme;
}

export function SmallLayout({
  tracker,
  today,
  theme,
  size,
}: TrackerProps & { size: Pick<WidgetInfo, 'width' | 'height'> }): JSX.Element {
  const count = getWidgetCount(tracker, today);
  const { tint } = getWidgetTrackerColors(tracker.color, theme);
  const isUnitInline = size.width >= MIN_INLINE_UNIT_WIDTH;
  const freeHeight = isUnitInline ? size.height : size.height - 16;
  return (
    <WidgetFrame theme={theme} tint={tint} {...getTrackerClickProps(tracker, count)}>
      {freeHeight >= MIN_HEIGHTS.tile && <WidgetTile tracker={tracker} theme={theme} />}
      <FlexWidget style={{ flex: 1 }} />
      <FlexWidget style={isUnitInline ? { flexDirection: 'row', flexGap: 5 } : {}}>
        <WidgetText
          text={count.headline}
          color={theme.text}
          size={count.headlineSize}
          weight="700"
        />
        {count.unit !== '' && (
          <WidgetText text={count.unit} color={theme.textSecondary} size={12} />
        )}
      </FlexWidget>
      <WidgetText
        text={tracker.name}
        color={theme.text}
        size={14}
        weight="600"
        lineCount={freeHeight >= MIN_HEIGHTS.secondNameLine ? 2 : 1}
      />
    </WidgetFrame>
  );
}

/** A zero width with `flex` gives the cells of a row equal widths, whatever their text. */
const CELL_STYLE = { flex: 1, width: 0, height: 'match_parent' } as const;

function MediumCell({ tracker, today, theme }: TrackerProps): JSX.Element {
  const count = getWidgetCount(tracker, today);
  return (
    <FlexWidget
      style={{ ...CELL_STYLE, flexDirection: 'row', alignItems: 'center', flexGap: 8 }}
      {...getTrackerClickProps(tracker, count)}
    >
      <WidgetTile tracker={tracker} theme={theme} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <WidgetText text={count.summary} color={theme.text} size={17} weight="700" />
        <WidgetText text={tracker.name} color={theme.textSecondary} size={12} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function MediumLayout({
  slots,
  today,
  theme,
}: Omit<TrackerProps, 'tracker'> & { slots: WidgetSlots }): JSX.Element {
  return (
    <WidgetFrame theme={theme} style={{ paddingVertical: 8 }}>
      {getMediumRows(slots).map((row, rowIndex) => (
        <FlexWidget
          key={rowIndex}
          style={{ flex: 1, width: 'match_parent', height: 0, flexDirection: 'row', flexGap: 10 }}
        >
          {row.map((tracker, columnIndex) =>
            tracker ? (
              <MediumCell key={columnIndex} tracker={tracker} today={today} theme={theme} />
            ) : (
              <FlexWidget key={columnIndex} style={CELL_STYLE} />
            ),
          )}
        </FlexWidget>
      ))}
    </WidgetFrame>
  );
}

export function NoticeLayout({
  notice,
  theme,
}: {
  notice: WidgetNotice;
  theme: Theme;
}): JSX.Element {
  return (
    <WidgetFrame
      theme={theme}
      style={{ justifyContent: 'flex-end', flexGap: 2 }}
      clickAction="OPEN_APP"
      accessibilityLabel={`${notice.title}. ${notice.message}`}
    >
      <WidgetText text={notice.title} color={theme.text} size={14} weight="600" lineCount={2} />
      <WidgetText text={notice.message} color={theme.textSecondary} size={12} lineCount={3} />
    </WidgetFrame>
  );
}
