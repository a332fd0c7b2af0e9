import { screen } from '@testing-library/react-native';

import { buildDatasetTracker, buildNumberedTrackers } from '../support/builders';
import {
  enterText,
  fireAccessibilityAction,
  launchApp,
  openDetail,
  pickDateTime,
  pressButton,
  restartApp,
  selectOption,
} from '../support/launch-app';
import { getCard, getCardNames } from '../support/queries';
import { getTimeDaysAgo } from '../support/time';

const FERNS = buildDatasetTracker('Ferns', { category: 'plants', daysAgo: [9, 7, 5] });
const OVEN = buildDatasetTracker('Oven', {
  category: 'cleaning',
  entries: [{ occurredAt: getTimeDaysAgo(40), note: 'Crème brûlée spill' }],
});
const BIKE = buildDatasetTracker('Bike');
const launchWithTrackers = (options) => launchApp({ trackers: [BIKE, FERNS, OVEN], ...options });

describe('sorting', () => {
  test.each([
    ['Most overdue', ['Ferns', 'Oven', 'Bike']],
    ['Days since', ['Oven', 'Ferns', 'Bike']],
    ['Name', ['Bike', 'Ferns', 'Oven']],
    ['Manual', ['Oven', 'Bike', 'Ferns']],
  ])('"%s" gives %j, after a restart too', async (label, expectedNames) => {
    const services = await launchWithTrackers({ trackers: [OVEN, BIKE, FERNS] });

    await pressButton(/^Sort by/);
    await selectOption(label);
    await restartApp(services);

    expect(getCardNames()).toEqual(expectedNames);
  });

  test('a screen reader moves a card in manual order', async () => {
    const services = await launchWithTrackers({ settings: { sortMode: 'manual' } });

    await fireAccessibilityAction(getCard('Oven'), 'moveUp');
    await restartApp(services);

    expect(getCardNames()).toEqual(['Bike', 'Oven', 'Ferns']);
  });

  test('a long manual list is reordered on its own screen', async () => {
    const trackers = buildNumberedTrackers(21);
    await launchApp({ trackers, settings: { sortMode: 'manual' } });

    await pressButton('Reorder trackers');
    await fireAccessibilityAction(screen.getByLabelText('Chore 0'), 'moveDown');
    await pressButton('Back');

    expect(getCardNames().slice(0, 2)).toEqual(['Chore 1', 'Chore 0']);
  });
});

describe('filters', () => {
  test('pills exist only for the categories in use', async () => {
    await launchWithTrackers();

    expect(screen.getAllByRole('radio').map((pill) => pill.props.accessibilityLabel)).toEqual([
      'All',
      'Cleaning',
      'Plants',
      'Other',
    ]);
  });

  test('a pill shows its category alone', async () => {
    await launchWithTrackers();

    await selectOption('Plants');

    expect(getCardNames()).toEqual(['Ferns']);
  });

  test.each([
    ['FÉRN', ['Ferns']],
    ['creme brulee', ['Oven']],
  ])('a search for "%s" finds %j', async (query, expectedNames) => {
    await launchWithTrackers();

    await pressButton('Search');
    await enterText('Search names and notes', query);

    expect(getCardNames()).toEqual(expectedNames);
  });

  test('a search without a match offers to show all', async () => {
    await launchWithTrackers();
    await pressButton('Search');
    await enterText('Search names and notes', 'piano');

    await pressButton('Show all');

    expect(getCardNames()).toHaveLength(3);
  });
});

describe('the archive', () => {
  test('receives a tracker archived from its form', async () => {
    await launchWithTrackers();
    await openDetail('oven');
    await pressButton('Edit tracker');

    await pressButton('Archive tracker');
    await pressButton('Archive');
    const activeNames = getCardNames();
    await pressButton('Archived');

    expect([activeNames, getCardNames()]).toEqual([['Ferns', 'Bike'], ['Oven']]);
  });

  test('unarchives a tracker', async () => {
    await launchApp({ trackers: [{ ...OVEN, archived: true }] });
    await pressButton('Open the archive');

    await pressButton('Unarchive Oven');
    await pressButton('Back to your trackers');

    expect(getCardNames()).toEqual(['Oven']);
  });

  test('keeps a history viewable but not loggable', async () => {
    await launchApp({ trackers: [{ ...FERNS, archived: true }] });
    await pressButton('Archived');

    await openDetail('ferns');

    expect(screen.getAllByTestId('entry-row')).toHaveLength(3);
    expect(screen.queryByTestId('hold-to-log')).toBeNull();
  });
});

describe('snooze', () => {
  test('from Detail shows on the card', async () => {
    await launchWithTrackers();
    await openDetail('ferns');

    await pressButton('Snooze');
    await pressButton(/^3 days/);
    await pressButton('Back');

    expect(getCard('Ferns')).toHaveAccessibleName(/Snoozed until Jan 14/);
  });

  test('until a chosen date', async () => {
    await launchWithTrackers();

    await pressButton('Snooze all');
    await pressButton('Until a date');
    await pickDateTime('date', '2027-03-01T12:00');
    await pressButton('Snooze until Mar 1');

    expect(screen.getAllByRole('button', { name: /Snoozed until Mar 1$/ })).toHaveLength(3);
  });

  test('of all trackers keeps a longer snooze', async () => {
    await launchApp({ trackers: [{ ...FERNS, snoozedUntil: '2027-03-01' }] });

    await pressButton('Snooze all');
    await pressButton(/^A week/);

    expect(getCard('Ferns')).toHaveAccessibleName(/Snoozed until Mar 1/);
  });

  test('ends with "End snooze"', async () => {
    await launchApp({ trackers: [{ ...FERNS, snoozedUntil: '2027-03-01' }] });
    await openDetail('ferns');

    await pressButton('End snooze');
    await pressButton('Back');

    expect(getCard('Ferns')).toHaveAccessibleName(/3 days past estimate/);
  });
});
