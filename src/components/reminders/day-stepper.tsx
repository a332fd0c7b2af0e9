import { useState, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { MAX_REMINDER_DAYS } from '@/constants/limits';
import { DEFAULT_MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import { formatDayCount } from '@/lib/text';

import { getFieldColors, getInputProps } from '../base/field-props';
import { Icon } from '../base/icon';
import { Touchable } from '../base/touchable';

const { fontFamily, fontSize } = TEXT_VARIANTS.label;

interface DayStepperProps {
  value: number | null;
  hasError: boolean;
  onChange(value: number | null): void;
  ref: Ref<TextInput>;
}

/** A number of days, typed or changed by one. An empty input gives `null`. */
export function DayStepper({ value, hasError, onChange, ref }: DayStepperProps): ReactNode {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const dayCount = value ?? 0;
  const inputScale = Math.min(Math.max(fontScale, 1), DEFAULT_MAX_FONT_SCALE);

  function stepBy(delta: number): void {
    const newValue = Math.min(dayCount + delta, MAX_REMINDER_DAYS);
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(formatDayCount(newValue));
  }

  function handleChangeText(text: string): void {
    if (/^\d*$/.test(text)) onChange(text === '' ? null : Number(text));
  }

  return (
    <View style={[styles.frame, getFieldColors(theme, { isActive: isFocused, hasError })]}>
      <Touchable
        aria-label="One day fewer"
        disabled={dayCount <= 1}
        onPress={() => stepBy(-1)}
        style={styles.button}
      >
        <Icon name="minus" size={16} tone="accent" />
      </Touchable>
      <TextInput
        ref={ref}
        aria-label="Number of days"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={String(MAX_REMINDER_DAYS).length}
        {...getInputProps(theme)}
        value={value === null ? '' : String(value)}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { width: LAYOUT.touchTarget * inputScale, color: theme.text }]}
      />
      <Touchable
        aria-label="One day more"
        disabled={dayCount >= MAX_REMINDER_DAYS}
        onPress={() => stepBy(1)}
        style={styles.button}
      >
        <Icon name="plus" size={16} tone="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', borderRadius: 999, borderWidth: 1 },
  button: { alignItems: 'center' },
  input: { minHeight: LAYOUT.touchTarget, padding: 0, fontFamily, fontSize, textAlign: 'center' },
});
