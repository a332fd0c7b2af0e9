import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { ImportStepView } from '@/components/transfer/import-step-view';
import { useImportFlow } from '@/components/transfer/use-import-flow';
import { showToast } from '@/hooks/toast';

export function ImportScreen(): ReactNode {
  const flow = useImportFlow();
  // Leaving would hide a failed write.
  usePreventRemove(flow.step.kind === 'saving', () =>
    showToast({ message: 'The import is still being saved.' }),
  );
  return (
    <Screen title="Import">
      <ImportStepView flow={flow} />
    </Screen>
  );
}
