import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { TrackerDraft } from '@/lib/drafts';

import { SectionLabel } from '../base/section-label';
import { EntryTimeField } from '../entry-form/entry-time-field';

export function LastDoneField(): ReactNode {
  const { field, fieldState } = useController<TrackerDraft, 'lastDoneAt'>({ name: 'lastDoneAt' });
  return (
    <>
      <SectionLabel label="Last done" trailing="Optional" />
      <EntryTimeField
        isOptional
        label="Last done"
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </>
  );
}
