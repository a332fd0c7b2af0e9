import type { Services } from '@/services';

import type { FakeBilling } from './FakeBilling';

export interface DevEnvironment {
  services: Services & { billing: FakeBilling };
  isMenuEnabled: boolean;
}
