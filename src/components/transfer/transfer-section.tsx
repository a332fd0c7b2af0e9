import type { ReactNode } from 'react';

export function TransferSection(): ReactNode {
  return null;
}
