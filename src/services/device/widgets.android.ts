import { requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/widgets/android/render-widget';
import { writeWidgetData } from '@/widgets/android/storage';
import { WIDGET_NAMES } from '@/widgets/names';

import type { Widgets } from '../widgets';

export function createDeviceWidgets(): Widgets {
  return {
    async update(data) {
      await writeWidgetData(data);
      for (const widgetName of Object.values(WIDGET_NAMES)) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderAndroidWidget(widgetInfo, data),
        });
      }
    },
  };
}
