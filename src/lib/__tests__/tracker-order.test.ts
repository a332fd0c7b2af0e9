import { buildHistory } from '../../../test/support/builders';
import { TODAY } from '../../../test/support/time';
import { buildTracker } from '../model';
import { reorderTrackers, sortTrackers } from '../tracker-order';

function getSortedNames(sortMode, fieldsByName) {
  const entries = Object.entries(fieldsByName);
  const trackers = entries.map(([name, { daysAgo, ...fields }]) =>
    buildTracker({ id: name, name, createdAt: 0, ...fields }),
  );
  const histories = new Map(
    entries.map(([name, { daysAgo = [] }]) => [name, buildHistory(daysAgo)]),
  );
  return sortTrackers(trackers, histories, sortMode, TODAY).map((tracker) => tracker.name);
}

test('most overdue lists due dates first, then days since, then never logged', () => {
  const names = getSortedNames('overdue', {
    never: {},
    recent: { daysAgo: [2] },
    old: { daysAgo: [90] },
    dueSoon: { daysAgo: [15, 8, 1] },
    pastDue: { daysAgo: [20, 15, 10] },
  });

  expect(names).toEqual(['pastDue', 'dueSoon', 'old', 'recent', 'never']);
});

test('most overdue sorts a snoozed tracker by the end of its snooze', () => {
  const names = getSortedNames('overdue', {
    snoozed: { daysAgo: [20, 15, 10], snoozedUntil: '2027-03-01' },
    dueSoon: { daysAgo: [15, 8, 1] },
  });

  expect(names).toEqual(['dueSoon', 'snoozed']);
});

test('ties are sorted by name', () => {
  expect(getSortedNames('overdue', { b: { daysAgo: [3] }, a: { daysAgo: [3] } })).toEqual([
    'a',
    'b',
  ]);
});

test('days since lists the longest first and never logged last', () => {
  const names = getSortedNames('daysSince', {
    never: {},
    due: { daysAgo: [4, 3, 2] },
    old: { daysAgo: [9] },
  });

  expect(names).toEqual(['old', 'due', 'never']);
});

test('name order ignores case and accents and compares numbers by value', () => {
  expect(getSortedNames('name', { Zinc: {}, 'fern 10': {}, 'Fern 2': {}, École: {} })).toEqual([
    'École',
    'Fern 2',
    'fern 10',
    'Zinc',
  ]);
});

test('manual order follows sortIndex', () => {
  expect(getSortedNames('manual', { a: { sortIndex: 5 }, b: { sortIndex: 2 } })).toEqual([
    'b',
    'a',
  ]);
});

test('a move changes only the trackers between its two positions', () => {
  const trackers = ['a', 'b', 'c', 'd', 'e'].map((id, sortIndex) =>
    buildTracker({ id, name: id, createdAt: 0, sortIndex }),
  );

  const changes = reorderTrackers(trackers, 'd', 'b').map(({ id, sortIndex }) => [id, sortIndex]);

  expect(changes).toEqual([
    ['d', 1],
    ['b', 2],
    ['c', 3],
  ]);
});
