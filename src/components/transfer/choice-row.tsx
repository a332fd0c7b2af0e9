import type { ComponentProps, ReactNode } from 'react';

import { Icon } from '../base/icon';
import { ListRow } from '../base/list-group';

interface ChoiceRowProps extends ComponentProps<typeof ListRow> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

const ICON_NAMES = {
  radio: { selected: 'check-circle', unselected: 'circle' },
  checkbox: { selected: 'check-square', unselected: 'square' },
} as const;

/** Unlike `RadioRow`, marks an unselected row too, for a choice with no initial selection. */
export function ChoiceRow({ isSelected, ...props }: ChoiceRowProps): ReactNode {
  const name = ICON_NAMES[props.role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      aria-checked={isSelected}
      trailing={<Icon name={name} size={22} tone={isSelected ? 'accent' : 'textMuted'} />}
      {...props}
    />
  );
}
