import type { ReactNode } from 'react';

import { AppIdentity } from '@/components/about/app-identity';
import { ListGroup, ListRow } from '@/components/base/list-group';
import { Screen, ScreenScrollView } from '@/components/layout/screen';
import type { ScreenProps } from '@/hooks/use-app-navigation';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  return (
    <Screen title="About">
      <ScreenScrollView>
        <AppIdentity />
        <ListGroup>
          <ListRow icon="shield" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <ListRow icon="file-text" label="Terms" onPress={() => navigation.navigate('Terms')} />
          <ListRow icon="code" label="Licenses" onPress={() => navigation.navigate('Licenses')} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
