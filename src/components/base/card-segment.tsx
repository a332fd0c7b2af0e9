import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Divider } from './divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: theme.card, borderColor: theme.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: LAYOUT.cardPadding, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: LAYOUT.cardRadius,
    borderTopRightRadius: LAYOUT.cardRadius,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: LAYOUT.cardRadius,
    borderBottomRightRadius: LAYOUT.cardRadius,
  },
});
