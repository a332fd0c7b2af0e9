import { openRepository } from '@/store/persistence/repository';

import { buildDatasetTracker } from './builders';

/** Gives the user Premium from `source`, in the store and in the cache, before the app starts. */
export async function grantPremium(services, source = 'lifetime') {
  services.billing.setEntitlementSource(source);
  const { repository } = await openRepository(services.storage);
  await repository.saveEntitlement({
    ...services.billing.entitlement,
    checkedAt: services.clock.now(),
  });
}

/** Returns `trackerCount` active dataset trackers: "Tracker 1" with id `tracker-1`, and so on. */
export function buildActiveTrackers(trackerCount) {
  return Array.from({ length: trackerCount }, (_, index) =>
    buildDatasetTracker(`Tracker ${index + 1}`),
  );
}
