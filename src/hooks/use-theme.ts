import { createContext } from 'react';

import type { Theme } from '@/lib/theme';
import { getTrackerPalette, type TrackerPalette } from '@/lib/tracker-palette';

import { useRequiredContext } from './use-required-context';

export const ThemeContext = createContext<Theme | null>(null);
ThemeContext.displayName = 'ThemeContext';

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}

export function useTrackerPalette(color: string): TrackerPalette {
  const theme = useTheme();
  return getTrackerPalette(color, theme);
}
