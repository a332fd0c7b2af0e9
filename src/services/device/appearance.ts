import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '..';

export function createDeviceAppearance(): Appearance {
  return {
    setOverride: (appearance) =>
      NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setRootColor: (color) => void setBackgroundColorAsync(color),
  };
}
