import type { ReactNode } from 'react';

export function ThemeSection(): ReactNode {
  return null;
}
