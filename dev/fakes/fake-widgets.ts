import type { WidgetData } from '@/lib/widgets/snapshot';
import type { Widgets } from '@/services/widgets';

export class FakeWidgets implements Widgets {
  /** The argument of the last successful `update`. */
  data: WidgetData | null = null;
  updateCount = 0;
  shouldFail = false;

  async update(data: WidgetData): Promise<void> {
    if (this.shouldFail) throw new Error('FakeWidgets.shouldFail is true');
    this.data = data;
    this.updateCount += 1;
  }
}
