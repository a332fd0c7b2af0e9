import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/services/date-picker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Accepts values outside the bounds, as Android's time picker does, so validation is reachable. */
export function BrowserDatePicker({
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactNode {
  function handleChange(text: string): void {
    const fields = {
      date: lightFormat(value, INPUT_FORMATS.date),
      time: lightFormat(value, INPUT_FORMATS.time),
      [mode]: text,
    };
    if (text) onChange(new Date(`${fields.date}T${fields.time}`));
  }

  return (
    <input
      type={mode}
      aria-label={`Choose ${mode}`}
      defaultValue={lightFormat(value, INPUT_FORMATS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        colorScheme,
        marginTop: 8,
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 14,
        background: 'none',
        font: '16px system-ui',
      }}
    />
  );
}
