import { useAppStore } from './use-app';
import { useAppNavigation } from './use-app-navigation';

/**
 * Returns a function for links and notifications that shows a tracker's Detail above Home, or
 * Home alone if no tracker has `trackerId`. The function returns whether the tracker exists.
 */
export function useOpenTracker(): (trackerId: string) => boolean {
  const store = useAppStore();
  const navigation = useAppNavigation();

  return (trackerId) => {
    const isKnown = store.getState().trackers.has(trackerId);
    const detailRoutes = isKnown ? [{ name: 'TrackerDetail' as const, params: { trackerId } }] : [];
    const tabsKey = navigation.getState().routes[0]?.key;
    const routes = [
      { key: tabsKey, name: 'Tabs' as const, params: { screen: 'Home' } },
      ...detailRoutes,
    ];
    navigation.reset({ index: routes.length - 1, routes });
    return isKnown;
  };
}
