import { createWidget } from 'expo-widgets';

import { TRACKER_ICONS } from '@/constants/tracker-icons';
import { createDeviceWidgets } from '@/services/device/widgets.ts';

import { NOW, parseTime, setTimeZone } from '../../../test/support/time';
import { buildWidgetData, buildWidgetTracker, LONG_NAME } from '../../../test/support/widget-data';
import { TRACKER_SYMBOLS } from '../ios/symbols';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('@expo/ui/swift-ui', () => ({}));

const FOUR_TRACKERS = [...'abcd'].map((name) => buildWidgetTracker(name, 5));

let updateTimeline;
let widgets;

beforeEach(() => {
  jest.useFakeTimers({ now: parseTime(NOW) });
  updateTimeline = jest.fn();
  createWidget.mockReturnValue({ updateTimeline });
  widgets = createDeviceWidgets();
});

test('entries start at local midnight across a daylight saving transition', async () => {
  setTimeZone('America/Los_Angeles');
  jest.setSystemTime(parseTime('2027-03-01T10:00'));

  await widgets.update(buildWidgetData(FOUR_TRACKERS));

  const [timeline] = updateTimeline.mock.lastCall;
  expect(timeline.map(({ date }) => date.getHours())).toEqual([10, ...Array(60).fill(0)]);
});

test('an entry stays under 2 kB with 1,000 trackers that have the longest name', async () => {
  const snapshot = Array.from({ length: 1000 }, (_, index) => ({
    ...buildWidgetTracker(LONG_NAME, 100),
    trackerId: String(index).padStart(36, '0'),
  }));

  await widgets.update(buildWidgetData(snapshot));

  const [timeline] = updateTimeline.mock.lastCall;
  expect(Math.max(...timeline.map(({ props }) => props.contentJson.length))).toBeLessThan(2048);
});

test('a change outside the slots writes nothing', async () => {
  await widgets.update(buildWidgetData(FOUR_TRACKERS));
  updateTimeline.mockClear();

  await widgets.update(buildWidgetData([...FOUR_TRACKERS, buildWidgetTracker('e', 1)]));

  expect(updateTimeline).not.toHaveBeenCalled();
});

test('a failed write rejects, and the next update writes both widgets', async () => {
  updateTimeline.mockImplementationOnce(() => {
    throw new Error('No app group');
  });
  await expect(widgets.update(buildWidgetData(FOUR_TRACKERS))).rejects.toThrow('No app group');
  updateTimeline.mockClear();

  await widgets.update(buildWidgetData(FOUR_TRACKERS));

  expect(updateTimeline).toHaveBeenCalledTimes(2);
});

test('every tracker icon has a symbol', () => {
  expect(TRACKER_ICONS.filter(({ name }) => !TRACKER_SYMBOLS[name])).toEqual([]);
});
