import { createWidget } from 'expo-widgets';

import { createDateFormats } from '@/lib/date-formats';
import { renderIosWidget } from '@/widgets/ios/layout';
import { createTimeline } from '@/widgets/ios/timeline';
import { WIDGET_NAMES } from '@/widgets/names';

import type { Widgets } from '../widgets';
import { getDeviceLocaleSettings } from './locale';

/** The iOS implementation. Metro resolves `widgets.android.ts` on Android. */
export function createDeviceWidgets(): Widgets {
  return {
    async update(data) {
      const formats = createDateFormats(getDeviceLocaleSettings());
      const timeline = createTimeline(data, Date.now(), formats);
      for (const name of Object.values(WIDGET_NAMES)) {
        // Creating a widget stores its layout, so the layout and its props always match.
        createWidget(name, renderIosWidget).updateTimeline(timeline);
      }
    },
  };
}
