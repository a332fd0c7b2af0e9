import { getDayNumber } from '@/lib/days';
import { createEntryDraftSchema, type EntryDraft } from '@/lib/drafts';
import { findEntry, insertEntry, removeEntry, type History } from '@/lib/history/history';
import { getPastEntryCreatedAt, hasRecentLog } from '@/lib/history/repeat-guard';
import type { Entry } from '@/lib/model';

import type { StoreContext } from './context';
import type { Repository } from './persistence/repository';
import { createFailure, createSuccess, SUCCESS, type Result } from './result';
import { selectHistory } from './selectors';

export interface EntryActions {
  /** Logs the current time. Fails with `recentlyLogged` within 60 s of the previous log. */
  logEntry(trackerId: string, options?: { allowRepeat: boolean }): Promise<Result<Entry>>;
  addEntry(trackerId: string, draft: EntryDraft): Promise<Result<Entry>>;
  updateEntry(trackerId: string, entryId: string, draft: EntryDraft): Promise<Result>;
  deleteEntry(trackerId: string, entryId: string): Promise<Result>;
}

export function createEntryActions({ services, store, runAction }: StoreContext): EntryActions {
  const { clock, generateId } = services;
  const draftSchema = createEntryDraftSchema(() => clock.now());

  function setHistory(trackerId: string, history: History): void {
    store.setState((state) => ({
      histories: new Map(state.histories).set(trackerId, history),
      today: getDayNumber(clock.now()),
    }));
  }

  async function commitNewEntry(
    repository: Repository,
    fields: Omit<Entry, 'id'>,
  ): Promise<Result<Entry>> {
    const state = store.getState();
    if (!state.trackers.has(fields.trackerId)) return createFailure('notFound');
    const entry = { id: generateId(), ...fields };
    await repository.addEntries([entry]);
    setHistory(entry.trackerId, insertEntry(selectHistory(state, entry.trackerId), entry));
    return createSuccess(entry);
  }

  return {
    logEntry: (trackerId, options) =>
      runAction(async (repository, state) => {
        const now = clock.now();
        if (!options?.allowRepeat && hasRecentLog(selectHistory(state, trackerId), now)) {
          return createFailure('recentlyLogged');
        }
        return commitNewEntry(repository, {
          trackerId,
          occurredAt: now,
          note: null,
          createdAt: now,
        });
      }),

    addEntry: (trackerId, draft) =>
      runAction(async (repository) => {
        const parsed = draftSchema.safeParse(draft);
        if (!parsed.success) return createFailure('invalid');
        const { occurredAt, note } = parsed.data;
        const createdAt = getPastEntryCreatedAt(occurredAt, clock.now());
        return commitNewEntry(repository, { trackerId, occurredAt, note: note || null, createdAt });
      }),

    updateEntry: (trackerId, entryId, draft) =>
      runAction(async (repository, state): Promise<Result> => {
        const history = selectHistory(state, trackerId);
        const savedEntry = findEntry(history, entryId);
        if (!savedEntry) return createFailure('notFound');
        const parsed = draftSchema.safeParse(draft);
        if (!parsed.success) return createFailure('invalid');
        const entry = {
          ...savedEntry,
          occurredAt: parsed.data.occurredAt,
          note: parsed.data.note || null,
        };
        await repository.saveEntry(entry);
        setHistory(trackerId, insertEntry(removeEntry(history, entryId), entry));
        return SUCCESS;
      }),

    deleteEntry: (trackerId, entryId) =>
      runAction(async (repository, state): Promise<Result> => {
        const history = selectHistory(state, trackerId);
        const entry = findEntry(history, entryId);
        if (!entry) return createFailure('notFound');
        await repository.removeEntry(entry);
        setHistory(trackerId, removeEntry(history, entryId));
        return SUCCESS;
      }),
  };
}
