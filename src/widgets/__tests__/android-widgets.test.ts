import {
  MEDIUM_WIDGET,
  SMALL_WIDGET,
  startAndroidWidgetHost,
} from '../../../test/support/android-widget-host';
import { parseTime } from '../../../test/support/time';
import { buildWidgetTracker, LONG_NAME } from '../../../test/support/widget-data';
import { readChosenTrackerId, writeChosenTrackerId } from '../android/storage';

const FERNS = buildWidgetTracker('Water ferns', 5);
const SHEETS = buildWidgetTracker('Change sheets', 17);
const NO_TRACKER_TEXTS = ['No tracker yet', 'Open Awhile to add one'];

let host;

beforeEach(async () => {
  host = await startAndroidWidgetHost();
});

function getClickableProps(widgetInfo) {
  return host
    .getNodes(widgetInfo)
    .map(({ props }) => props)
    .filter((props) => props.clickAction);
}

test.each([
  ['five days', [FERNS], ['5', 'days since', 'Water ferns'], ['5 days', 'Water ferns']],
  ['today', [buildWidgetTracker('Oil', 0)], ['Today', 'Oil'], ['Today', 'Oil']],
  ['never logged', [buildWidgetTracker('Oil', null)], ['Never', 'logged', 'Oil'], ['Never', 'Oil']],
  ['no tracker', [], NO_TRACKER_TEXTS, NO_TRACKER_TEXTS],
])('both widgets show %s', async (_state, snapshot, smallTexts, mediumTexts) => {
  await host.updateWidgets(snapshot);

  expect(host.getTexts(SMALL_WIDGET)).toEqual(smallTexts);
  expect(host.getTexts(MEDIUM_WIDGET)).toEqual(mediumTexts);
});

test.each([
  [SMALL_WIDGET, 2],
  [MEDIUM_WIDGET, 1],
])('a long name is truncated in %o', async (widgetInfo, maxLines) => {
  await host.updateWidgets([buildWidgetTracker(LONG_NAME, 5)]);

  const nameNode = host.getNodes(widgetInfo).find(({ props }) => props.text === LONG_NAME);

  expect(nameNode.props).toMatchObject({ maxLines, truncate: 'END' });
});

test('a widget added before the first launch asks to open the app', async () => {
  await host.runTask('WIDGET_ADDED', MEDIUM_WIDGET);

  expect(host.getTexts(MEDIUM_WIDGET)).toEqual(NO_TRACKER_TEXTS);
  expect(getClickableProps(MEDIUM_WIDGET)).toMatchObject([{ clickAction: 'OPEN_APP' }]);
});

test.each([
  [SMALL_WIDGET, '3'],
  [MEDIUM_WIDGET, '3 days'],
])('three midnights after the last snapshot, %o shows %p', async (widgetInfo, expectedText) => {
  await host.updateWidgets([buildWidgetTracker('Oil', 0)]);
  jest.setSystemTime(parseTime('2027-01-14T00:01'));

  await host.runTask('WIDGET_UPDATE', widgetInfo);

  expect(host.getTexts(widgetInfo)[0]).toBe(expectedText);
});

test('a small widget shows its chosen tracker', async () => {
  await writeChosenTrackerId(SMALL_WIDGET.widgetId, 'change-sheets');

  await host.updateWidgets([FERNS, SHEETS]);

  expect(host.getTexts(SMALL_WIDGET)).toContain('Change sheets');
});

test('a small widget whose chosen tracker was deleted says so', async () => {
  await writeChosenTrackerId(SMALL_WIDGET.widgetId, 'change-sheets');

  await host.updateWidgets([FERNS]);

  expect(host.getTexts(SMALL_WIDGET)[0]).toBe('Tracker removed');
});

test('a slot whose chosen tracker was deleted shows the next tracker', async () => {
  await host.updateWidgets([FERNS], ['change-sheets', null, null, null]);

  expect(host.getTexts(MEDIUM_WIDGET)).toEqual(['5 days', 'Water ferns']);
});

test('removing a widget removes its choice', async () => {
  await writeChosenTrackerId(SMALL_WIDGET.widgetId, 'change-sheets');

  await host.runTask('WIDGET_DELETED', SMALL_WIDGET);

  expect(await readChosenTrackerId(SMALL_WIDGET.widgetId)).toBeNull();
});

test('a small widget links to its tracker and labels it', async () => {
  await host.updateWidgets([FERNS]);

  expect(getClickableProps(SMALL_WIDGET)).toMatchObject([
    {
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'awhile://tracker/water-ferns' },
      accessibilityLabel: 'Water ferns, 5 days since',
    },
  ]);
});

test.each([3, 4, 5])('the medium widget links up to four of %i trackers', async (trackerCount) => {
  const ids = [...'abcde'].slice(0, trackerCount);

  await host.updateWidgets(ids.map((id) => buildWidgetTracker(id, 1)));

  expect(getClickableProps(MEDIUM_WIDGET).map((props) => props.clickActionData.uri)).toEqual(
    ids.slice(0, 4).map((id) => `awhile://tracker/${id}`),
  );
});

test.each([
  ['light', '#FFFFFF'],
  ['dark', '#13223C'],
])('the %s background is %s', async (colorScheme, color) => {
  await host.updateWidgets([FERNS]);

  expect(host.getNodes(SMALL_WIDGET, colorScheme)[0].props.backgroundGradient.to).toBe(color);
});

test.each([
  [180, 1],
  [110, 0],
])('a small widget %i dp high has %i icon', async (height, iconCount) => {
  await host.updateWidgets([FERNS]);

  await host.runTask('WIDGET_RESIZED', { ...SMALL_WIDGET, height });

  expect(host.getNodes(SMALL_WIDGET).filter(({ props }) => props.fontFamily)).toHaveLength(
    iconCount,
  );
});
