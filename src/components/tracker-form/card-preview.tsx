import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getValidReminderDays, type TrackerDraft } from '@/lib/drafts';
import type { Tracker } from '@/lib/model';

import { TrackerCardView } from '../tracker-card/tracker-card-view';
import { useDraftHistory } from './use-draft-history';

export function CardPreview({ tracker }: { tracker: Tracker | undefined }): ReactNode {
  const [name, icon, color, reminderMode, reminderDays] = useWatch<
    TrackerDraft,
    ['name', 'icon', 'color', 'reminderMode', 'reminderDays']
  >({
    name: ['name', 'icon', 'color', 'reminderMode', 'reminderDays'],
  });
  const history = useDraftHistory(tracker?.id);
  const previewTracker = {
    name: name.trim() || 'New tracker',
    icon,
    color,
    reminderMode,
    reminderDays: getValidReminderDays(reminderDays),
    archived: tracker?.archived ?? false,
    snoozedUntil: tracker?.snoozedUntil ?? null,
  };
  return <TrackerCardView testID="card-preview" tracker={previewTracker} history={history} />;
}
