import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme';
import type { ForegroundToken } from '@/lib/theme';

/** MaterialCommunityIcons glyphs for controls that Feather has no icon for. */
const EXTRA_ICON_NAMES = [
  'auto-fix',
  'calendar-plus-outline',
  'code-braces',
  'creation-outline',
  'gesture-tap-hold',
  'infinity',
  'palette-outline',
  'sleep',
  'swap-vertical',
] as const;

type ExtraIconName = (typeof EXTRA_ICON_NAMES)[number];
export type IconName = ComponentProps<typeof Feather>['name'] | ExtraIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundToken;
  /** Overrides `tone`. */
  color?: string;
}

function isExtraIconName(name: IconName): name is ExtraIconName {
  return EXTRA_ICON_NAMES.includes(name as ExtraIconName);
}

export function Icon({ name, size = 20, tone = 'text', color }: IconProps): ReactNode {
  const theme = useTheme();
  const props = { 'aria-hidden': true, size, color: color ?? theme[tone] };
  return isExtraIconName(name) ? (
    <MaterialCommunityIcons name={name} {...props} />
  ) : (
    <Feather name={name} {...props} />
  );
}
