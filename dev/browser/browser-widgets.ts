import type { WidgetSnapshot } from '@/lib/widgets/snapshot';
import type { Widgets } from '@/services/widgets';

import { FakeWidgets } from '../fakes/fake-widgets';

export function createBrowserWidgets(): {
  widgets: Widgets;
  controls: { getWidgetSnapshot(): WidgetSnapshot };
} {
  const widgets = new FakeWidgets();
  return { widgets, controls: { getWidgetSnapshot: () => widgets.data?.snapshot ?? [] } };
}
