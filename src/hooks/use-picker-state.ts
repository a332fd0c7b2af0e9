import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker';

type PickerMode = DatePickerProps['mode'];

interface PickerState {
  openPicker: PickerMode | null;
  /** Also dismisses the keyboard. */
  togglePicker(mode: PickerMode): void;
  closePicker(): void;
}

/** Tracks which of a field's date and time pickers is open. */
export function usePickerState(): PickerState {
  const [openPicker, setOpenPicker] = useState<PickerMode | null>(null);

  return {
    openPicker,
    togglePicker(mode) {
      Keyboard.dismiss();
      setOpenPicker(openPicker === mode ? null : mode);
    },
    closePicker: () => setOpenPicker(null),
  };
}
