import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useAddTracker } from '@/hooks/use-add-tracker';
import { useTheme } from '@/hooks/use-theme';
import { setAlpha } from '@/lib/color';

import { Icon } from '../base/icon';
import { Touchable } from '../base/touchable';

/** Bottom padding that lets the last row of a list scroll above the button. */
export const FLOATING_BUTTON_INSET = LAYOUT.floatingButtonSize + 2 * LAYOUT.screenMargin;

export function FloatingAddButton(): ReactNode {
  const { buttonFill } = useTheme();
  const { openTemplates } = useAddTracker();
  return (
    <Touchable
      aria-label="Add tracker"
      onPress={openTemplates}
      style={[
        styles.button,
        { backgroundColor: buttonFill, boxShadow: `0 6px 20px ${setAlpha(buttonFill, 0.45)}` },
      ]}
    >
      <Icon name="plus" size={26} tone="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: LAYOUT.screenMargin,
    bottom: LAYOUT.screenMargin,
    width: LAYOUT.floatingButtonSize,
    height: LAYOUT.floatingButtonSize,
    alignItems: 'center',
    borderRadius: LAYOUT.floatingButtonSize / 2,
  },
});
