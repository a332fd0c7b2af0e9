import { useEffect, useState, type ReactNode } from 'react';

import type { ScheduledReminder } from '@/lib/reminders/requests';
import type { Reminders } from '@/services/reminders';

import { MenuSection, MenuText } from './menu-controls';

export function RemindersSection({ reminders }: { reminders: Reminders }): ReactNode {
  const [pending, setPending] = useState<ScheduledReminder[]>([]);

  useEffect(() => {
    void reminders
      .getPending()
      .then((requests) => setPending(requests.sort((a, b) => a.fireAt - b.fireAt)));
  }, [reminders]);

  return (
    <MenuSection title={`Pending reminders (${pending.length})`}>
      {pending.map(({ id, fireAt, text }) => (
        <MenuText key={id}>{`${new Date(fireAt).toLocaleString()}\n${text}`}</MenuText>
      ))}
    </MenuSection>
  );
}
