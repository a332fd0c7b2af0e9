import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';

import { getEntryRows } from '@/lib/history/entry-rows';
import type { Entry } from '@/lib/model';
import { formatEntryCount } from '@/lib/text';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { SectionLabel } from '../base/section-label';
import { LIST_PROPS } from '../layout/list-props';
import { useContentPadding } from '../layout/screen';
import { EntryListRow } from './entry-list-row';

/** Rows are built a page at a time, so opening a long history costs no more than a short one. */
const PAGE_SIZE = 200;

/** The virtualized history, newest first, below `header`. */
export function EntryList({
  entries,
  header,
}: {
  entries: readonly Entry[];
  header: ReactElement;
}): ReactNode {
  const contentPadding = useContentPadding();
  const [maxEntryCount, setMaxEntryCount] = useState(PAGE_SIZE);
  const rows = getEntryRows(entries, maxEntryCount);
  const isGrouped = rows[0]?.kind === 'year';
  return (
    <FlashList
      {...LIST_PROPS}
      testID="entry-list"
      data={rows}
      keyExtractor={(row) => (row.kind === 'year' ? String(row.year) : row.entry.id)}
      getItemType={(row) => row.kind}
      renderItem={({ item: row, index }) =>
        row.kind === 'year' ? (
          <SectionLabel
            label={index === 0 ? `History · ${row.year}` : String(row.year)}
            trailing={formatEntryCount(row.entryCount)}
          />
        ) : (
          <EntryListRow {...row} isYearShown={!isGrouped} />
        )
      }
      onEndReached={() => {
        if (maxEntryCount < entries.length) setMaxEntryCount(2 * maxEntryCount);
      }}
      onEndReachedThreshold={3}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <>
          {header}
          {!isGrouped && (
            <SectionLabel
              label="History"
              trailing={entries.length > 0 && formatEntryCount(entries.length)}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <Card>
          <AppText tone="textSecondary">
            No entries yet. Each time you log this, it appears here.
          </AppText>
        </Card>
      }
    />
  );
}
