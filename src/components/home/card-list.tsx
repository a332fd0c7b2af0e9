import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import type { TrackerMatch } from '@/lib/tracker-search';

import { FLOATING_BUTTON_CLEARANCE } from './floating-add-button';

export interface CardListProps {
  matches: readonly TrackerMatch[];
  renderCard(match: TrackerMatch): ReactElement;
  header: ReactElement;
  footer: ReactElement;
}

const FIXED_SCROLL_POSITION = { disabled: true };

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
      ref={listRef}
      testID="tracker-list"
      data={matches}
      keyExtractor={({ tracker }) => tracker.id}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={cardListStyles.content}
    />
  );
}

export const cardListStyles = StyleSheet.create({
  content: { paddingHorizontal: LAYOUT.screenMargin, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

const styles = StyleSheet.create({ gap: { height: LAYOUT.cardGap } });
