import { resolveSlots } from '@/lib/widgets/slots';

import { convertToKebabCase } from './builders';
import { getTimeDaysAgo } from './time';

export const LONG_NAME = 'Descale the espresso machine and replace its water filter to';

/** Returns a snapshot item whose id is its name in kebab case. `daysAgo` is `null` for no entry. */
export function buildWidgetTracker(name, daysAgo) {
  return {
    trackerId: convertToKebabCase(name),
    name,
    icon: 'sprout-outline',
    color: '#34D399',
    lastOccurredAt: daysAgo === null ? null : new Date(getTimeDaysAgo(daysAgo)).toISOString(),
    daysSince: daysAgo,
  };
}

export function buildWidgetData(snapshot, assignments = [null, null, null, null]) {
  return { snapshot, slots: resolveSlots(snapshot, assignments), themeId: 'ocean' };
}

/** Returns every node of a native widget tree, depth first. */
export function flattenNodes(node) {
  if (Array.isArray(node)) return node.flatMap(flattenNodes);
  if (!node?.type) return [];
  return [node, ...flattenNodes(node.children ?? node.props.children)];
}
