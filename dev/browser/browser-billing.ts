import { cachedEntitlementSchema } from '@/lib/model';
import type { Connectivity } from '@/services/connectivity';

import { FakeBilling } from '../FakeBilling';
import { FakeConnectivity } from '../fakes/fake-connectivity';

/** In local storage, so that a purchase survives a reload as the app's data does. */
const SOURCE_KEY = 'fakeEntitlementSource';

/** Applies the `entitlement=<source>` URL parameter, and follows the browser's offline state. */
export function createBrowserBilling(parameters: URLSearchParams): {
  billing: FakeBilling;
  connectivity: Connectivity;
  controls: { billing: FakeBilling };
} {
  const billing = new FakeBilling();
  const connectivity = new FakeConnectivity();

  const source = parameters.get('entitlement') ?? localStorage.getItem(SOURCE_KEY) ?? 'none';
  billing.onEntitlementChange(() => localStorage.setItem(SOURCE_KEY, billing.entitlement.source));
  billing.setEntitlementSource(cachedEntitlementSchema.shape.source.parse(source));

  function updateOfflineState(): void {
    billing.isOffline = !navigator.onLine;
    connectivity.isOffline = !navigator.onLine;
  }
  addEventListener('online', updateOfflineState);
  addEventListener('offline', updateOfflineState);
  updateOfflineState();

  return { billing, connectivity, controls: { billing } };
}
