import { useState } from 'react';

import { useActions } from '@/hooks/use-app';
import type { ExportFormat } from '@/lib/export-file';

interface ExportControls {
  /** The format being exported. Disable the controls meanwhile: Android rejects a second share. */
  activeFormat: ExportFormat | null;
  errorMessage: string | undefined;
  startExport(format: ExportFormat): Promise<void>;
}

export function useExport(): ExportControls {
  const actions = useActions();
  const [activeFormat, setActiveFormat] = useState<ExportFormat | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function startExport(format: ExportFormat): Promise<void> {
    setActiveFormat(format);
    setErrorMessage(undefined);
    const result = await actions.exportData(format);
    setActiveFormat(null);
    if (!result.ok) setErrorMessage('Export failed, try again');
  }

  return { activeFormat, errorMessage, startExport };
}
