import type { ReactNode } from 'react';

import type { Tracker } from '@/lib/model';

export function ReminderField(_props: {
  tracker: Tracker | undefined;
  templateId: string | null;
}): ReactNode {
  return null;
}
