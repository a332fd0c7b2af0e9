import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { ERROR_MESSAGES, showToast } from '@/hooks/toast';
import { useActions, useServices, useToday } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConfirm } from '@/hooks/use-confirm';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { getDayNumber, moveToDay, type DayNumber } from '@/lib/days';
import { createEntryDraftSchema, type EntryDraft } from '@/lib/drafts';
import type { Entry } from '@/lib/model';
import type { Result } from '@/store/result';

interface EntryForm {
  control: Control<EntryDraft>;
  hasChanges: boolean;
  saveError: string | undefined;
  saveEntry(): Promise<void>;
  deleteEntry(entry: Entry): Promise<void>;
}

/** Edits `savedEntry`, or adds an entry on `initialDay`, which defaults to yesterday. */
export function useEntryForm(
  trackerId: string,
  savedEntry: Entry | undefined,
  initialDay: DayNumber | undefined,
): EntryForm {
  const { clock } = useServices();
  const actions = useActions();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const today = useToday();
  const formats = useDateFormats();
  const [saveError, setSaveError] = useState<string>();
  const { control, formState, handleSubmit } = useForm<EntryDraft>({
    mode: 'onChange',
    resolver: zodResolver(createEntryDraftSchema(() => clock.now())),
    defaultValues: {
      occurredAt: savedEntry?.occurredAt ?? moveToDay(clock.now(), initialDay ?? today - 1),
      note: savedEntry?.note ?? '',
    },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function handleResult(result: Result<unknown>, successMessage: string): void {
    if (!result.ok) return setSaveError(ERROR_MESSAGES[result.error]);
    disableDiscardGuard();
    navigation.goBack();
    showToast({ message: successMessage, tone: 'success' });
  }

  const saveEntry = useSingleFlight(
    handleSubmit(async (draft) => {
      if (savedEntry)
        handleResult(await actions.updateEntry(trackerId, savedEntry.id, draft), 'Entry saved');
      else handleResult(await actions.addEntry(trackerId, draft), 'Entry added');
    }),
  );

  async function deleteEntry(entry: Entry): Promise<void> {
    const date = formats.formatLongDate(getDayNumber(entry.occurredAt), today);
    const isConfirmed = await requestConfirmation({
      title: 'Delete this entry?',
      message: `The entry from ${date}${entry.note ? ' and its note' : ''} will be deleted. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) handleResult(await actions.deleteEntry(trackerId, entry.id), 'Entry deleted');
  }

  return { control, hasChanges: formState.isDirty, saveError, saveEntry, deleteEntry };
}
