import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} tone="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton
            kind="plain"
            icon="x-circle"
            label="Clear search"
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -10 } });
