import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS, type Category } from '@/constants/categories';
import { LAYOUT } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useAddTracker } from '@/hooks/use-add-tracker';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { getTemplateSections, TEMPLATE_CATEGORIES } from '@/lib/template-sections';

import { Button } from '../base/button';
import { CategoryPills } from '../base/category-pills';
import { EmptyState } from '../base/empty-state';
import { SearchField } from '../base/search-field';
import { SectionLabel } from '../base/section-label';
import { ScreenScrollView } from '../layout/screen';
import { BlankTrackerButton } from './blank-tracker-button';
import { TemplateCard } from './template-card';

export function TemplateList(): ReactNode {
  const { openNewTrackerForm } = useAddTracker();
  const isLargeText = useIsLargeText();
  const [category, setCategory] = useState<Category | null>(null);
  const [query, setQuery] = useState('');
  const queryAsName = query.trim().slice(0, MAX_NAME_LENGTH);
  const sections = getTemplateSections(category, query);

  return (
    <ScreenScrollView keyboardDismissMode="on-drag" automaticallyAdjustKeyboardInsets>
      <View style={styles.header}>
        <BlankTrackerButton onPress={() => openNewTrackerForm()} />
        <SearchField label="Search templates" value={query} onChangeText={setQuery} />
        <CategoryPills categories={TEMPLATE_CATEGORIES} value={category} onChange={setCategory} />
      </View>
      {sections.map((section) => (
        <View key={section.category}>
          <SectionLabel label={CATEGORY_LABELS[section.category]} />
          <View style={styles.grid}>
            {section.templates.map((template) => (
              <View key={template.id} style={[styles.cell, !isLargeText && styles.halfWidth]}>
                <TemplateCard
                  template={template}
                  onPress={() => openNewTrackerForm({ templateId: template.id })}
                />
              </View>
            ))}
          </View>
        </View>
      ))}
      {sections.length === 0 && (
        <View>
          <EmptyState
            icon="search"
            title="No template for that"
            message="You can track anything. Start a tracker with this name instead."
          >
            <Button
              label={`Create “${queryAsName}”`}
              onPress={() => openNewTrackerForm({ name: queryAsName })}
            />
          </EmptyState>
        </View>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  header: { gap: LAYOUT.cardGap, marginTop: 2, marginBottom: -4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -LAYOUT.cardGap / 2 },
  cell: { width: '100%', padding: LAYOUT.cardGap / 2 },
  halfWidth: { width: '50%' },
});
