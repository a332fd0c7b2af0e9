import { formatIsoDate, getDayNumber, type DayNumber } from '@/lib/days';
import { createTrackerDraftSchema, type TrackerDraft } from '@/lib/drafts';
import { createHistory } from '@/lib/history/history';
import { getPastEntryCreatedAt } from '@/lib/history/repeat-guard';
import { buildTracker, type Entry, type Tracker } from '@/lib/model';
import { addsPremiumStyle } from '@/lib/premium/gates';
import { getNextSortIndex, reorderTrackers, sortTrackers } from '@/lib/tracker-order';

import { commitTrackers, replaceTrackers } from './commit-trackers';
import type { StoreContext } from './context';
import { createFailure, createSuccess, SUCCESS, type Result } from './result';
import { selectCanActivateTracker } from './selectors';

export interface TrackerActions {
  createTracker(draft: TrackerDraft, templateId: string | null): Promise<Result<Tracker>>;
  updateTracker(trackerId: string, draft: TrackerDraft): Promise<Result>;
  deleteTracker(trackerId: string): Promise<Result>;
  setArchived(trackerId: string, archived: boolean): Promise<Result>;
  /** An `endDay` of `null` ends the snooze. */
  snoozeTrackers(trackerIds: readonly string[], endDay: DayNumber | null): Promise<Result>;
  /** Moves `trackerId` to the position of `targetId` in the manual order. */
  moveTracker(trackerId: string, targetId: string): Promise<Result>;
}

export function createTrackerActions(context: StoreContext): TrackerActions {
  const { services, store, runAction } = context;
  const { clock, generateId } = services;
  const draftSchema = createTrackerDraftSchema(() => clock.now());

  return {
    createTracker: (draft, templateId) =>
      runAction(async (repository, state): Promise<Result<Tracker>> => {
        const parsed = draftSchema.safeParse(draft);
        if (!parsed.success) return createFailure('invalid');
        if (!selectCanActivateTracker(state)) return createFailure('limitReached');
        if (!state.isPremium && addsPremiumStyle(draft)) return createFailure('premiumRequired');

        const { lastDoneAt, ...fields } = parsed.data;
        const createdAt = clock.now();
        const sortIndex = getNextSortIndex(state.trackers.values());
        const tracker = buildTracker({
          ...fields,
          id: generateId(),
          templateId,
          sortIndex,
          createdAt,
        });
        const entries: Entry[] =
          lastDoneAt === null
            ? []
            : [
                {
                  id: generateId(),
                  trackerId: tracker.id,
                  occurredAt: lastDoneAt,
                  note: null,
                  createdAt: getPastEntryCreatedAt(lastDoneAt, createdAt),
                },
              ];
        try {
          await repository.addTrackers([tracker]);
          await repository.addEntries(entries);
        } catch (error) {
          // Without the rollback, saving the form again would create a second tracker.
          await repository.removeTracker(tracker.id);
          throw error;
        }
        store.setState({
          trackers: new Map(state.trackers).set(tracker.id, tracker),
          histories: new Map(state.histories).set(tracker.id, createHistory(entries)),
        });
        return createSuccess(tracker);
      }),

    updateTracker: (trackerId, draft) =>
      runAction(async (repository, state) => {
        const tracker = state.trackers.get(trackerId);
        if (!tracker) return createFailure('notFound');
        const parsed = draftSchema.safeParse(draft);
        if (!parsed.success) return createFailure('invalid');
        if (!state.isPremium && addsPremiumStyle(draft, tracker))
          return createFailure('premiumRequired');
        const { lastDoneAt, ...fields } = parsed.data;
        return replaceTrackers(context, repository, [
          { ...tracker, ...fields, updatedAt: clock.now() },
        ]);
      }),

    deleteTracker: (trackerId) =>
      runAction(async (repository, state): Promise<Result> => {
        if (!state.trackers.has(trackerId)) return createFailure('notFound');
        await repository.removeTracker(trackerId);
        const trackers = new Map(state.trackers);
        const histories = new Map(state.histories);
        trackers.delete(trackerId);
        histories.delete(trackerId);
        store.setState({ trackers, histories });
        return SUCCESS;
      }),

    setArchived: (trackerId, archived) =>
      runAction(async (repository, state) => {
        const tracker = state.trackers.get(trackerId);
        if (!tracker) return createFailure('notFound');
        if (tracker.archived === archived) return SUCCESS;
        if (!archived && !selectCanActivateTracker(state)) return createFailure('limitReached');
        return commitTrackers(context, repository, [
          { ...tracker, archived, updatedAt: clock.now() },
        ]);
      }),

    snoozeTrackers: (trackerIds, endDay) =>
      runAction(async (repository, state) => {
        const updatedAt = clock.now();
        if (endDay !== null && endDay <= getDayNumber(updatedAt)) return createFailure('invalid');
        const trackers = trackerIds.flatMap((trackerId) => state.trackers.get(trackerId) ?? []);
        if (trackers.length < trackerIds.length) return createFailure('notFound');
        const snoozedUntil = endDay === null ? null : formatIsoDate(endDay);
        return commitTrackers(
          context,
          repository,
          trackers.map((tracker) => ({ ...tracker, snoozedUntil, updatedAt })),
        );
      }),

    moveTracker: (trackerId, targetId) =>
      runAction(async (repository, { trackers, histories, today }) => {
        if (!trackers.has(trackerId) || !trackers.has(targetId)) return createFailure('notFound');
        const orderedTrackers = sortTrackers([...trackers.values()], histories, 'manual', today);
        return commitTrackers(
          context,
          repository,
          reorderTrackers(orderedTrackers, trackerId, targetId),
        );
      }),
  };
}
