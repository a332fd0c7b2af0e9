import { assignSlot, getMediumRows, resolveSlots } from '../slots';

function resolveIds(trackerIds, assignments) {
  const snapshot = trackerIds.map((trackerId) => ({ trackerId }));
  return resolveSlots(snapshot, assignments).map((tracker) => tracker?.trackerId ?? null);
}

test('unassigned slots follow the order of the snapshot', () => {
  expect(resolveIds([...'abcde'], [null, null, null, null])).toEqual([...'abcd']);
});

test('an unassigned slot skips the trackers of other slots', () => {
  expect(resolveIds([...'abcde'], [null, 'e', null, 'a'])).toEqual([...'beca']);
});

test('a slot whose tracker is missing takes the next tracker', () => {
  expect(resolveIds([...'ab'], ['deleted', null, null, null])).toEqual(['a', 'b', null, null]);
});

test('an assigned tracker keeps its slot when earlier slots are empty', () => {
  expect(resolveIds(['a'], [null, null, 'a', null])).toEqual([null, null, 'a', null]);
});

test('assigning a tracker removes it from its previous slot', () => {
  expect(assignSlot(['a', 'b', null, null], 2, 'a')).toEqual([null, 'b', 'a', null]);
});

test('clearing a slot leaves the others', () => {
  expect(assignSlot(['a', 'b', null, null], 0, null)).toEqual([null, 'b', null, null]);
});

test('a medium widget gives each of two trackers a row', () => {
  expect(getMediumRows([null, 'a', null, 'b'])).toEqual([['a'], ['b']]);
});

test('a medium widget leaves the last cell empty for three trackers', () => {
  expect(getMediumRows(['a', null, 'b', 'c'])).toEqual([
    ['a', 'b'],
    ['c', null],
  ]);
});
