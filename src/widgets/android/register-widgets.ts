import { createElement } from 'react';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { ConfigurationScreen } from './configuration-screen';
import { renderAndroidWidget } from './render-widget';
import { readWidgetData, writeChosenTrackerId } from './storage';

/** Runs without the app's UI or store when a widget is added, resized, due or removed. */
async function handleWidgetTask({
  widgetAction,
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') await writeChosenTrackerId(widgetInfo.widgetId, null);
  else renderWidget(await renderAndroidWidget(widgetInfo, await readWidgetData()));
}

/** Call it from the entry file: Android starts the task and the screen without the app's root. */
export function registerAndroidWidgets(): void {
  registerWidgetTaskHandler(handleWidgetTask);
  // The wrapper keeps the screen's modules from being evaluated at launch.
  registerWidgetConfigurationScreen((props) => createElement(ConfigurationScreen, props));
}
