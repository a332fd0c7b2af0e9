import { useWatch } from 'react-hook-form';

import { useHistory } from '@/hooks/use-app';
import type { TrackerDraft } from '@/lib/drafts';
import { createHistory, type History } from '@/lib/history/history';

/** Returns the history that the tracker would have if the form were saved now. */
export function useDraftHistory(trackerId: string | undefined): History {
  const savedHistory = useHistory(trackerId);
  const lastDoneAt = useWatch<TrackerDraft, 'lastDoneAt'>({ name: 'lastDoneAt' });
  if (lastDoneAt === null) return savedHistory;
  return createHistory([
    { id: '', trackerId: '', occurredAt: lastDoneAt, note: null, createdAt: lastDoneAt },
  ]);
}
