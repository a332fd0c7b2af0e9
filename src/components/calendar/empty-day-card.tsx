import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAddTracker } from '@/hooks/use-add-tracker';

import { AppText } from '../base/app-text';
import { Button } from '../base/button';
import { Card } from '../base/card';

interface EmptyDayCardProps {
  isFuture: boolean;
  hasTracker: boolean;
}

export function EmptyDayCard({ isFuture, hasTracker }: EmptyDayCardProps): ReactNode {
  const { openTemplates } = useAddTracker();
  if (!hasTracker) {
    return (
      <Card style={styles.card}>
        <AppText tone="textSecondary">Add a tracker, and the days you log it appear here.</AppText>
        <Button kind="secondary" icon="plus" label="Add a tracker" onPress={openTemplates} />
      </Card>
    );
  }
  return (
    <Card>
      <AppText tone="textSecondary">
        {isFuture ? 'Nothing estimated for this day.' : 'No entries on this day.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
