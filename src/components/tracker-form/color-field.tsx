import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useAppState } from '@/hooks/use-app';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import type { TrackerDraft } from '@/lib/drafts';
import { isPremiumColor } from '@/lib/premium/gates';
import { getColorOptions } from '@/lib/style-options';

import { SectionLabel } from '../base/section-label';
import { ColorSwatches } from './color-swatches';
import { CustomColorButton } from './custom-color-button';
import { CustomColorSheet } from './custom-color-sheet';

export function ColorField({ savedColor }: { savedColor: string | undefined }): ReactNode {
  const { field } = useController<TrackerDraft, 'color'>({ name: 'color' });
  const isPremium = useAppState((state) => state.isPremium);
  const { requirePremium } = usePremiumGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [customColor, setCustomColor] = useState<string>();

  function isLocked(hex: string): boolean {
    return isPremiumColor(hex) && !isPremium && hex !== savedColor;
  }

  async function selectColor(hex: string): Promise<void> {
    if (!isLocked(hex) || (await requirePremium('color'))) field.onChange(hex);
  }

  function submitCustomColor(hex: string): void {
    setIsSheetOpen(false);
    setCustomColor(hex);
    field.onChange(hex);
  }

  return (
    <>
      <SectionLabel
        label="Color"
        trailing={
          <CustomColorButton
            isLocked={!isPremium}
            onPress={async () => setIsSheetOpen(await requirePremium('color'))}
          />
        }
      />
      <ColorSwatches
        options={getColorOptions([customColor, savedColor])}
        value={field.value}
        isLocked={isLocked}
        onSelect={selectColor}
      />
      {isSheetOpen && (
        <CustomColorSheet
          initialColor={field.value}
          onSubmit={submitCustomColor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
