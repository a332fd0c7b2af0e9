import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { CATEGORIES, CATEGORY_LABELS } from '@/constants/categories';
import type { TrackerDraft } from '@/lib/drafts';

import { PillGroup } from '../base/pills';
import { SectionLabel } from '../base/section-label';

const OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export function CategoryField(): ReactNode {
  const { field } = useController<TrackerDraft, 'category'>({ name: 'category' });
  return (
    <>
      <SectionLabel label="Category" />
      <PillGroup
        isWrapped
        label="Category"
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
