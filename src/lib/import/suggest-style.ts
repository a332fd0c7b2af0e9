import type { Category } from '@/constants/categories';
import { FREE_COLORS } from '@/constants/tracker-colors';
import { DEFAULT_TRACKER_ICON, type TrackerIconName } from '@/constants/tracker-icons';

import type { Tracker } from '../model';
import { TEMPLATES } from '../templates';
import { getNameKey, type ImportedTracker } from './dataset';

const CATEGORY_ICONS: Record<Category, TrackerIconName> = {
  cleaning: 'spray-bottle',
  plants: 'sprout-outline',
  home: 'home-outline',
  car: 'car-outline',
  pets: 'paw-outline',
  personal: 'heart-outline',
  other: DEFAULT_TRACKER_ICON,
};

const TEMPLATES_BY_NAME_KEY = new Map(
  TEMPLATES.map((template) => [getNameKey(template.name), template]),
);

/** Returns the free style of the template of that name, or else one from the category. */
export function suggestStyle(
  { name, category = 'other' }: ImportedTracker['fields'],
  trackerIndex: number,
): Pick<Tracker, 'icon' | 'color' | 'category' | 'templateId'> {
  const template = TEMPLATES_BY_NAME_KEY.get(getNameKey(name));
  return {
    icon: template?.icon ?? CATEGORY_ICONS[category],
    color: template?.color ?? FREE_COLORS[trackerIndex % FREE_COLORS.length]!.hex,
    category: template?.category ?? category,
    templateId: template?.id ?? null,
  };
}
