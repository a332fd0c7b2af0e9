import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CATEGORY_LABELS, type Category } from '@/constants/categories';

import { PillGroup } from './pills';

interface CategoryPillsProps {
  categories: readonly Category[];
  /** `null` is "All". */
  value: Category | null;
  onChange(value: Category | null): void;
  style?: StyleProp<ViewStyle>;
}

export function CategoryPills({ categories, ...props }: CategoryPillsProps): ReactNode {
  const options = [
    { value: null, label: 'All' },
    ...categories.map((value) => ({ value, label: CATEGORY_LABELS[value] })),
  ];
  return <PillGroup label="Filter by category" options={options} {...props} />;
}
