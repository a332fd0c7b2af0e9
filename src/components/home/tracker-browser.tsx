import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { useMoveTracker } from '@/hooks/use-move-tracker';
import { useTrackerList } from '@/hooks/use-tracker-list';
import type { TrackerMatch } from '@/lib/tracker-search';

import { IconButton } from '../base/icon-button';
import { SearchField } from '../base/search-field';
import { TextButton } from '../base/text-button';
import { TabScreen } from '../layout/tab-screen';
import { TrackerCard } from '../tracker-card/tracker-card';
import { ArchivedCard } from './archived-card';
import { CardList, cardListStyles } from './card-list';
import { FloatingAddButton } from './floating-add-button';
import { HomeBanners } from './home-banners';
import { ListHeader } from './list-header';
import { NoMatches } from './no-matches';
import { SnoozeAllButton } from './snooze-all-button';
import { SortableTrackerList } from './sortable-tracker-list';

/** A draggable list mounts every card, so a longer one uses the ReorderTrackers route. */
const MAX_DRAGGABLE_CARD_COUNT = 20;

/** Home with at least one tracker: search, filters and the cards. */
export function TrackerBrowser(): ReactNode {
  const navigation = useAppNavigation();

  const { matches, filter, categories, sortMode, logTracker, updateFilter } = useTrackerList();
  const moveTracker = useMoveTracker(filter.category);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const canReorder =
    sortMode === 'manual' && !filter.isArchive && !isSearchOpen && matches.length > 1;
  const isDraggable = canReorder && matches.length <= MAX_DRAGGABLE_CARD_COUNT;

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    updateFilter({ query: '' });
  }

  function renderCard({ tracker, matchingNote }: TrackerMatch): ReactElement {
    const CardComponent = tracker.archived ? ArchivedCard : TrackerCard;
    return (
      <CardComponent
        tracker={tracker}
        matchingNote={matchingNote}

        onLog={logTracker}
        onMove={canReorder ? moveTracker : undefined}
      />
    );
  }

  const header = (
    <>
      <ListHeader
        isArchive={filter.isArchive}
        category={filter.category}
        categories={categories}
        sortMode={sortMode}
        onFilterChange={updateFilter}
      />
      {canReorder && !isDraggable && (
        <TextButton
          icon="menu"
          label="Reorder trackers"
          onPress={() => navigation.navigate('ReorderTrackers')}
        />
      )}
      <HomeBanners hasLoggableCards={!filter.isArchive && matches.length > 0} />
    </>
  );
  const footer = (
    <>{matches.length === 0 && <NoMatches filter={filter} onFilterChange={updateFilter} />}</>
  );

  return (
    <TabScreen
      headerAction={
        <>
          <SnoozeAllButton />
          <IconButton
            kind="header"
            icon={isSearchOpen ? 'x' : 'search'}
            label={isSearchOpen ? 'Close search' : 'Search'}
            onPress={toggleSearch}
          />
        </>
      }
    >
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label="Search names and notes"
            value={filter.query}
            onChangeText={(query) => updateFilter({ query })}
          />
        </View>
      )}
      {isDraggable ? (
        <SortableTrackerList
          trackers={matches.map((match) => match.tracker)}
          onMove={moveTracker}
          renderTracker={(tracker) => renderCard({ tracker })}
          header={header}
          contentStyle={cardListStyles.content}
        />
      ) : (
        <CardList
          matches={matches}
          renderCard={renderCard}
          header={header}
          footer={footer}
          query={filter.query}
        />
      )}
      <FloatingAddButton />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: LAYOUT.screenMargin, paddingTop: 12, paddingBottom: 4 },
});
