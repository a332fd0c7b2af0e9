import type { Tracker } from '../model';
import { getNameKey, type ImportedTracker } from './dataset';

/**
 * Returns, per imported tracker, the stored trackers that can already hold its entries. The first
 * receives the new entries, and an empty list means that the tracker is new.
 *
 * Trackers match by id, then by name and category, then by name. No stored tracker matches twice.
 * A table cannot distinguish trackers of one name, so a tracker without an id matches all of them.
 */
export function matchTrackers(
  importedTrackers: readonly ImportedTracker[],
  storedTrackers: ReadonlyMap<string, Tracker>,
): Tracker[][] {
  const matches = importedTrackers.map(({ fields }): Tracker[] => {
    const tracker = storedTrackers.get(fields.id ?? '');
    return tracker ? [tracker] : [];
  });

  const matchedTrackers = new Set(matches.flat());
  const candidatesByNameKey = new Map<string, Tracker[]>();
  [...storedTrackers.values()]
    .filter((tracker) => !matchedTrackers.has(tracker))
    .sort((a, b) => Number(a.archived) - Number(b.archived) || a.sortIndex - b.sortIndex)
    .forEach((tracker) => {
      const nameKey = getNameKey(tracker.name);
      candidatesByNameKey.set(nameKey, [...(candidatesByNameKey.get(nameKey) ?? []), tracker]);
    });
  const getCandidates = (name: string): Tracker[] =>
    candidatesByNameKey.get(getNameKey(name)) ?? [];

  for (const isCategoryRequired of [true, false]) {
    importedTrackers.forEach(({ fields }, index) => {
      const match = matches[index]!;
      if (match.length > 0) return;
      const candidates = getCandidates(fields.name);
      const candidateIndex = candidates.findIndex(
        ({ category }) => !isCategoryRequired || category === fields.category,
      );
      if (candidateIndex >= 0) match.push(...candidates.splice(candidateIndex, 1));
    });
  }

  return importedTrackers.map(({ fields }, index) =>
    fields.id === undefined ? [...matches[index]!, ...getCandidates(fields.name)] : matches[index]!,
  );
}
