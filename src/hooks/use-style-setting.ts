import { ANIMATIONS } from '@/constants/animations';
import { THEMES } from '@/constants/themes';
import type { Settings } from '@/lib/model';

import { reportResult } from './toast';
import { useActions, useAppState } from './use-app';
import { useConfirm } from './use-confirm';
import { usePremiumGate } from './use-premium-gate';

type StyleKey = 'themeId' | 'animationId';

const PAYWALL_REASONS = { themeId: 'theme', animationId: 'animation' } as const;
const OPTIONS = { ...THEMES, ...ANIMATIONS };

interface StyleSetting<Id> {
  selectedId: Id;
  isLocked(id: Id): boolean;
  /** Opens the Paywall for a locked option. Resolves to whether `id` is now selected. */
  selectOption(id: Id): Promise<boolean>;
}

/** The choice of a theme or a completion animation, some of which need Premium. */
export function useStyleSetting<Key extends StyleKey>(key: Key): StyleSetting<Settings[Key]> {
  const actions = useActions();
  const selectedId = useAppState((state) => state.settings[key]);
  const isPremium = useAppState((state) => state.isPremium);
  const { requirePremium } = usePremiumGate();
  const requestConfirmation = useConfirm();

  function isLocked(id: Settings[Key]): boolean {
    return OPTIONS[id].isPremium && !isPremium && id !== selectedId;
  }

  async function requestSwitch(id: Settings[Key]): Promise<boolean> {
    if (isLocked(id)) return requirePremium(PAYWALL_REASONS[key]);
    if (isPremium || !OPTIONS[selectedId].isPremium) return true;
    // After a lapse, the premium option that is in use cannot be selected again.
    return requestConfirmation({
      title: `Switch to ${OPTIONS[id].label}?`,
      message: `You would need Premium to choose ${OPTIONS[selectedId].label} again.`,
      confirmLabel: 'Switch',
    });
  }

  async function selectOption(id: Settings[Key]): Promise<boolean> {
    if (id === selectedId) return true;
    return (await requestSwitch(id)) && reportResult(await actions.updateSettings({ [key]: id }));
  }

  return { selectedId, isLocked, selectOption };
}
