import type { ReactNode } from 'react';

export function AnimationSection(): ReactNode {
  return null;
}
