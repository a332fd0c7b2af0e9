import type { WidgetData } from '@/lib/widgets/snapshot';

export interface Widgets {
  /** Stores `data` where widgets read it while the app is closed, and redraws them. */
  update(data: WidgetData): Promise<void>;
}
