import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAddTracker } from '@/hooks/use-add-tracker';
import { MIN_ESTIMATE_ENTRY_COUNT } from '@/lib/history/history';

import { AppText } from '../base/app-text';
import { Button } from '../base/button';
import { Card } from '../base/card';

/** Takes the place of the "Coming up" list while no tracker has a due date. */
export function NoEstimatesCard({ hasActiveTracker }: { hasActiveTracker: boolean }): ReactNode {
  const { openTemplates } = useAddTracker();
  return (
    <Card style={styles.card}>
      <AppText tone="textSecondary">
        Once a tracker has {MIN_ESTIMATE_ENTRY_COUNT} entries, its estimated next date appears here.
      </AppText>
      {!hasActiveTracker && (
        <Button kind="secondary" icon="plus" label="Add a tracker" onPress={openTemplates} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
