import type { Files } from '@/services/files';
import type { KeyValueStorage } from '@/services/storage';

export function createBrowserFiles(_storage: KeyValueStorage): { files: Files; controls: object } {
  return { files: {}, controls: {} };
}
