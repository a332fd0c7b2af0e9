import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';

import { MATERIAL_CONTROL_ICONS, type MaterialControlIconName } from '@/constants/control-icons';
import { useTheme } from '@/hooks/use-theme';
import type { ForegroundToken } from '@/lib/theme';

import { MaterialIcon } from './material-icon';

export type IconName = ComponentProps<typeof Feather>['name'] | MaterialControlIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundToken;
  /** Overrides `tone`. */
  color?: string;
}

function isMaterialIconName(name: IconName): name is MaterialControlIconName {
  return MATERIAL_CONTROL_ICONS.includes(name as MaterialControlIconName);
}

export function Icon({ name, size = 20, tone = 'text', color }: IconProps): ReactNode {
  const theme = useTheme();
  const props = { 'aria-hidden': true, size, color: color ?? theme[tone] };
  return isMaterialIconName(name) ? (
    <MaterialIcon name={name} {...props} />
  ) : (
    <Feather name={name} {...props} />
  );
}
