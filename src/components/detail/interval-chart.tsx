import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useTheme, useTrackerPalette } from '@/hooks/use-theme';
import { getAxisMaximum, getIntervalBars, type IntervalBar } from '@/lib/history/interval-chart';
import type { Entry } from '@/lib/model';
import { formatDayCount, formatNumber } from '@/lib/text';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';

const PLOT_HEIGHT = 106;
const MIN_BAR_HEIGHT = 2;
const AXIS_LABEL_HEIGHT = 15;
const GRID_FRACTIONS = [1, 0.5, 0];

interface IntervalChartProps {
  /** At least two, sorted by `occurredAt`. */
  entries: readonly Entry[];
  median: number;
  color: string;
}

export function IntervalChart({ entries, median, color }: IntervalChartProps): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const formats = useDateFormats();
  const palette = useTrackerPalette(color);
  // Counted from the newest bar, which is selected at first.
  const [selectedOffset, setSelectedOffset] = useState(0);
  const bars = getIntervalBars(entries);
  const selectedBar = bars.at(-1 - selectedOffset) ?? bars[0]!;
  const axisMaximum = getAxisMaximum(bars, median);
  const getY = (fraction: number): number => 0.5 + (1 - fraction) * (PLOT_HEIGHT - 1);
  const formatDay = (day: number): string => formats.formatMonthDay(day, today);
  const formatBar = (bar: IntervalBar): string =>
    `${formatDayCount(bar.intervalDays)}, ${formats.formatMonthDay(bar.startDay, bar.endDay)} – ${formatDay(bar.endDay)}`;
  const textAlternative = `Days between entries, oldest first: ${bars.map((bar) => bar.intervalDays).join(', ')}. Median ${formatDayCount(median)}.`;

  return (
    <Card accessible role="img" aria-label={textAlternative} style={styles.card}>
      <View style={styles.chart}>
        <View style={styles.valueAxis}>
          {GRID_FRACTIONS.map((fraction) => (
            <AppText key={fraction} variant="micro" tone="textMuted" maxFontSizeMultiplier={1}>
              {formatNumber(axisMaximum * fraction)}
            </AppText>
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View style={styles.plot}>
            <Svg width="100%" height={PLOT_HEIGHT} style={styles.lines}>
              {GRID_FRACTIONS.map((fraction) => (
                <Line
                  key={fraction}
                  x1="0"
                  x2="100%"
                  y1={getY(fraction)}
                  y2={getY(fraction)}
                  stroke={theme.border}
                />
              ))}
            </Svg>
            {bars.map((bar, index) => (
              <Pressable
                key={index}
                testID="interval-bar"
                focusable={false}
                onPress={() => setSelectedOffset(bars.length - 1 - index)}
                style={styles.barTarget}
              >
                <View
                  style={[
                    styles.bar,
                    {
                      height: Math.max(
                        MIN_BAR_HEIGHT,
                        (bar.intervalDays / axisMaximum) * PLOT_HEIGHT,
                      ),
                      backgroundColor: palette.icon,
                      opacity: bar === selectedBar ? 1 : 0.55,
                    },
                  ]}
                />
              </Pressable>
            ))}
            <Svg width="100%" height={PLOT_HEIGHT} style={styles.lines}>
              <Line
                x1="0"
                x2="100%"
                y1={getY(median / axisMaximum)}
                y2={getY(median / axisMaximum)}
                stroke={theme.text}
                strokeWidth={1.2}
                strokeDasharray="4 4"
              />
            </Svg>
          </View>
          <View style={styles.captions}>
            <AppText variant="micro" tone="textMuted" maxFontSizeMultiplier={1.3}>
              {formatDay(bars[0]!.startDay)}
            </AppText>
            <AppText variant="micro" tone="textMuted" maxFontSizeMultiplier={1.3}>
              {formatDay(bars.at(-1)!.endDay)}
            </AppText>
          </View>
        </View>
      </View>
      <View style={styles.captions}>
        <AppText variant="caption">{formatBar(selectedBar)}</AppText>
        <AppText variant="caption" tone="textMuted">
          - - median {formatNumber(median)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 22 },
  chart: { flexDirection: 'row', gap: 8 },
  valueAxis: {
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1, gap: 8 },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row' },
  lines: { position: 'absolute', pointerEvents: 'none' },
  barTarget: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '72%', maxWidth: 40, borderRadius: 3 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
