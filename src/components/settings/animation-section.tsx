import type { ReactNode } from 'react';

import { ANIMATIONS } from '@/constants/animations';
import { useAppState } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { ListGroup, ListRow } from '../base/list-group';
import { SectionLabel } from '../base/section-label';
import { AnimationSwitch } from './animation-switch';

export function AnimationSection(): ReactNode {
  const navigation = useAppNavigation();
  const animationId = useAppState((state) => state.settings.animationId);
  return (
    <>
      <SectionLabel label="When you log" />
      <ListGroup>
        <AnimationSwitch />
        <ListRow
          icon="auto-fix"
          label="Style"
          value={ANIMATIONS[animationId].label}
          onPress={() => navigation.navigate('AnimationStyle')}
        />
      </ListGroup>
    </>
  );
}
