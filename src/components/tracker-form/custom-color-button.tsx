import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { formatOptionLabel } from '../base/option-button';
import { SECTION_ACTION_STYLE } from '../base/section-label';
import { Touchable } from '../base/touchable';

const SECTOR_COUNT = 12;
const SECTOR_ANGLE = 360 / SECTOR_COUNT;
/** A sector of a circle of radius 10, slightly wider than `SECTOR_ANGLE` to leave no seam. */
const SECTOR_PATH = 'M0 0V-10A10 10 0 0 1 5.3 -8.48z';

function HueWheel(): ReactNode {
  return (
    <Svg aria-hidden width={18} height={18} viewBox="-10 -10 20 20">
      {Array.from({ length: SECTOR_COUNT }, (_, index) => (
        <Path
          key={index}
          d={SECTOR_PATH}
          fill={`hsl(${index * SECTOR_ANGLE}, 82%, 62%)`}
          transform={`rotate(${index * SECTOR_ANGLE})`}
        />
      ))}
    </Svg>
  );
}

interface CustomColorButtonProps {
  isLocked: boolean;
  onPress(): void;
}

export function CustomColorButton({ isLocked, onPress }: CustomColorButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={formatOptionLabel('Custom color', isLocked)}
      onPress={onPress}
      style={styles.button}
    >
      <HueWheel />
      <AppText variant="control" tone="accent">
        Custom
      </AppText>
      {isLocked && <Icon name="lock" size={12} tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, ...SECTION_ACTION_STYLE },
});
