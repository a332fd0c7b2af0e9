import type { Connectivity } from '../billing';

export function createDeviceConnectivity(): Connectivity {
  return {};
}
