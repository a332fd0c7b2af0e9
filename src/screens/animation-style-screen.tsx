import type { ReactNode } from 'react';

export function AnimationStyleScreen(): ReactNode {
  return null;
}
