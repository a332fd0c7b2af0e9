import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface PillProps extends Omit<TouchableProps, 'children'> {
  label?: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Pill({ label, icon, isSelected = false, ...props }: PillProps): ReactNode {
  const theme = useTheme();
  const tone = isSelected ? 'accent' : 'textSecondary';
  const colors = isSelected
    ? { backgroundColor: theme.selectionFill, borderColor: theme.accent }
    : { backgroundColor: theme.card, borderColor: theme.border };
  return (
    <Touchable aria-label={label} {...props}>
      <View style={[styles.pill, colors]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {label !== undefined && (
          <AppText variant="control" tone={tone} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface PillGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Wraps onto more lines. By default the pills scroll from one screen edge to the other. */
  isWrapped?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among pills. */
export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  isWrapped,
  style,
}: PillGroupProps<Value>): ReactNode {
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.group, isWrapped && styles.wrapped]}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (isWrapped) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollerContent}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    marginVertical: 3,
    paddingVertical: 3,
    borderRadius: 999,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, marginHorizontal: -LAYOUT.screenMargin },
  scrollerContent: { paddingHorizontal: LAYOUT.screenMargin },
});
