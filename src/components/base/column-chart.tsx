import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/lib/text';

import { AppText } from './app-text';

const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_FONT_SCALE = 1.3;

interface ColumnChartProps {
  columns: readonly { label: string; value: number }[];
  /** The column that is drawn in full color. */
  highlightedIndex: number | null;
  /** Otherwise only the highlighted column shows its value. */
  areAllValuesShown?: boolean;
  color: string;
  plotHeight: number;
  /** What a screen reader says in place of the chart. */
  textAlternative: string;
  onSelect?(index: number): void;
}

export function ColumnChart({
  columns,
  highlightedIndex,
  areAllValuesShown = false,
  color,
  plotHeight,
  textAlternative,
  onSelect,
}: ColumnChartProps): ReactNode {
  const theme = useTheme();
  const maxValue = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <View accessible role="img" aria-label={textAlternative} style={styles.chart}>
      {columns.map(({ label, value }, index) => {
        const isHighlighted = index === highlightedIndex;
        const tone = isHighlighted ? 'text' : 'textMuted';
        return (
          <Pressable
            key={index}
            testID="chart-column"
            accessible={false}
            focusable={false}
            disabled={!onSelect}
            onPress={() => onSelect?.(index)}
            style={styles.column}
          >
            <View style={[styles.plot, { height: plotHeight }]}>
              {(isHighlighted || (areAllValuesShown && value > 0)) && (
                <AppText
                  variant="micro"
                  tone={tone}
                  isCentered
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                  style={styles.value}
                >
                  {formatNumber(value)}
                </AppText>
              )}
              <View
                style={[
                  styles.bar,
                  { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * plotHeight) },
                  value === 0
                    ? { backgroundColor: theme.track }
                    : { backgroundColor: color, opacity: isHighlighted ? 1 : 0.55 },
                ]}
              />
            </View>
            <AppText
              variant="micro"
              tone={tone}
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -2, paddingTop: 14 },
  column: { flex: 1, gap: 6, paddingHorizontal: 2 },
  plot: { justifyContent: 'flex-end' },
  // Wider than a column, so that a long value stays on one line.
  value: { width: 64, alignSelf: 'center', marginBottom: 2 },
  bar: { borderRadius: 4 },
});
