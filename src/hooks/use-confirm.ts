import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Shows a dialog and resolves to whether the user confirmed. */
export type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);
ConfirmContext.displayName = 'ConfirmContext';

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext);
}
