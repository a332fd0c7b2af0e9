import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { IconDefinition } from '@/constants/tracker-icons';
import { useAppState } from '@/hooks/use-app';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import type { TrackerDraft } from '@/lib/drafts';
import { getSuggestedIcons } from '@/lib/style-options';
import { resolveIconName } from '@/lib/tracker-icons';

import { SECTION_ACTION_STYLE, SectionLabel } from '../base/section-label';
import { TextButton } from '../base/text-button';
import { IconGrid, useIconGridLayout } from './icon-grid';
import { IconSheet } from './icon-sheet';

export function IconField({ savedIcon }: { savedIcon: string | undefined }): ReactNode {
  const { field } = useController<TrackerDraft, 'icon'>({ name: 'icon' });
  const category = useWatch<TrackerDraft, 'category'>({ name: 'category' });
  const color = useWatch<TrackerDraft, 'color'>({ name: 'color' });
  const isPremium = useAppState((state) => state.isPremium);
  const { requirePremium } = usePremiumGate();
  const { columnCount } = useIconGridLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The pinned icon changes only when the selection leaves the row, so a tap never reorders it.
  const selectedName = resolveIconName(field.value);
  const [pinnedName, setPinnedName] = useState(selectedName);
  const suggestedIcons = getSuggestedIcons(category, pinnedName, columnCount);
  if (!suggestedIcons.some(({ name }) => name === selectedName)) setPinnedName(selectedName);

  function isLocked(icon: IconDefinition): boolean {
    return icon.isPremium && !isPremium && icon.name !== savedIcon;
  }

  async function selectIcon(icon: IconDefinition): Promise<void> {
    setIsSheetOpen(false);
    if (!isLocked(icon) || (await requirePremium('icon'))) field.onChange(icon.name);
  }

  const selection = { selectedName, color, isLocked, onSelect: selectIcon };
  return (
    <>
      <SectionLabel
        label="Icon"
        trailing={
          <TextButton
            label="See all"
            aria-label="See all icons"
            onPress={() => setIsSheetOpen(true)}
            style={SECTION_ACTION_STYLE}
          />
        }
      />
      <IconGrid label="Icon" icons={suggestedIcons} selection={selection} />
      {isSheetOpen && (
        <IconSheet
          category={category}
          selection={selection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
