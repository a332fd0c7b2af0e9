import { screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { buildDatasetTracker, buildWeeklyFerns } from '../support/builders';
import { advanceTime, fireGesture, launchApp, openTab, pressButton } from '../support/launch-app';
import { getButton, getHeading, getRowLabels } from '../support/queries';
import { createTestServices } from '../support/test-services';

async function openCalendar(options) {
  await launchApp(options);
  await openTab('Calendar');
}

async function swipeMonth(translationX, { velocityX = 0, state = State.END } = {}) {
  await fireGesture('month-swipe', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state, translationX, velocityX },
  ]);
}

describe('month', () => {
  test('opens on today, and labels logged and estimated days', async () => {
    await openCalendar({ trackers: [buildWeeklyFerns()] });

    expect(getButton('Today, Monday, Jan 11')).toBeSelected();
    expect(getButton('Wednesday, Jan 6, 1 entry')).toBeOnTheScreen();
    expect(getButton('Wednesday, Jan 13, 1 estimated')).toBeOnTheScreen();
  });

  test("starts each row on the phone's first weekday", async () => {
    const services = createTestServices();
    services.getLocaleSettings = () => ({
      languageTag: 'en-US',
      uses24HourClock: true,
      firstWeekday: 1,
    });

    await openCalendar({ services });

    const secondWeek = within(screen.getAllByTestId('month-week')[1]);
    expect(secondWeek.getAllByRole('button')[0]).toHaveAccessibleName('Monday, Jan 4');
  });

  test.each([
    ['Previous month', 'December 2026', 'Tuesday, Dec 1'],
    ['Next month', 'February 2027', 'Monday, Feb 1'],
  ])('"%s" shows %s with its first day selected', async (buttonName, title, dayName) => {
    await openCalendar();

    await pressButton(buttonName);

    expect(getHeading(title)).toBeOnTheScreen();
    expect(getButton(dayName)).toBeSelected();
  });

  test.each([
    ['a swipe left', -120, {}, 'February 2027'],
    ['a swipe right', 120, {}, 'December 2026'],
    ['a short, fast swipe', -20, { velocityX: -900 }, 'February 2027'],
    ['a short, slow swipe', -20, {}, 'January 2027'],
    ['a reversed swipe', -60, { velocityX: 2000 }, 'January 2027'],
    ['a cancelled swipe', -120, { state: State.CANCELLED }, 'January 2027'],
  ])('after %s', async (_description, translationX, endEvent, expectedTitle) => {
    await openCalendar();

    await swipeMonth(translationX, endEvent);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  test('no month precedes January 1970', async () => {
    await openCalendar({ now: '1970-01-15T09:00' });

    await swipeMonth(120);

    expect(getHeading('January 1970')).toBeOnTheScreen();
    expect(getButton('Previous month')).toBeDisabled();
  });

  test('"Today" returns from another month', async () => {
    await openCalendar();
    await pressButton('Next month');

    await pressButton('Go to today');

    expect(getButton('Today, Monday, Jan 11')).toBeSelected();
  });

  test('the selection follows today across midnight into a new month', async () => {
    await openCalendar({ now: '2027-01-31T23:59:58' });

    await advanceTime(3000);

    expect(getButton('Today, Monday, Feb 1')).toBeSelected();
  });

  test('a day with 5 trackers shows a count of the trackers without a dot', async () => {
    const trackers = ['A', 'B', 'C', 'D', 'E'].map((name) =>
      buildDatasetTracker(name, { daysAgo: [5] }),
    );

    await openCalendar({ trackers });

    expect(getButton('Wednesday, Jan 6, 5 entries')).toHaveTextContent('6+3');
  });
});

describe('selected day', () => {
  test('lists its entries with time and note', async () => {
    const entries = [{ occurredAt: '2027-01-06T18:30', note: 'Soil was dry' }];
    await openCalendar({ trackers: [buildWeeklyFerns({ entries })] });

    await pressButton(/^Wednesday, Jan 6/);

    expect(getRowLabels('calendar-entry-row')).toEqual(['Water ferns, 6:30 PM, Soil was dry']);
  });

  test('in the future, lists its estimates and offers no new entry', async () => {
    await openCalendar({ trackers: [buildWeeklyFerns()] });

    await pressButton(/^Wednesday, Jan 13/);

    expect(getRowLabels('calendar-estimate-row')).toEqual(['Water ferns, Estimated']);
    expect(screen.queryByRole('button', { name: 'Add entry' })).not.toBeOnTheScreen();
  });
});

describe('Coming up', () => {
  test('lists trackers by due date', async () => {
    await openCalendar({
      trackers: [
        buildWeeklyFerns(),
        buildDatasetTracker('Mow the lawn', { daysAgo: [30, 20, 10], snoozedUntil: '2027-03-01' }),
        buildDatasetTracker('Wash towels', { daysAgo: [18, 13, 8] }),
      ],
    });

    expect(getRowLabels('calendar-upcoming-row')).toEqual([
      'Wash towels, 3 days past estimate',
      'Water ferns, In about 2 days',
      'Mow the lawn, Snoozed until Mar 1',
    ]);
  });

  test('a row opens Detail', async () => {
    await openCalendar({ trackers: [buildWeeklyFerns()] });

    await pressButton('Water ferns, In about 2 days');

    expect(screen.getByTestId('estimated-next-date')).toHaveTextContent(/Wed, Jan 13/);
  });

  test('an archived tracker keeps its logged days and has no estimate', async () => {
    await openCalendar({ trackers: [buildWeeklyFerns({ archived: true })] });

    expect(getButton('Wednesday, Jan 6, 1 entry')).toBeOnTheScreen();
    expect(getButton('Wednesday, Jan 13')).toBeOnTheScreen();
    expect(getRowLabels('calendar-upcoming-row')).toEqual([]);
  });

  test('without a tracker, leads to the templates', async () => {
    await openCalendar();

    await pressButton('Add a tracker');

    expect(screen.getByLabelText('Search templates')).toBeOnTheScreen();
  });
});
