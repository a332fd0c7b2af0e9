import { createStandardServices } from '@/services/device/standard-services';

import type { DevEnvironment } from './dev-environment';
import { FakeBilling } from './FakeBilling';
import { FakeWidgets } from './fakes/fake-widgets';

/** Real device services, except billing and widgets, which Expo Go lacks. */
export function createPhoneEnvironment(): DevEnvironment {
  return {
    services: {
      ...createStandardServices(),
      billing: new FakeBilling(),
      widgets: new FakeWidgets(),
    },
    isMenuEnabled: true,
  };
}
