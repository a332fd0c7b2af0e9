import type { ReactNode } from 'react';

import type { FakeBilling } from '../FakeBilling';

export function BillingSection(_props: { billing: FakeBilling }): ReactNode {
  return null;
}
