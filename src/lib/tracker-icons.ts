import {
  DEFAULT_TRACKER_ICON,
  TRACKER_ICONS,
  type TrackerIcon,
  type TrackerIconName,
} from '@/constants/tracker-icons';

const ICONS_BY_NAME = new Map<string, TrackerIcon>(TRACKER_ICONS.map((icon) => [icon.name, icon]));

export function findTrackerIcon(name: string): TrackerIcon | undefined {
  return ICONS_BY_NAME.get(name);
}

/** Returns `name` if the catalog has it, else the default icon. An import can store any name. */
export function resolveIconName(name: string): TrackerIconName {
  return findTrackerIcon(name)?.name ?? DEFAULT_TRACKER_ICON;
}
