import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { MIN_SEARCHABLE_TRACKER_COUNT } from '@/constants/limits';
import { useAppState, useToday } from '@/hooks/use-app';
import { useSortedTrackers } from '@/hooks/use-sorted-trackers';
import { formatDaysSince } from '@/lib/history/captions';
import { getDaysSinceLastEntry } from '@/lib/history/history';
import type { Tracker } from '@/lib/model';
import { createTextMatcher } from '@/lib/text';
import { getHistory } from '@/lib/tracker-data';

import { EmptyState } from '../base/empty-state';
import { SearchField } from '../base/search-field';
import { SEARCH_LIST_PROPS } from '../layout/list-props';
import { useContentPadding } from '../layout/screen';
import { TrackerRow } from './tracker-row';

/** The active trackers by name, with a search field when they are many. */
export function TrackerChooser({ onChoose }: { onChoose(trackerId: string): void }): ReactNode {
  const today = useToday();
  const contentPadding = useContentPadding();
  const histories = useAppState((state) => state.histories);
  const trackers = useSortedTrackers('name').filter((tracker) => !tracker.archived);
  const [query, setQuery] = useState('');
  const isMatch = createTextMatcher(query);
  const matches = query === '' ? trackers : trackers.filter((tracker) => isMatch(tracker.name));
  const listRef = useRef<FlashListRef<Tracker>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query]);

  function formatCaption(trackerId: string): string {
    return formatDaysSince(getDaysSinceLastEntry(getHistory(histories, trackerId), today));
  }

  return (
    <>
      {trackers.length >= MIN_SEARCHABLE_TRACKER_COUNT && (
        <View style={styles.search}>
          <SearchField label="Search trackers" value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlashList
        {...SEARCH_LIST_PROPS}
        ref={listRef}
        data={matches}
        keyExtractor={(tracker) => tracker.id}
        renderItem={({ item: tracker, index }) => (
          <TrackerRow
            testID="tracker-choice"
            tracker={tracker}
            caption={formatCaption(tracker.id)}
            isCaptionBelow
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            onPress={() => onChoose(tracker.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="Nothing found"
            message={`No active tracker matches “${query.trim()}”.`}
          />
        }
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={contentPadding}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: LAYOUT.screenMargin, marginTop: 2, marginBottom: LAYOUT.cardGap },
});
