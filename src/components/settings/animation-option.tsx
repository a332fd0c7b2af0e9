import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ANIMATIONS, type AnimationId } from '@/constants/animations';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { IconButton } from '../base/icon-button';
import { ListRow } from '../base/list-group';
import { formatOptionLabel } from '../base/option-button';

interface AnimationOptionProps {
  animationId: AnimationId;
  isSelected: boolean;
  isLocked: boolean;
  onSelect(): void;
  /** Without it, the row has no preview button. */
  onPreview?(): void;
}

export function AnimationOption({
  animationId,
  isSelected,
  isLocked,
  onSelect,
  onPreview,
}: AnimationOptionProps): ReactNode {
  const { label, description } = ANIMATIONS[animationId];
  const isLargeText = useIsLargeText();
  const unselectedIcon = isLocked ? 'lock' : 'circle';
  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ListRow
          role="radio"
          aria-label={formatOptionLabel(label, isLocked)}
          aria-checked={isSelected}
          accessibilityHint={description}
          icon={isSelected ? 'check-circle' : unselectedIcon}
          tone={isSelected ? 'accent' : 'textSecondary'}
          label={label}
          description={isLargeText ? undefined : description}
          trailing={null}
          onPress={onSelect}
        />
      </View>
      {onPreview && <IconButton icon="play" label={`Preview ${label}`} onPress={onPreview} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  choice: { flex: 1 },
});
