import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import type { Option } from './pills';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.row, { backgroundColor: theme.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isLargeText && styles.column]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: theme.buttonFill }]}>
              <AppText variant="control" tone={isSelected ? 'onFill' : 'textSecondary'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: LAYOUT.controlRadius },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  target: { padding: 3 },
  segment: {
    minHeight: 38,
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: LAYOUT.controlRadius - 3,
  },
});
