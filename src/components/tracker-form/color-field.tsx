import type { ReactNode } from 'react';

export function ColorField(_props: { savedColor: string | undefined }): ReactNode {
  return null;
}
