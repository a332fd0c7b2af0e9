import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { parseTrackerLink } from '@/lib/tracker-links';

import { showToast } from './toast';
import { useOpenTracker } from './use-open-tracker';

/** Opens the tracker of the link that launched the app, and of every later link. */
export function useTrackerLinks(): void {
  const openTracker = useOpenTracker();

  const openLink = useEffectEvent((url: string) => {
    // Otherwise a restart of the JavaScript engine opens the same link again.
    Linking.clearInitialURL();
    const trackerId = parseTrackerLink(url);
    if (trackerId !== null && !openTracker(trackerId)) {
      showToast({ message: "That tracker isn't here anymore.", tone: 'info' });
    }
  });

  useEffect(() => {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) openLink(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, []);
}
