import type { Connectivity } from '@/services/billing';

import { FakeBilling } from '../FakeBilling';

export function createBrowserBilling(_parameters: URLSearchParams): {
  billing: FakeBilling;
  connectivity: Connectivity;
  controls: object;
} {
  return { billing: new FakeBilling(), connectivity: {}, controls: {} };
}
