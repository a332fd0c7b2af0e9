import type { Services } from '..';
import { createDeviceBilling } from './billing';
import { createStandardServices } from './standard-services';
import { createDeviceWidgets } from './widgets';

export function createDeviceServices(): Services {
  return {
    ...createStandardServices(),
    billing: createDeviceBilling(),
    widgets: createDeviceWidgets(),
  };
}
