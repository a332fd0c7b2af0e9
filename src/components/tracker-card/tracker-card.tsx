import { memo, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { LAYOUT } from '@/constants/layout';
import { useHistory } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCompletion } from '@/hooks/use-completion';
import { useHoldGesture } from '@/hooks/use-hold-gesture';
import { showHoldHint, type LogTracker } from '@/hooks/use-log-tracker';
import { useTrackerPalette } from '@/hooks/use-theme';
import type { Tracker } from '@/lib/model';

import { CompletionAnimation } from '../completion/completion-animation';
import { ACTIVATE_ACTIONS, LOG_ACTION, MOVE_ACTIONS } from '../logging/accessibility-actions';
import { HoldFill } from '../logging/hold-fill';
import { TrackerCardView } from './tracker-card-view';

const INNER_RADIUS = LAYOUT.cardRadius - 1;

export interface TrackerCardProps {
  tracker: Tracker;
  matchingNote?: string;
  onLog: LogTracker;
  /** Set in manual sort. */
  onMove?(tracker: Tracker, offset: -1 | 1): void;
}

/** A card that opens Detail on a tap and logs on a hold. */
export const TrackerCard = memo(function TrackerCard({
  tracker,
  matchingNote,
  onLog,
  onMove,
}: TrackerCardProps): ReactNode {
  const navigation = useAppNavigation();
  const history = useHistory(tracker.id);
  const palette = useTrackerPalette(tracker.color);
  const { logWithCompletion, loggedEntry } = useCompletion(onLog);
  const openDetail = (): void => navigation.navigate('TrackerDetail', { trackerId: tracker.id });
  const { gesture, progress } = useHoldGesture({
    testId: tracker.id,
    isHoldEnabled: !tracker.archived,
    onHold: () => logWithCompletion(tracker),
    onTap: openDetail,
    onEarlyRelease: showHoldHint,
  });

  const accessibilityActions = [
    ...ACTIVATE_ACTIONS,
    ...(tracker.archived ? [] : [LOG_ACTION]),
    ...(onMove ? MOVE_ACTIONS : []),
  ];

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'activate') openDetail();
    else if (actionName === 'log') logWithCompletion(tracker);
    else onMove?.(tracker, actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <TrackerCardView
          testID="tracker-card"
          role="button"
          tracker={tracker}
          history={history}
          matchingNote={matchingNote}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
          onAccessibilityTap={openDetail}
        >
          <HoldFill progress={progress} color={palette.tile} borderRadius={INNER_RADIUS} />
          {/* The list can recycle this card for another tracker during the animation. */}
          {loggedEntry?.trackerId === tracker.id && (
            <CompletionAnimation
              key={loggedEntry.id}
              color={tracker.color}
              borderRadius={INNER_RADIUS}
            />
          )}
        </TrackerCardView>
      </View>
    </GestureDetector>
  );
});
