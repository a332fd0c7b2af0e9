import type { ReactNode } from 'react';

import { TemplateList } from '@/components/add-tracker/template-list';
import { Screen } from '@/components/layout/screen';

export function AddTrackerScreen(): ReactNode {
  return (
    <Screen title="Add tracker" dismissKind="close">
      <TemplateList />
    </Screen>
  );
}
