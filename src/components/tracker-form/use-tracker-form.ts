import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { StackParams } from '@/constants/routes';
import { ERROR_MESSAGES, showToast } from '@/hooks/toast';
import { useActions, useHistory, useServices } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConfirm } from '@/hooks/use-confirm';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { createTrackerDraftSchema, getTrackerDraft, type TrackerDraft } from '@/lib/drafts';
import { buildTracker, type Tracker } from '@/lib/model';
import { findTemplate } from '@/lib/templates';
import { formatEntryCount } from '@/lib/text';
import type { Result } from '@/store/result';

interface TrackerForm {
  form: UseFormReturn<TrackerDraft>;
  saveError: string | undefined;
  saveTracker(): Promise<void>;
  archiveTracker(tracker: Tracker): Promise<void>;
  deleteTracker(tracker: Tracker): Promise<void>;
}

export function useTrackerForm(
  savedTracker: Tracker | undefined,
  params: StackParams['EditTracker'],
): TrackerForm {
  const { clock } = useServices();
  const actions = useActions();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { requireTrackerSlot } = usePremiumGate();
  const entryCount = useHistory(savedTracker?.id).entries.length;
  const template = findTemplate(params.templateId);
  const [saveError, setSaveError] = useState<string>();
  const form = useForm<TrackerDraft>({
    mode: 'onChange',
    resolver: zodResolver(createTrackerDraftSchema(() => clock.now())),
    defaultValues: getTrackerDraft(
      savedTracker ?? buildTracker({ id: '', name: params.name ?? '', createdAt: 0, ...template }),
    ),
  });
  const hasChanges = form.formState.isDirty;
  const disableDiscardGuard = useDiscardGuard(hasChanges);

  /** Shows the error of a failed `result`, or disables the guard so that the screen can close. */
  function checkResult(result: Result<unknown>): boolean {
    if (result.ok) disableDiscardGuard();
    else setSaveError(ERROR_MESSAGES[result.error]);
    return result.ok;
  }

  function returnToTabs(message: string): void {
    navigation.popToTop();
    showToast({ message, tone: 'success' });
  }

  async function saveDraft(draft: TrackerDraft): Promise<void> {
    if (savedTracker) {
      if (checkResult(await actions.updateTracker(savedTracker.id, draft))) navigation.goBack();
    } else if (await requireTrackerSlot()) {
      if (checkResult(await actions.createTracker(draft, template?.id ?? null)))
        returnToTabs(`Added ${draft.name}`);
    }
  }

  async function archiveTracker(tracker: Tracker): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Archive “${tracker.name}”?`,
      message: `It leaves your list and its reminders stop. Its history is kept, and you can bring it back from the archive.${hasChanges ? " The changes you made here won't be saved." : ''}`,
      confirmLabel: 'Archive',
    });
    if (isConfirmed && checkResult(await actions.setArchived(tracker.id, true)))
      returnToTabs(`Archived ${tracker.name}`);
  }

  async function deleteTracker(tracker: Tracker): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${tracker.name}”?`,
      message: `The tracker${entryCount > 0 ? ` and its ${formatEntryCount(entryCount)}` : ''} will be deleted. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && checkResult(await actions.deleteTracker(tracker.id)))
      returnToTabs(`Deleted ${tracker.name}`);
  }

  const saveTracker = useSingleFlight(form.handleSubmit(saveDraft));
  return { form, saveError, saveTracker, archiveTracker, deleteTracker };
}
