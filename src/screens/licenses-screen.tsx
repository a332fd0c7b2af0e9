import type { ReactNode } from 'react';

import { LicenseGroup } from '@/components/about/license-group';
import { AppText } from '@/components/base/app-text';
import { Screen, ScreenScrollView } from '@/components/layout/screen';

import licenses from '../../assets/licenses.json';

export function LicensesScreen(): ReactNode {
  return (
    <Screen title="Licenses">
      <ScreenScrollView>
        <AppText tone="textSecondary">
          Awhile is built with these open-source fonts and packages.
        </AppText>
        {licenses.map((license) => (
          <LicenseGroup key={license.id} {...license} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
