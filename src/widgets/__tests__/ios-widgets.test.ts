import { createWidget } from 'expo-widgets';

import { createDeviceWidgets } from '@/services/device/widgets.ts';

import { loadIosWidgetRuntime } from '../../../test/support/ios-widget-runtime';
import { NOW, parseTime } from '../../../test/support/time';
import {
  buildWidgetData,
  buildWidgetTracker,
  flattenNodes,
  LONG_NAME,
} from '../../../test/support/widget-data';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('@expo/ui/swift-ui', () => ({}));

const SINGLE_FAMILIES = [
  'systemSmall',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];
const FAMILIES = [...SINGLE_FAMILIES, 'systemMedium'];
const FERNS = buildWidgetTracker('Water ferns', 5);
const SHEETS = buildWidgetTracker('Change sheets', 17);

const storedWidgets = new Map();
let evaluateLayout;

beforeAll(() => {
  jest.dontMock('@expo/ui/swift-ui').dontMock('@expo/ui/swift-ui/modifiers');
  evaluateLayout = loadIosWidgetRuntime();
});

beforeEach(() => {
  jest.useFakeTimers({ now: parseTime(NOW) });
  createWidget.mockImplementation((name, layout) => ({
    updateTimeline: (timeline) => storedWidgets.set(name, { layout, timeline }),
  }));
});

function updateWidgets(snapshot, assignments) {
  return createDeviceWidgets().update(buildWidgetData(snapshot, assignments));
}

/** Renders the timeline entry that WidgetKit shows at `time`. */
function renderWidget(widgetFamily, { time = NOW, slot = 'slot1', props, ...environment } = {}) {
  const isMedium = widgetFamily === 'systemMedium';
  const { layout, timeline } = storedWidgets.get(isMedium ? 'TrackerListWidget' : 'TrackerWidget');
  const entry = timeline.findLast(({ date }) => date <= parseTime(time));
  const nodes = flattenNodes(
    evaluateLayout(layout, props ?? entry.props, {
      widgetFamily,
      timestamp: entry.date.getTime(),
      colorScheme: 'light',
      widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
      configuration: isMedium ? undefined : { slot },
      ...environment,
    }),
  );
  const modifiers = nodes.flatMap((node) => node.props.modifiers ?? []);
  return {
    nodes,
    texts: nodes.flatMap((node) => node.props.text ?? node.props.title ?? []),
    getModifiers: (type) => modifiers.filter((modifier) => modifier.$type === type),
  };
}

describe.each([
  [
    'five days',
    [FERNS],
    {
      systemSmall: ['5', 'days since', 'Water ferns'],
      systemMedium: ['5 days', 'Water ferns'],
      accessoryCircular: ['5d'],
      accessoryRectangular: ['Water ferns', '5 days since'],
      accessoryInline: ['5 days · Water ferns'],
    },
  ],
  [
    'today',
    [buildWidgetTracker('Oil', 0)],
    {
      systemSmall: ['Today', 'Oil'],
      systemMedium: ['Today', 'Oil'],
      accessoryCircular: ['Today'],
      accessoryRectangular: ['Oil', 'Today'],
      accessoryInline: ['Today · Oil'],
    },
  ],
  [
    'never logged',
    [buildWidgetTracker('Oil', null)],
    {
      systemSmall: ['Never', 'logged', 'Oil'],
      systemMedium: ['Never', 'Oil'],
      accessoryCircular: ['Never'],
      accessoryRectangular: ['Oil', 'Never logged'],
      accessoryInline: ['Never · Oil'],
    },
  ],
  [
    'no tracker',
    [],
    {
      systemSmall: ['No tracker yet', 'Open Awhile to add one'],
      systemMedium: ['No tracker yet', 'Open Awhile to add one'],
      accessoryCircular: [],
      accessoryRectangular: ['No tracker yet', 'Open Awhile to add one'],
      accessoryInline: ['No tracker yet'],
    },
  ],
])('%s', (_state, snapshot, expectedTexts) => {
  test.each(FAMILIES)('%s shows its text', async (family) => {
    await updateWidgets(snapshot);

    expect(renderWidget(family).texts).toEqual(expectedTexts[family]);
  });

  test.each(FAMILIES)('%s has the container background that iOS 17 requires', async (family) => {
    await updateWidgets(snapshot);

    expect(renderWidget(family).getModifiers('containerBackground')).toHaveLength(1);
  });
});

test.each([
  ['systemSmall', 2],
  ['systemMedium', 1],
  ['accessoryRectangular', 1],
])('%s limits a long name to %i lines', async (family, limit) => {
  await updateWidgets([buildWidgetTracker(LONG_NAME, 5)]);

  const nameNode = renderWidget(family).nodes.find((node) => node.props.text === LONG_NAME);

  expect(nameNode.props.modifiers).toContainEqual(
    expect.objectContaining({ $type: 'lineLimit', limit }),
  );
});

test('a widget shows the tracker of its slot', async () => {
  await updateWidgets([FERNS, SHEETS]);

  expect(renderWidget('systemSmall', { slot: 'slot2' }).texts).toContain('Change sheets');
});

test('a slot that no tracker is left for says so', async () => {
  await updateWidgets([FERNS]);

  expect(renderWidget('systemSmall', { slot: 'slot4' }).texts).toContain('Empty slot');
});

test('a slot whose chosen tracker was deleted shows the next tracker', async () => {
  await updateWidgets([SHEETS], ['water-ferns', null, null, null]);

  expect(renderWidget('systemSmall').texts).toContain('Change sheets');
});

test.each([
  ['2027-01-13T23:59', '2 days'],
  ['2027-01-14T00:01', '3 days'],
  ['2027-03-11T12:00', '59 days'],
  ['2027-09-01T12:00', 'Jan 11'],
])('with the app closed since a log on Jan 11, %s shows %p', async (time, expectedText) => {
  await updateWidgets([buildWidgetTracker('Oil', 0)]);

  expect(renderWidget('systemMedium', { time }).texts).toEqual([expectedText, 'Oil']);
});

test.each(SINGLE_FAMILIES)('%s links to its tracker and labels it', async (family) => {
  await updateWidgets([FERNS]);

  const { getModifiers } = renderWidget(family);

  expect(getModifiers('widgetURL')).toMatchObject([{ url: 'awhile://tracker/water-ferns' }]);
  expect(getModifiers('accessibilityLabel')).toMatchObject([
    { label: 'Water ferns, 5 days since' },
  ]);
});

test.each([3, 4, 5])('the medium widget links up to four of %i trackers', async (trackerCount) => {
  const ids = [...'abcde'].slice(0, trackerCount);
  await updateWidgets(ids.map((id) => buildWidgetTracker(id, 1)));

  const urls = renderWidget('systemMedium').nodes.flatMap((node) => node.props.destination ?? []);

  expect(urls).toEqual(ids.slice(0, 4).map((id) => `awhile://tracker/${id}`));
});

test.each([
  ['light', '#FFFFFF'],
  ['dark', '#13223C'],
])('the %s background is %s', async (colorScheme, color) => {
  await updateWidgets([FERNS]);

  const [{ style }] = renderWidget('systemSmall', { colorScheme }).getModifiers(
    'containerBackground',
  );

  expect(style.colors.at(-1)).toBe(color);
});

test('the medium widget adds its own margins on iOS 16', async () => {
  await updateWidgets([FERNS]);

  const { getModifiers } = renderWidget('systemMedium', { widgetContentMargins: undefined });

  expect(getModifiers('padding')).toMatchObject([{ all: 16 }]);
});

test('a placeholder renders without props', async () => {
  await updateWidgets([]);

  expect(renderWidget('systemSmall', { props: {} }).texts).toEqual(['Awhile']);
});

test('an icon outside the catalog takes the default symbol', async () => {
  await updateWidgets([{ ...FERNS, icon: 'unknown' }]);

  const symbols = renderWidget('systemSmall').nodes.flatMap((node) => node.props.systemName ?? []);

  expect(symbols).toEqual(['calendar']);
});
