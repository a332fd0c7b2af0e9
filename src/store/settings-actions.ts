import { settingsSchema, type Settings } from '@/lib/model';
import { addsPremiumSetting } from '@/lib/premium/gates';

import type { StoreContext } from './context';
import { createFailure, SUCCESS, type Result } from './result';

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): Promise<Result>;
  /** Stops reporting the current unreadable keys. Their values stay in storage. */
  ignoreUnreadableKeys(): Promise<Result>;
}

export function createSettingsActions({ store, runAction }: StoreContext): SettingsActions {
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
        const ignoredKeys = [...state.settings.ignoredKeys, ...state.unreadableKeys];
        const settings = { ...state.settings, ignoredKeys };
        await repository.saveSettings(settings);
        store.setState({ settings, unreadableKeys: [] });
        return SUCCESS;
      }),
  };
}
