import type { ReactNode } from 'react';

import { Button } from '../base/button';
import { FieldError } from '../base/field-error';
import { useExport } from './use-export';

/** Exports JSON from the crash fallback, where Settings may be out of reach. */
export function ExportFallbackButton(): ReactNode {
  const { activeFormat, errorMessage, startExport } = useExport();
  return (
    <>
      <Button
        kind="secondary"
        label="Export your data"
        isBusy={activeFormat !== null}
        onPress={() => startExport('json')}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
