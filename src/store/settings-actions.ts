import { settingsSchema, type Settings } from '@/lib/model';
import { addsPremiumSetting } from '@/lib/premium/gates';

import type { StoreContext } from './context';
import type { Repository } from './persistence/repository';
import { createFailure, SUCCESS, type Result } from './result';

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): Promise<Result>;
  /** Stops reporting the current unreadable keys. Their values stay in storage. */
  ignoreUnreadableKeys(): Promise<Result>;
}

/** Moves `keys` from `unreadableKeys` to `settings.ignoredKeys`. Call it inside `runAction`. */
export async function commitIgnoredKeys(
  { store }: StoreContext,
  repository: Repository,
  keys: readonly string[],
): Promise<void> {
  const state = store.getState();
  const settings = { ...state.settings, ignoredKeys: [...state.settings.ignoredKeys, ...keys] };
  await repository.saveSettings(settings);
  const unreadableKeys = state.unreadableKeys.filter((key) => !keys.includes(key));
  store.setState({ settings, unreadableKeys });
}

export function createSettingsActions(context: StoreContext): SettingsActions {
  const { store, runAction } = context;

  return {
    updateSettings: (changes) =>
      runAction(async (repository, state): Promise<Result> => {
        const settings = { ...state.settings, ...changes };
        if (!settingsSchema.safeParse(settings).success) return createFailure('invalid');
        if (!state.isPremium && addsPremiumSetting(settings, state.settings)) {
          return createFailure('premiumRequired');
        }
        await repository.saveSettings(settings);
        store.setState({ settings });
        return SUCCESS;
      }),

    ignoreUnreadableKeys: () =>
      runAction(async (repository, state) => {
        await commitIgnoredKeys(context, repository, state.unreadableKeys);
        return SUCCESS;
      }),
  };
}
