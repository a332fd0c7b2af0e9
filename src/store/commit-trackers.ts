import type { Tracker } from '@/lib/model';

import type { StoreContext } from './context';
import { parseKey } from './persistence/keys';
import type { Repository } from './persistence/repository';
import { createFailure, SUCCESS, type Result } from './result';

/** Persists `changedTrackers`, placeholders too, then puts them in the state. */
export async function replaceTrackers(
  { store }: StoreContext,
  repository: Repository,
  changedTrackers: readonly Tracker[],
): Promise<Result> {
  await repository.saveTrackers(changedTrackers);
  const state = store.getState();
  const trackers = new Map(state.trackers);
  changedTrackers.forEach((tracker) => trackers.set(tracker.id, tracker));
  const isReplaced = (trackerId: string | undefined): boolean =>
    changedTrackers.some(({ id }) => id === trackerId);
  store.setState({
    trackers,
    placeholderTrackerIds: state.placeholderTrackerIds.filter((id) => !isReplaced(id)),
    unreadableKeys: state.unreadableKeys.filter(
      (key) => parseKey(key)?.kind !== 'tracker' || !isReplaced(parseKey(key)?.id),
    ),
  });
  return SUCCESS;
}

/**
 * Persists `changedTrackers` except placeholders, whose stored record may yet become readable.
 * Call it inside `runAction`.
 */
export async function commitTrackers(
  context: StoreContext,
  repository: Repository,
  changedTrackers: readonly Tracker[],
): Promise<Result> {
  const { placeholderTrackerIds } = context.store.getState();
  const readableTrackers = changedTrackers.filter(({ id }) => !placeholderTrackerIds.includes(id));
  if (readableTrackers.length === 0 && changedTrackers.length > 0)
    return createFailure('unreadableTracker');
  return replaceTrackers(context, repository, readableTrackers);
}
