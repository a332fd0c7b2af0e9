import type { ColorScheme } from '@/constants/themes';

/** The picker is open while it is mounted. Android shows a dialog; iOS renders inline. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: ColorScheme;
  accentColor: string;
  onChange(value: Date): void;
  /** Called when the user has finished, after any last `onChange`. */
  onClose(): void;
}
