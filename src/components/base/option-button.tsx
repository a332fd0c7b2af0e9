import type { ReactNode } from 'react';

import { Touchable, type TouchableProps } from './touchable';

interface OptionButtonProps extends TouchableProps {
  label: string;
  isSelected: boolean;
  isLocked: boolean;
}

export function formatOptionLabel(label: string, isLocked: boolean): string {
  return isLocked ? `${label}, Premium` : label;
}

/** One option of a single choice that is drawn as a picture: an icon, a color or a theme. */
export function OptionButton({
  label,
  isSelected,
  isLocked,
  ...props
}: OptionButtonProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={formatOptionLabel(label, isLocked)}
      aria-checked={isSelected}
      {...props}
    />
  );
}
