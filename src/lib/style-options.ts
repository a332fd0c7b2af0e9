import { CATEGORIES, CATEGORY_LABELS, type Category } from '@/constants/categories';
import { FREE_COLORS, PREMIUM_COLORS, type TrackerColor } from '@/constants/tracker-colors';
import { TRACKER_ICONS, type IconDefinition } from '@/constants/tracker-icons';

import { createTextMatcher } from './text';

const SUGGESTED_PREMIUM_ICON_COUNT = 2;

interface IconSection {
  category: Category;
  icons: IconDefinition[];
}

/** Returns `count` icons of `category`. `pinnedName` comes first unless it is among them. */
export function getSuggestedIcons(
  category: Category,
  pinnedName: string,
  count: number,
): IconDefinition[] {
  const categoryIcons = TRACKER_ICONS.filter((icon) => icon.category === category);
  const freeIcons = categoryIcons
    .filter((icon) => !icon.isPremium)
    .slice(0, count - SUGGESTED_PREMIUM_ICON_COUNT);
  const icons = [...freeIcons, ...categoryIcons.filter((icon) => icon.isPremium)].slice(0, count);
  const pinnedIcon = TRACKER_ICONS.find((icon) => icon.name === pinnedName);
  return !pinnedIcon || icons.includes(pinnedIcon) ? icons : [pinnedIcon, ...icons].slice(0, count);
}

/** Glyph names add synonyms, such as "stove" for the oven, once their style suffixes are removed. */
function getSearchText({ label, category, name }: IconDefinition): string {
  return `${label} ${CATEGORY_LABELS[category]} ${name.replace(/-(outline|variant)/g, '')}`;
}

/** Returns the icons that match `query`, by category, with `firstCategory` first. */
export function searchIcons(query: string, firstCategory: Category): IconSection[] {
  const isMatch = createTextMatcher(query);
  const matches = TRACKER_ICONS.filter((icon) => isMatch(getSearchText(icon)));
  return [...new Set([firstCategory, ...CATEGORIES])]
    .map((category) => ({ category, icons: matches.filter((icon) => icon.category === category) }))
    .filter(({ icons }) => icons.length > 0);
}

/**
 * Returns the preset colors, then those of `usedColors` that are custom. A used color keeps its
 * letter case, so that selecting a tracker's saved color again changes nothing.
 */
export function getColorOptions(usedColors: readonly (string | undefined)[]): TrackerColor[] {
  const options = new Map([...FREE_COLORS, ...PREMIUM_COLORS].map((color) => [color.hex, color]));
  for (const hex of usedColors.filter((color) => color !== undefined)) {
    const key = hex.toUpperCase();
    options.set(key, { hex, label: options.get(key)?.label ?? `Custom ${key}` });
  }
  return [...options.values()];
}
