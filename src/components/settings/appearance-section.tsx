import type { ReactNode } from 'react';

import { reportResult } from '@/hooks/toast';
import { useActions, useAppState } from '@/hooks/use-app';
import type { AppearanceSetting } from '@/lib/model';

import type { Option } from '../base/pills';
import { SectionLabel } from '../base/section-label';
import { SegmentedControl } from '../base/segmented-control';

const OPTIONS: Option<AppearanceSetting>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactNode {
  const actions = useActions();
  const appearance = useAppState((state) => state.settings.appearance);
  return (
    <>
      <SectionLabel label="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={OPTIONS}
        value={appearance}
        onChange={async (value) =>
          reportResult(await actions.updateSettings({ appearance: value }))
        }
      />
    </>
  );
}
