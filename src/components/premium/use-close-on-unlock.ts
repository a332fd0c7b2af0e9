import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppState } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/**
 * Goes back once Premium unlocks, by a purchase, a restore or a later approval. Returns whether
 * the user already had Premium when the screen opened, and still has it.
 */
export function useCloseOnUnlock(): { isAlreadyPremium: boolean } {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isPremium = useAppState((state) => state.isPremium);
  const [wasPremium] = useState(isPremium);
  const shouldClose = isPremium && !wasPremium && isFocused;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return { isAlreadyPremium: wasPremium && isPremium };
}
