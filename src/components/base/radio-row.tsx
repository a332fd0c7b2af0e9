import type { ComponentProps, ReactNode } from 'react';

import { Icon } from './icon';
import { ListRow } from './list-group';

type RadioRowProps = Omit<ComponentProps<typeof ListRow>, 'trailing'> & { isSelected: boolean };

/** A `ListRow` that is one option of a single choice. */
export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="check" tone="accent" /> : null}
      {...props}
    />
  );
}
