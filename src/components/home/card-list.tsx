import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import type { TrackerMatch } from '@/lib/tracker-search';

import { SEARCH_LIST_PROPS } from '../layout/list-props';
import { FLOATING_BUTTON_INSET } from './floating-add-button';

interface CardListProps {
  matches: readonly TrackerMatch[];
  renderCard(match: TrackerMatch): ReactElement;
  header: ReactElement;
  footer: ReactElement;
}

function CardGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** Home's virtualized list. It scrolls to the top when `query` changes. */
export function CardList({
  matches,
  renderCard,
  header,
  footer,
  query,
}: CardListProps & { query: string }): ReactNode {
  const listRef = useRef<FlashListRef<TrackerMatch>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query]);
  return (
    <FlashList
      {...SEARCH_LIST_PROPS}
      ref={listRef}
      testID="tracker-list"
      data={matches}
      keyExtractor={({ tracker }) => tracker.id}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={cardListStyles.content}
    />
  );
}

export const cardListStyles = StyleSheet.create({
  content: { paddingHorizontal: LAYOUT.screenMargin, paddingBottom: FLOATING_BUTTON_INSET },
});

const styles = StyleSheet.create({ gap: { height: LAYOUT.cardGap } });
