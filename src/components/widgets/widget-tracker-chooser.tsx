import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { MIN_SEARCHABLE_TRACKER_COUNT } from '@/constants/limits';
import type { DayNumber } from '@/lib/days';
import { createTextMatcher, formatCount } from '@/lib/text';
import { getWidgetCount } from '@/lib/widgets/count';
import { findWidgetTracker } from '@/lib/widgets/slots';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot';

import { AppText } from '../base/app-text';
import { ListGroup } from '../base/list-group';
import { RadioRow } from '../base/radio-row';
import { SearchField } from '../base/search-field';
import { WidgetTile } from './widget-tile';

/** The list is not virtualized, so a search finds the trackers past this count. */
const MAX_ROW_COUNT = 40;

interface WidgetTrackerChooserProps {
  snapshot: WidgetSnapshot;
  today: DayNumber;
  /** `null`, or an id that `snapshot` lacks, selects "Automatic". */
  selectedId: string | null;
  automaticDescription: string;
  onSelect(trackerId: string | null): void;
}

export function WidgetTrackerChooser({
  snapshot,
  today,
  selectedId,
  automaticDescription,
  onSelect,
}: WidgetTrackerChooserProps): ReactNode {
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const matches = snapshot.filter((tracker) => matchesQuery(tracker.name));
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  return (
    <View style={styles.container}>
      {snapshot.length >= MIN_SEARCHABLE_TRACKER_COUNT && (
        <SearchField label="Search trackers" value={query} onChangeText={setQuery} />
      )}
      <ListGroup>
        <RadioRow
          label="Automatic"
          description={automaticDescription}
          leading={<WidgetTile tracker={null} />}
          isSelected={findWidgetTracker(snapshot, selectedId) === undefined}
          onPress={() => onSelect(null)}
        />
        {matches.slice(0, MAX_ROW_COUNT).map((tracker) => (
          <RadioRow
            key={tracker.trackerId}
            label={tracker.name}
            description={getWidgetCount(tracker, today).sentence}
            leading={<WidgetTile tracker={tracker} />}
            isSelected={tracker.trackerId === selectedId}
            onPress={() => onSelect(tracker.trackerId)}
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <AppText variant="bodySmall" tone="textMuted" isCentered>
          Search to find {formatCount(hiddenCount, 'more tracker')}.
        </AppText>
      )}
      {matches.length === 0 && (
        <AppText variant="bodySmall" tone="textMuted" isCentered>
          {snapshot.length === 0
            ? 'Trackers that you add appear here.'
            : 'No tracker has that name.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: LAYOUT.cardGap } });
