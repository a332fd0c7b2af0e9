import type { ReactNode } from 'react';

import type { Reminders } from '@/services/reminders';

export function RemindersSection(_props: { reminders: Reminders }): ReactNode {
  return null;
}
