import { screen } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import { holdToLog, launchApp, openDetail, pickDateTime, pressButton } from '../support/launch-app';
import { getTimeDaysAgo } from '../support/time';

const WEEKDAY_SENTENCE = 'Most often on a Wednesday';

async function openPatterns(fields) {
  await launchApp({ trackers: [buildDatasetTracker('Water ferns', fields)] });
  await openDetail('water-ferns');
}

test('below 6 entries, the section says how many more it needs', async () => {
  await openPatterns({ daysAgo: [26, 19, 12, 5] });

  expect(screen.getByText(/^Log twice more to see which days/)).toBeOnTheScreen();
});

test('a regular history states its weekday, part of the day and trend', async () => {
  await openPatterns({ daysAgo: [75, 68, 61, 54, 47, 40, 33, 26, 19, 12, 5] });

  expect(screen.getByText(WEEKDAY_SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText('Usually in the morning')).toBeOnTheScreen();
  expect(screen.getByText('About the same pace as before')).toBeOnTheScreen();
});

test('an irregular history shows the distribution and states no pattern', async () => {
  const times = ['08:00', '08:00', '14:00', '14:00', '19:00', '19:00'];
  await openPatterns({
    entries: times.map((time, index) => ({ occurredAt: getTimeDaysAgo(index + 1, time) })),
  });

  expect(screen.getByText('No day or time stands out so far.')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Days logged by weekday/ })).toHaveAccessibleName(
    'Days logged by weekday: Sunday 1, Monday 0, Tuesday 1, Wednesday 1, Thursday 1, Friday 1, Saturday 1.',
  );
});

test('the sixth log shows the patterns, and its undo removes them', async () => {
  await openPatterns({ daysAgo: [33, 26, 19, 12, 5] });

  await holdToLog('log-button');
  expect(screen.getByText(WEEKDAY_SENTENCE)).toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.queryByText(WEEKDAY_SENTENCE)).not.toBeOnTheScreen();
});

test('moving an older entry to another weekday removes the usual weekday', async () => {
  await openPatterns({ daysAgo: [33, 26, 19, 12, 5, 1] });

  await pressButton(/^Wednesday, Dec 30,/);
  await pressButton(/^Date,/);
  await pickDateTime('date', '2026-12-31T12:00');
  await pressButton('Save');

  expect(screen.queryByText(WEEKDAY_SENTENCE)).not.toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /Wednesday 4, Thursday 1/ })).toBeOnTheScreen();
});

test('deleting one of 6 entries removes the patterns', async () => {
  await openPatterns({ daysAgo: [40, 33, 26, 19, 12, 5] });

  await pressButton(/^Wednesday, Dec 30,/);
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.getByText(/^Log once more to see which days/)).toBeOnTheScreen();
});
