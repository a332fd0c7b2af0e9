import { parseKey } from './persistence/keys';
import type { AppState } from './state';

const MAX_LISTED_COUNT = 3;

function formatUnreadableKey(key: string, state: AppState): string {
  const storageKey = parseKey(key);
  switch (storageKey?.kind) {
    case 'entries':
      return `some entries of “${state.trackers.get(storageKey.id)?.name ?? 'a deleted tracker'}”`;
    case 'tracker':
      return "a tracker's name and settings";
    case 'settings':
      return 'your settings';
    case 'entitlement':
      return 'your Premium status';
    default:
      return 'data from a newer version of Awhile';
  }
}

/** Returns a sentence that tells the user what is unreadable, or `null` if nothing is. */
export function formatUnreadableData(state: AppState): string | null {
  if (state.unreadableKeys.length === 0) return null;
  const descriptions = [
    ...new Set(state.unreadableKeys.map((key) => formatUnreadableKey(key, state))),
  ];
  const remainder = descriptions.length > MAX_LISTED_COUNT ? ', and more' : '';
  return `This affects ${descriptions.slice(0, MAX_LISTED_COUNT).join(', ')}${remainder}.`;
}
