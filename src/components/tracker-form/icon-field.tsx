import type { ReactNode } from 'react';

export function IconField(_props: { savedIcon: string | undefined }): ReactNode {
  return null;
}
