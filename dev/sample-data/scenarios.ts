import type { Timestamp } from '@/lib/model';
import type { KeyValueStorage } from '@/services/storage';

import { generateHouseholdDataset } from './household';
import { generateLargeDataset } from './large';
import { loadDataset, type Dataset } from './load-dataset';

const SCENARIOS = {
  empty: () => ({ trackers: [] }),
  household: generateHouseholdDataset,
  large: (now) => generateLargeDataset(now),
} satisfies Record<string, (now: Timestamp) => Dataset>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export function isScenarioName(name: string | null): name is ScenarioName {
  return SCENARIO_NAMES.includes(name as ScenarioName);
}

export function loadScenario(
  storage: KeyValueStorage,
  name: ScenarioName,
  now: Timestamp,
): Promise<void> {
  return loadDataset(storage, SCENARIOS[name](now));
}
