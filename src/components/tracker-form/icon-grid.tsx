import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import type { IconDefinition } from '@/constants/tracker-icons';
import { useTheme, useTrackerPalette } from '@/hooks/use-theme';

import { LockBadge } from '../base/lock-badge';
import { OptionButton } from '../base/option-button';
import { TrackerIcon } from '../base/tracker-icon';

const GAP = 7;

/** The state of the icon choice, shared by the form's row and the sheet. */
export interface IconSelection {
  selectedName: string;
  /** The tracker color, which the selected icon takes. */
  color: string;
  isLocked(icon: IconDefinition): boolean;
  onSelect(icon: IconDefinition): void;
}

interface IconGridProps {
  label: string;
  icons: readonly IconDefinition[];
  selection: IconSelection;
}

/** Fits as many tiles of at least the minimum touch target as the screen's width allows. */
export function useIconGridLayout(): { columnCount: number; tileSize: number } {
  const rowWidth = useWindowDimensions().width - 2 * LAYOUT.screenMargin + GAP;
  const columnCount = Math.floor(rowWidth / (LAYOUT.touchTarget + GAP));
  return { columnCount, tileSize: Math.floor(rowWidth / columnCount - GAP) };
}

export function IconGrid({ label, icons, selection }: IconGridProps): ReactNode {
  const theme = useTheme();
  const palette = useTrackerPalette(selection.color);
  const { tileSize } = useIconGridLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {icons.map((icon) => {
        const isSelected = icon.name === selection.selectedName;
        const isLocked = selection.isLocked(icon);
        return (
          <OptionButton
            key={icon.name}
            label={icon.label}
            isSelected={isSelected}
            isLocked={isLocked}
            onPress={() => selection.onSelect(icon)}
            style={[
              styles.tile,
              { width: tileSize, height: tileSize },
              isSelected
                ? { backgroundColor: palette.tile, borderColor: palette.icon, borderWidth: 2 }
                : { backgroundColor: theme.card, borderColor: theme.border },
            ]}
          >
            <TrackerIcon
              icon={icon.name}
              size={24}
              color={isSelected ? palette.icon : theme.textSecondary}
            />
            {isLocked && <LockBadge />}
          </OptionButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { alignItems: 'center', borderRadius: 12, borderWidth: 1 },
});
