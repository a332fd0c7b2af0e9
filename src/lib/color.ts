import { colord } from 'colord';

export function setAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toHex();
}
