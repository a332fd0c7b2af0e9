import { resolveSlots } from '@/lib/widgets/slots';
import { createWidgetTracker, type WidgetData } from '@/lib/widgets/snapshot';

import { selectHistory, selectSortedTrackers } from '../selectors';
import type { AppState } from '../state';

export function selectWidgetData(state: AppState): WidgetData {
  const snapshot = selectSortedTrackers(state).map((tracker) =>
    createWidgetTracker(tracker, selectHistory(state, tracker.id), state.today),
  );
  const { widgetSlots, themeId } = state.settings;
  return { snapshot, slots: resolveSlots(snapshot, widgetSlots), themeId };
}
