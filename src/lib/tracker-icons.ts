import {
  DEFAULT_TRACKER_ICON,
  TRACKER_ICONS,
  type IconDefinition,
  type TrackerIconName,
} from '@/constants/tracker-icons';

const ICONS_BY_NAME = new Map<string, IconDefinition>(
  TRACKER_ICONS.map((icon) => [icon.name, icon]),
);

export function findTrackerIcon(name: string): IconDefinition | undefined {
  return ICONS_BY_NAME.get(name);
}

/** Returns `name` if the catalog has it, else the default icon. An import can store any name. */
export function resolveIconName(name: string): TrackerIconName {
  return findTrackerIcon(name)?.name ?? DEFAULT_TRACKER_ICON;
}
