import { useState } from 'react';

import { ERROR_MESSAGES } from '@/hooks/toast';
import { useActions, useToday } from '@/hooks/use-app';
import { useConfirm } from '@/hooks/use-confirm';
import { useDateFormats } from '@/hooks/use-date-formats';
import { getDayNumber } from '@/lib/days';
import type { RecoveryResult } from '@/store/recovery/recovery-actions';
import type { RecoveryCopy } from '@/store/recovery/recovery-copies';

const RECOVERY_ERROR_MESSAGES = {
  writeFailed: ERROR_MESSAGES.writeFailed,
  unreadableCopy: "The recovery copy couldn't be read. It hasn't been changed.",
};

type Operation = 'restore' | 'keep' | 'discard';

interface RecoveryCopyControls {
  /** `Jan 6 at 8:10 AM` */
  savedAtText: string;
  /** Disable the controls while this is set. */
  activeOperation: Operation | null;
  errorMessage: string | undefined;
  /** Resolves to whether the copy was restored. */
  restoreCopy(): Promise<boolean>;
  keepCopy(): Promise<void>;
  /** Asks first. */
  discardCopy(): Promise<void>;
}

export function useRecoveryCopy(copy: RecoveryCopy): RecoveryCopyControls {
  const actions = useActions();
  const requestConfirmation = useConfirm();
  const dateFormats = useDateFormats();
  const today = useToday();
  const [activeOperation, setActiveOperation] = useState<Operation | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const savedDate = dateFormats.formatMonthDay(getDayNumber(copy.savedAt), today);
  const savedAtText = `${savedDate} at ${dateFormats.formatTime(copy.savedAt)}`;

  async function runOperation(
    operation: Operation,
    action: (copy: RecoveryCopy) => Promise<RecoveryResult>,
  ): Promise<boolean> {
    setActiveOperation(operation);
    setErrorMessage(undefined);
    const result = await action(copy);
    setActiveOperation(null);
    if (!result.ok) setErrorMessage(RECOVERY_ERROR_MESSAGES[result.error]);
    return result.ok;
  }

  return {
    savedAtText,
    activeOperation,
    errorMessage,
    restoreCopy: () => runOperation('restore', actions.restoreRecoveryCopy),
    async keepCopy() {
      await runOperation('keep', actions.keepRecoveryCopy);
    },
    async discardCopy() {
      const isConfirmed = await requestConfirmation({
        title: 'Discard the recovery copy?',
        message: `Trackers and entries that are only in the copy from ${savedAtText} will be gone for good.`,
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (isConfirmed) await runOperation('discard', actions.discardRecoveryCopy);
    },
  };
}
