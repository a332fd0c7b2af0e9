import type { Category } from '@/constants/categories';

import bundledTemplates from '../../assets/templates.json';
import { formatCount } from './text';

export interface Template {
  id: string;
  name: string;
  icon: string;
  color: string;
  category: Category;
  suggestedReminderDays: number | null;
}

export const TEMPLATES = bundledTemplates as readonly Template[];

export function findTemplate(templateId: string | null | undefined): Template | undefined {
  return TEMPLATES.find((template) => template.id === templateId);
}

const CADENCE_UNITS = [
  { name: 'year', dayCount: 365 },
  { name: 'month', dayCount: 30 },
  { name: 'week', dayCount: 7 },
];

/** Uses the largest unit that divides `dayCount`: `Every week`, `Every 3 months`. */
export function formatCadence(dayCount: number): string {
  const unit = CADENCE_UNITS.find((candidate) => dayCount % candidate.dayCount === 0) ?? {
    name: 'day',
    dayCount: 1,
  };
  const unitCount = dayCount / unit.dayCount;
  return `Every ${unitCount === 1 ? unit.name : formatCount(unitCount, unit.name)}`;
}
