import { ANIMATIONS } from '@/constants/animations';
import { THEMES } from '@/constants/themes';
import { FREE_COLORS } from '@/constants/tracker-colors';

import type { Settings, Tracker } from '../model';
import { findTrackerIcon } from '../tracker-icons';

type TrackerStyle = Pick<Tracker, 'icon' | 'color'>;

export function isPremiumColor(color: string): boolean {
  return !FREE_COLORS.some(({ hex }) => hex === color.toUpperCase());
}

/** True if `next` has a premium icon or color that `saved` does not already have. */
export function addsPremiumStyle(next: TrackerStyle, saved?: TrackerStyle): boolean {
  return (
    (next.icon !== saved?.icon && findTrackerIcon(next.icon)?.isPremium === true) ||
    (next.color !== saved?.color && isPremiumColor(next.color))
  );
}

/** True if `next` has a premium theme or animation that `saved` does not already have. */
export function addsPremiumSetting(next: Settings, saved: Settings): boolean {
  return (
    (next.themeId !== saved.themeId && THEMES[next.themeId].isPremium) ||
    (next.animationId !== saved.animationId && ANIMATIONS[next.animationId].isPremium)
  );
}
