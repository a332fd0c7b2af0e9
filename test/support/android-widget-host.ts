import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createDeviceWidgets } from '@/services/device/widgets.android';
import { registerAndroidWidgets } from '@/widgets/android/register-widgets';

import { NOW, parseTime } from './time';
import { buildWidgetData, flattenNodes } from './widget-data';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget: {} }));

export const SMALL_WIDGET = { widgetName: 'TrackerWidget', widgetId: 1, width: 160, height: 180 };
export const MEDIUM_WIDGET = {
  widgetName: 'TrackerListWidget',
  widgetId: 2,
  width: 340,
  height: 180,
};

/** Mocks the library's native module, with one small and one medium widget placed. */
export async function startAndroidWidgetHost() {
  jest.useFakeTimers({ now: parseTime(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
  await AsyncStorage.clear();
  const drawnTrees = new Map();
  const finishWidgetConfiguration = jest.fn();
  Object.assign(AndroidWidget, {
    finishWidgetConfiguration,
    drawWidgetById: (trees, _widgetName, widgetId) => drawnTrees.set(widgetId, trees),
    getWidgetInfo: async (name) =>
      [SMALL_WIDGET, MEDIUM_WIDGET].filter(({ widgetName }) => widgetName === name),
  });
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  registerAndroidWidgets();

  const getNodes = ({ widgetId }, colorScheme = 'light') =>
    flattenNodes(drawnTrees.get(widgetId)[colorScheme]);

  return {
    storage: AsyncStorage,
    finishWidgetConfiguration,
    ConfigurationRoot: registerComponent.mock.lastCall[1](),
    runTask: (widgetAction, widgetInfo) =>
      registerTask.mock.lastCall[1]()({ widgetAction, ...widgetInfo }),
    async updateWidgets(snapshot, assignments) {
      await createDeviceWidgets().update(buildWidgetData(snapshot, assignments));
      await jest.advanceTimersByTimeAsync(0);
    },
    getNodes,
    /** Leaves out icon glyphs. */
    getTexts: (widgetInfo) =>
      getNodes(widgetInfo).flatMap(({ props }) => (props.fontFamily ? [] : (props.text ?? []))),
  };
}
