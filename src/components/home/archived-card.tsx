import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnarchive } from '@/hooks/use-unarchive';

import { TextButton } from '../base/text-button';
import { TrackerCard, type TrackerCardProps } from '../tracker-card/tracker-card';

export function ArchivedCard(props: TrackerCardProps): ReactNode {
  const unarchiveTracker = useUnarchive();
  return (
    <View>
      <TrackerCard {...props} />
      <TextButton
        icon="rotate-ccw"
        label="Unarchive"
        aria-label={`Unarchive ${props.tracker.name}`}
        onPress={() => unarchiveTracker(props.tracker)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', paddingHorizontal: 14, marginBottom: -6 },
});
