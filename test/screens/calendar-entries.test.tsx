import { screen } from '@testing-library/react-native';

import { buildDatasetTracker, buildNumberedTrackers, buildWeeklyFerns } from '../support/builders';
import {
  enterText,
  holdToLog,
  launchApp,
  openTab,
  pickDateTime,
  pressButton,
} from '../support/launch-app';
import { getButton, getRowLabels } from '../support/queries';

async function openDay(trackers, dayName) {
  await launchApp({ trackers });
  await openTab('Calendar');
  await pressButton(dayName);
}

describe('adding an entry', () => {
  test('saves it for the chosen tracker on the selected day', async () => {
    await openDay([buildWeeklyFerns(), buildDatasetTracker('Wash towels')], 'Monday, Jan 4');

    await pressButton('Add entry');
    await pressButton('Wash towels, Never logged');
    await pressButton('Save');

    expect(getButton('Monday, Jan 4, 1 entry')).toBeSelected();
    expect(getRowLabels('calendar-entry-row')).toEqual(['Wash towels, 9:41 AM']);
  });

  test('skips the chooser for the only active tracker', async () => {
    await openDay([buildWeeklyFerns(), buildDatasetTracker('Mow', { archived: true })], /^Today,/);

    await pressButton('Add entry');
    await pressButton('Save');

    expect(getRowLabels('calendar-entry-row')).toEqual(['Water ferns, 9:41 AM']);
  });

  test('a short chooser has the active trackers and no search', async () => {
    const trackers = [...buildNumberedTrackers(2), buildDatasetTracker('Mow', { archived: true })];
    await openDay(trackers, /^Today,/);

    await pressButton('Add entry');

    expect(getRowLabels('tracker-choice')).toEqual([
      'Chore 0, Never logged',
      'Chore 1, Never logged',
    ]);
    expect(screen.queryByLabelText('Search trackers')).not.toBeOnTheScreen();
  });

  test('a long chooser has a search that ignores case and accents', async () => {
    await openDay([...buildNumberedTrackers(20), buildDatasetTracker('Visit the café')], /^Today,/);
    await pressButton('Add entry');

    await enterText('Search trackers', 'CAFE');

    expect(getRowLabels('tracker-choice')).toEqual(['Visit the café, Never logged']);
  });
});

describe('the month, the day and Coming up follow', () => {
  test('an edit', async () => {
    await openDay([buildWeeklyFerns()], /^Wednesday, Jan 6/);

    await pressButton(/^Water ferns, 8:00/);
    await pressButton(/^Date,/);
    await pickDateTime('date', '2027-01-08T12:00');
    await pressButton('Save');

    expect(getButton('Friday, Jan 8, 1 entry')).toBeOnTheScreen();
    expect(getButton('Saturday, Jan 16, 1 estimated')).toBeOnTheScreen();
    expect(screen.getByText('No entries on this day.')).toBeOnTheScreen();
    expect(getRowLabels('calendar-upcoming-row')).toEqual(['Water ferns, In about 5 days']);
  });

  test('a deletion', async () => {
    await openDay([buildWeeklyFerns()], /^Wednesday, Jan 6/);

    await pressButton(/^Water ferns, 8:00/);
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(getButton('Wednesday, Jan 6')).toBeOnTheScreen();
    expect(getRowLabels('calendar-entry-row')).toEqual([]);
    expect(getRowLabels('calendar-upcoming-row')).toEqual([]);
  });

  test('an undo', async () => {
    await launchApp({ trackers: [buildWeeklyFerns()] });
    await holdToLog('water-ferns');
    await openTab('Calendar');
    expect(getButton('Today, Monday, Jan 11, 1 entry')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(getButton('Today, Monday, Jan 11')).toBeOnTheScreen();
    expect(getRowLabels('calendar-entry-row')).toEqual([]);
    expect(getRowLabels('calendar-upcoming-row')).toEqual(['Water ferns, In about 2 days']);
  });
});

test('a hidden Calendar is not updated until it is shown again', async () => {
  await openDay([buildWeeklyFerns()], /^Today,/);
  await openTab('Trackers');

  await holdToLog('water-ferns');
  expect(
    screen.getByLabelText('Today, Monday, Jan 11', { includeHiddenElements: true }),
  ).toBeTruthy();

  await openTab('Calendar');
  expect(getButton('Today, Monday, Jan 11, 1 entry')).toBeOnTheScreen();
});

test.each([
  ['a day with 200 entries', /^Wednesday, Jan 6/, 'calendar-entry-row'],
  ['Coming up', /^Today,/, 'calendar-upcoming-row'],
  ['the chooser', 'Add entry', 'tracker-choice'],
])(
  'with 200 trackers, %s mounts only rows near the viewport',
  async (_list, buttonName, testId) => {
    await openDay(buildNumberedTrackers(200, { daysAgo: [19, 12, 5] }), buttonName);

    expect(getRowLabels(testId).length).toBeGreaterThan(0);
    expect(getRowLabels(testId).length).toBeLessThan(30);
  },
);
