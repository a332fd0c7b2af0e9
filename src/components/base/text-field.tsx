import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { FieldError } from './field-error';
import { getFieldColors, getInputProps } from './field-props';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessibility label. A `SectionLabel` shows the visible one. */
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  leading,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View
        style={[
          styles.frame,
          getFieldColors(theme, { isActive: isFocused, hasError: Boolean(error) }),
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          {...getInputProps(theme)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: theme.text }, style]}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: LAYOUT.cardPadding,
    borderRadius: LAYOUT.controlRadius,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: 16,
  },
});
