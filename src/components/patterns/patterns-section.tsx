import type { ReactNode } from 'react';

import type { History } from '@/lib/history/history';

export function PatternsSection(_props: { history: History; color: string }): ReactNode {
  return null;
}
