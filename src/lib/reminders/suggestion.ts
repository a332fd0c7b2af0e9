import { MAX_REMINDER_DAYS } from '@/constants/limits';

import type { History } from '../history/history';
import { findTemplate } from '../templates';

interface ReminderSuggestion {
  dayCount: number;
  source: 'history' | 'template';
}

/** Prefers the tracker's own usual interval to its template's. */
export function getReminderSuggestion(
  history: History,
  templateId: string | null,
): ReminderSuggestion | null {
  const usualDays = history.estimate?.intervalDays ?? 0;
  if (usualDays >= 1 && usualDays <= MAX_REMINDER_DAYS)
    return { dayCount: usualDays, source: 'history' };
  const templateDays = findTemplate(templateId)?.suggestedReminderDays;
  return templateDays ? { dayCount: templateDays, source: 'template' } : null;
}
