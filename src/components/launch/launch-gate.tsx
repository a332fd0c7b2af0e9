import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { IBMPlexMono_700Bold } from '@expo-google-fonts/ibm-plex-mono/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';

import { FONTS } from '@/constants/typography';
import { useActions, useAppState, useServices } from '@/hooks/use-app';

import { Button } from '../base/button';
import { ConfirmProvider } from '../base/confirm-provider';
import { MaterialIcon } from '../base/material-icon';
import { RestoreOfferNotice } from '../recovery/restore-offer-notice';
import { NoticeScreen } from './notice-screen';

const FONT_SOURCES = {
  [FONTS.regular]: IBMPlexMono_400Regular,
  [FONTS.medium]: IBMPlexMono_500Medium,
  [FONTS.semibold]: IBMPlexMono_600SemiBold,
  [FONTS.bold]: IBMPlexMono_700Bold,
  ...Feather.font,
  ...MaterialIcon.font,
};

/** Keeps the splash up until data and fonts have loaded, then shows `children` or a notice. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { lifecycle } = useServices();
  const actions = useActions();
  const status = useAppState((state) => state.status);
  const restoreOffer = useAppState((state) => state.restoreOffer);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = status === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) lifecycle.hideSplash();
  }, [isLoading, lifecycle]);

  if (isLoading) return null;
  if (status === 'failed') {
    return (
      <NoticeScreen
        icon="hard-drive"
        title="Your data couldn't be read"
        message="Nothing has been changed or deleted. If trying again doesn't help, check that your phone has free space and restart it."
      >
        <Button label="Try again" onPress={actions.loadData} />
      </NoticeScreen>
    );
  }
  if (restoreOffer) {
    return (
      <ConfirmProvider>
        <RestoreOfferNotice {...restoreOffer} />
      </ConfirmProvider>
    );
  }
  return children;
}
