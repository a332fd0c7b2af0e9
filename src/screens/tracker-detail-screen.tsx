import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { IconButton } from '@/components/base/icon-button';
import { DaysSinceHero } from '@/components/detail/days-since-hero';
import { DetailActions } from '@/components/detail/detail-actions';
import { EntryList } from '@/components/detail/entry-list';
import { EstimateCard } from '@/components/detail/estimate-card';
import { StatisticsSection } from '@/components/detail/statistics-section';
import { Screen, ScreenScrollView } from '@/components/layout/screen';
import { PatternsSection } from '@/components/patterns/patterns-section';
import { LAYOUT } from '@/constants/layout';
import { useHistory, useTracker } from '@/hooks/use-app';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useCompletion } from '@/hooks/use-completion';
import { useLogTracker } from '@/hooks/use-log-tracker';

export function TrackerDetailScreen({
  navigation,
  route,
}: ScreenProps<'TrackerDetail'>): ReactNode {
  const { trackerId } = route.params;
  const tracker = useTracker(trackerId);
  const history = useHistory(trackerId);
  const { logWithCompletion, loggedEntry } = useCompletion(useLogTracker());
  // The figures that read the whole history follow a change one render later than the count.
  const deferredHistory = useDeferredValue(history);

  if (!tracker) {
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="help-circle"
            title="Tracker not found"
            message="It may have been deleted."
          >
            <Button
              kind="secondary"
              label="Back to your trackers"
              onPress={() => navigation.popToTop()}
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title={tracker.name}
      headerAction={
        <IconButton
          icon="edit-2"
          label="Edit tracker"
          onPress={() => navigation.navigate('EditTracker', { trackerId })}
        />
      }
    >
      <EntryList
        entries={history.entries}
        header={
          <>
            <View style={styles.summary}>
              <DaysSinceHero tracker={tracker} history={history} loggedEntryId={loggedEntry?.id} />
              <DetailActions tracker={tracker} onLog={() => logWithCompletion(tracker)} />
              <EstimateCard tracker={tracker} history={history} />
            </View>
            <StatisticsSection history={deferredHistory} color={tracker.color} />
            <PatternsSection history={deferredHistory} color={tracker.color} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: LAYOUT.cardGap } });
