import type { ReactNode } from 'react';

export function ExportFallbackButton(): ReactNode {
  return null;
}
