import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';

/** Puts the content of a `trailing` button on the label's line, inside its 44 pt target. */
export const SECTION_ACTION_STYLE = { paddingTop: 10 };

interface SectionLabelProps {
  label: string;
  /** A caption or a text button at the end of the row. */
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" tone="textMuted" style={styles.label}>
        {label}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="caption" tone="textMuted" style={styles.caption}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  label: { flexShrink: 1, paddingTop: 18, paddingBottom: 8 },
  caption: { paddingTop: 18, paddingBottom: 8 },
});
