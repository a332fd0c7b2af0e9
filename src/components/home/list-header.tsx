import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/constants/categories';
import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import type { SortMode } from '@/lib/model';

import { CategoryPills } from '../base/category-pills';
import { Pill } from '../base/pills';
import { TextButton } from '../base/text-button';
import { TabTitle } from '../layout/tab-screen';
import { SORT_OPTIONS, SortSheet } from './sort-sheet';

interface ListHeaderProps {
  isArchive: boolean;
  category: Category | null;
  categories: readonly Category[];
  sortMode: SortMode;
  onFilterChange(changes: { isArchive?: boolean; category?: Category | null }): void;
}

export function ListHeader({
  isArchive,
  category,
  categories,
  sortMode,
  onFilterChange,
}: ListHeaderProps): ReactNode {
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const theme = useTheme();
  const sortLabel = SORT_OPTIONS[sortMode].label;
  return (
    <View>
      <TabTitle
        title={isArchive ? 'Archive' : 'Your trackers'}
        action={
          <TextButton
            icon="swap-vertical"
            label={sortLabel}
            aria-label={`Sort by, ${sortLabel}`}
            onPress={() => setIsSortSheetOpen(true)}
          />
        }
      />
      <View style={styles.filters}>
        <CategoryPills
          categories={categories}
          value={category}
          onChange={(value) => onFilterChange({ category: value })}
          style={styles.pills}
        />
        <View style={[styles.divider, { backgroundColor: theme.border }]} />
        <Pill
          icon="archive"
          aria-label="Archived"
          aria-selected={isArchive}
          isSelected={isArchive}
          onPress={() => onFilterChange({ isArchive: !isArchive, category: null })}
        />
      </View>
      {isSortSheetOpen && (
        <SortSheet sortMode={sortMode} onClose={() => setIsSortSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', alignItems: 'center' },
  divider: { width: 1, height: 34, marginEnd: 8 },
  pills: { flexGrow: 1, flexBasis: 0, marginHorizontal: 0, marginStart: -LAYOUT.screenMargin },
});
