import { screen } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import {
  enterText,
  holdToLog,
  launchApp,
  openDetail,
  pickDateTime,
  pressButton,
  pressElement,
  selectOption,
} from '../support/launch-app';
import { getButton } from '../support/queries';

async function openFerns(daysAgo) {
  const services = await launchApp({ trackers: [buildDatasetTracker('Ferns', { daysAgo })] });
  await openDetail('ferns');
  return services;
}

describe('figures', () => {
  test.each([
    [[], /^Log 3 times to see an estimate/],
    [[4], /^Log twice more to see an estimate/],
    [[9, 4], /^Log once more to see an estimate/],
  ])('entries %j days ago say what unlocks the estimate', async (daysAgo, expectedText) => {
    await openFerns(daysAgo);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('one entry shows no statistics', async () => {
    await openFerns([4]);

    expect(screen.queryByTestId('statistic-average')).toBeNull();
  });

  test('the four statistics have at most one decimal', async () => {
    await openFerns([22, 17, 10, 0]);

    expect(screen.getAllByTestId(/^statistic-/).map((tile) => tile.props['aria-label'])).toEqual([
      'Average, 7.3 days',
      'Median, 7 days',
      'Shortest, 5 days',
      'Longest, 10 days',
    ]);
  });

  test('a touch on a bar shows its dates', async () => {
    await openFerns([10, 7, 0]);

    await pressElement(screen.getAllByTestId('interval-bar')[0]);

    expect(screen.getByText('3 days, Jan 1 – Jan 4')).toBeOnTheScreen();
  });

  test('the chart has a text alternative', async () => {
    await openFerns([10, 7, 0]);

    expect(
      screen.getByRole('img', { name: 'Days between entries, oldest first: 3, 7. Median 5 days.' }),
    ).toBeOnTheScreen();
  });

  test('follow a log and its undo', async () => {
    await openFerns([30, 20]);

    await holdToLog('log-button');
    expect(screen.getByTestId('statistic-longest')).toHaveAccessibleName('Longest, 20 days');
    await pressButton('Undo');

    expect(screen.getByTestId('statistic-longest')).toHaveAccessibleName('Longest, 10 days');
  });

  test('follow an edit that makes an old entry the latest', async () => {
    await openFerns([30, 20, 10]);

    await pressButton(/^Saturday, Dec 12/);
    await selectOption('Yesterday');
    await pressButton('Save');

    expect(screen.getByTestId('days-since')).toHaveAccessibleName('1 day since');
    expect(screen.getByTestId('statistic-median')).toHaveAccessibleName('Median, 9.5 days');
  });

  test('follow a deletion', async () => {
    await openFerns([30, 20, 10]);

    await pressButton(/^Friday, Jan 1/);
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByTestId('days-since')).toHaveAccessibleName('20 days since');
    expect(screen.queryByTestId('estimated-next-date')).toBeNull();
  });
});

test('a history of 5,000 entries mounts only the rows near the viewport', async () => {
  await openFerns(Array.from({ length: 5000 }, (_, index) => index));

  expect(screen.getAllByTestId('entry-row').length).toBeLessThan(30);
});

describe('the entry form', () => {
  async function openNewEntry() {
    const services = await openFerns([]);
    await pressButton('Add past entry');
    await enterText('Note', 'Dry soil');
    return services;
  }

  test.each([
    ['2027-01-12T12:00', /isn't in the future/],
    ['1969-12-31T12:00', /1970 or later/],
  ])('refuses the date %s and keeps the draft', async (date, expectedMessage) => {
    await openNewEntry();

    await pressButton(/^Date,/);
    await pickDateTime('date', date);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dry soil');
  });

  test('refuses a time later today', async () => {
    await openNewEntry();
    await selectOption('Today');

    await pressButton(/^Time,/);
    await pickDateTime('time', '2027-01-11T18:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn't in the future/);
  });

  test('"Today" clamps a later time of day to now', async () => {
    await openNewEntry();
    await pressButton(/^Time,/);
    await pickDateTime('time', '2027-01-10T18:00');

    await selectOption('Today');

    expect(getButton(/^Time,/)).toHaveTextContent(/9:41/);
  });

  test('counts the characters of the note', async () => {
    await openNewEntry();

    expect(screen.getByText('8/500')).toBeOnTheScreen();
  });

  test('asks before it discards a note', async () => {
    await openNewEntry();

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('shows a failed save and keeps the note', async () => {
    const { storage } = await openNewEntry();
    storage.failWriteAfter(0);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dry soil');
  });
});
