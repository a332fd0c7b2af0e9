export type Billing = object;
export type Connectivity = object;
