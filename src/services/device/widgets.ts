import { createWidget } from 'expo-widgets';

import { createDateFormats } from '@/lib/date-formats';
import { renderIosWidget } from '@/widgets/ios/layout';
import { createTimeline } from '@/widgets/ios/timeline';
import { WIDGET_NAMES } from '@/widgets/names';

import type { Widgets } from '../widgets';
import { getDeviceLocaleSettings } from './locale';

/** The iOS implementation. Metro resolves `widgets.android.ts` on Android. */
export function createDeviceWidgets(): Widgets {
  let writtenJson: string | null = null;
  return {
    async update({ slots, themeId }) {
      // `daysSince` is part of this comparison, so each new day extends the timeline.
      const json = JSON.stringify({ slots, themeId });
      if (json === writtenJson) return;
      writtenJson = null;
      const formats = createDateFormats(getDeviceLocaleSettings());
      const timeline = createTimeline({ slots, themeId }, Date.now(), formats);
      for (const name of Object.values(WIDGET_NAMES)) {
        // Creating a widget stores its layout, so the layout and its props always match.
        createWidget(name, renderIosWidget).updateTimeline(timeline);
      }
      writtenJson = json;
    },
  };
}
