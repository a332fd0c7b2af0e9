import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildDatasetTracker } from '../support/builders';
import {
  advanceTime,
  enterText,
  openSettings,
  pressButton,
  selectOption,
} from '../support/launch-app';
import { getButton, getOption } from '../support/queries';

const TRACKERS = [
  buildDatasetTracker('Change sheets', { daysAgo: [17] }),
  buildDatasetTracker('Water ferns', { daysAgo: [5] }),
];

async function openWidgetSettings(options = { trackers: TRACKERS }) {
  const services = await openSettings(options);
  await pressButton('Widgets');
  return services;
}

test("the previews show the user's trackers", async () => {
  await openWidgetSettings();

  expect(screen.getByLabelText('Small widget: Change sheets, 17 days since')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Medium widget: Change sheets, 17 days since; Water ferns, 5 days since'),
  ).toBeOnTheScreen();
});

test('Lock Screen widgets are previewed and explained on iOS only', async () => {
  await openWidgetSettings();

  expect(screen.queryAllByText('Lock Screen')).toHaveLength(Platform.OS === 'ios' ? 2 : 0);
});

test('assigning a slot updates its row and the widgets', async () => {
  const { widgets } = await openWidgetSettings();

  await pressButton('Slot 1, Change sheets, Automatic');
  await selectOption(/^Water ferns/);
  await advanceTime(1000);

  expect(getButton('Slot 1, Water ferns, Chosen')).toBeOnTheScreen();
  expect(widgets.data.slots.map((tracker) => tracker?.name)).toEqual([
    'Water ferns',
    'Change sheets',
    undefined,
    undefined,
  ]);
});

test('Automatic clears an assignment', async () => {
  await openWidgetSettings({
    trackers: TRACKERS,
    settings: { widgetSlots: ['water-ferns', null, null, null] },
  });

  await pressButton(/^Slot 1/);
  await selectOption(/^Automatic/);

  expect(getButton('Slot 1, Change sheets, Automatic')).toBeOnTheScreen();
});

test('a slot whose tracker was deleted is automatic', async () => {
  await openWidgetSettings({
    trackers: TRACKERS,
    settings: { widgetSlots: ['deleted', null, null, null] },
  });

  await pressButton('Slot 1, Change sheets, Automatic');

  expect(getOption(/^Automatic/)).toBeChecked();
});

test('an archived tracker cannot be assigned', async () => {
  await openWidgetSettings({
    trackers: [...TRACKERS, buildDatasetTracker('Wax skis', { archived: true })],
  });

  await pressButton(/^Slot 3/);

  expect(screen.queryByRole('radio', { name: /^Wax skis/ })).toBeNull();
});

test('a search finds a tracker past the listed ones', async () => {
  const trackers = Array.from({ length: 45 }, (_, index) =>
    buildDatasetTracker(`Plant ${index + 1}`),
  );
  await openWidgetSettings({ trackers, isPremium: true });
  await pressButton(/^Slot 1/);
  expect(screen.getByText('Search to find 5 more trackers.')).toBeOnTheScreen();

  await enterText('Search trackers', 'plant 45');

  expect(getOption(/^Plant 45/)).toBeOnTheScreen();
});

test('without trackers, the screen leads to the templates', async () => {
  await openWidgetSettings({});

  await pressButton('Add a tracker');

  expect(getOption('Plants')).toBeOnTheScreen();
});
