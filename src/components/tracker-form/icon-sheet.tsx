import { Fragment, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CATEGORY_LABELS, type Category } from '@/constants/categories';
import { searchIcons } from '@/lib/style-options';

import { Button } from '../base/button';
import { EmptyState } from '../base/empty-state';
import { SearchField } from '../base/search-field';
import { SectionLabel } from '../base/section-label';
import { Sheet } from '../base/sheet';
import { IconGrid, type IconSelection } from './icon-grid';

/** The sheet follows its content's height. A minimum keeps the search field still while typing. */
const MIN_HEIGHT_RATIO = 0.85;

interface IconSheetProps {
  /** The category that is listed first. */
  category: Category;
  selection: IconSelection;
  onClose(): void;
}

export function IconSheet({ category, selection, onClose }: IconSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const sections = searchIcons(query, category);
  return (
    <Sheet title="Choose an icon" onClose={onClose}>
      <View style={{ minHeight: height * MIN_HEIGHT_RATIO }}>
        <SearchField label="Search icons" value={query} onChangeText={setQuery} />
        {sections.map((section) => (
          <Fragment key={section.category}>
            <SectionLabel label={CATEGORY_LABELS[section.category]} />
            <IconGrid
              label={`${CATEGORY_LABELS[section.category]} icons`}
              icons={section.icons}
              selection={selection}
            />
          </Fragment>
        ))}
        {sections.length === 0 && (
          <View>
            <EmptyState
              icon="search"
              title="No icons found"
              message="Try a simpler word, such as “water” or “car”."
            >
              <Button kind="secondary" label="Show all icons" onPress={() => setQuery('')} />
            </EmptyState>
          </View>
        )}
      </View>
    </Sheet>
  );
}
