import type { ReactNode } from 'react';

export function ChooseTrackerScreen(): ReactNode {
  return null;
}
