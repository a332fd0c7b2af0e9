import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { LAYOUT } from '@/constants/layout';
import { useServices } from '@/hooks/use-app';
import type { MoveTracker } from '@/hooks/use-move-tracker';
import type { Tracker } from '@/lib/model';

import { Icon } from '../base/icon';

interface SortableTrackerListProps {
  trackers: Tracker[];
  renderTracker(tracker: Tracker): ReactElement;
  header?: ReactElement;
  onMove: MoveTracker;
  contentStyle: StyleProp<ViewStyle>;
}

/** A list whose rows are dragged by a handle. It mounts every row. */
export function SortableTrackerList({
  trackers,
  renderTracker,
  header,
  onMove,
  contentStyle,
}: SortableTrackerListProps): ReactNode {
  const { haptics } = useServices();

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dragged order until it is mounted anew, also if that order was not saved.
  const [failureCount, setFailureCount] = useState(0);

  async function saveMove(fromIndex: number, toIndex: number): Promise<void> {
    if (fromIndex === toIndex) return;
    const isSaved = await onMove(trackers[fromIndex]!, toIndex - fromIndex);
    if (!isSaved) setFailureCount(failureCount + 1);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      {header}
      <Sortable.Grid
        key={failureCount}
        customHandle
        data={trackers}
        rowGap={LAYOUT.cardGap}
        scrollableRef={scrollRef}
        dragActivationDelay={0}
        // A handle drags at once, so a fast first movement must not cancel it.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        inactiveItemOpacity={0.7}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => haptics.playSelection()}
        onDragEnd={({ fromIndex, toIndex }) => void saveMove(fromIndex, toIndex)}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <View style={styles.tracker}>{renderTracker(item)}</View>
            <Sortable.Handle>
              <View aria-hidden testID="drag-handle" style={styles.handle}>
                <Icon name="menu" tone="textMuted" />
              </View>
            </Sortable.Handle>
          </View>
        )}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -12 },
  tracker: { flex: 1 },
  handle: { width: LAYOUT.touchTarget, height: 48, alignItems: 'center', justifyContent: 'center' },
});
