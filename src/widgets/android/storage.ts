import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from '@/lib/model';
import type { WidgetData } from '@/lib/widgets/snapshot';

/** These keys are outside the `awhile:` namespace, which the repository validates at load. */
const DATA_KEY = 'widgets:v1:data';

function getChoiceKey(widgetId: number): string {
  return `widgets:v1:choice:${widgetId}`;
}

const EMPTY_DATA: WidgetData = { snapshot: [], slots: [], themeId: DEFAULT_SETTINGS.themeId };

export function writeWidgetData(data: WidgetData): Promise<void> {
  return AsyncStorage.setItem(DATA_KEY, JSON.stringify(data));
}

/** Returns data without trackers if the app has not written any yet. */
export async function readWidgetData(): Promise<WidgetData> {
  const json = await AsyncStorage.getItem(DATA_KEY);
  return json === null ? EMPTY_DATA : JSON.parse(json);
}

/** Returns the id of the tracker chosen for a small widget, or `null` if it is automatic. */
export function readChosenTrackerId(widgetId: number): Promise<string | null> {
  return AsyncStorage.getItem(getChoiceKey(widgetId));
}

export function writeChosenTrackerId(widgetId: number, trackerId: string | null): Promise<void> {
  const key = getChoiceKey(widgetId);
  return trackerId === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, trackerId);
}
