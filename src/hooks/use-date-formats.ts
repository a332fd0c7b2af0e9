import { createContext } from 'react';

import type { DateFormats } from '@/lib/date-formats';

import { useRequiredContext } from './use-required-context';

export const DateFormatsContext = createContext<DateFormats | null>(null);
DateFormatsContext.displayName = 'DateFormatsContext';

export function useDateFormats(): DateFormats {
  return useRequiredContext(DateFormatsContext);
}
