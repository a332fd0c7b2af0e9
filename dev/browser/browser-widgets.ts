import type { Widgets } from '@/services/widgets';

export function createBrowserWidgets(): { widgets: Widgets; controls: object } {
  return { widgets: {}, controls: {} };
}
