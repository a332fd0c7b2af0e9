import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import type { EntryDraft } from '@/lib/drafts';

import { SectionLabel } from '../base/section-label';
import { TextField } from '../base/text-field';

export function NoteField({
  control,
  autoFocus,
}: {
  control: Control<EntryDraft>;
  autoFocus?: boolean;
}): ReactNode {
  const { field, fieldState } = useController({ control, name: 'note' });
  const counter = `${field.value.length}/${MAX_NOTE_LENGTH}`;
  return (
    <>
      <SectionLabel
        label="Note"
        trailing={field.value.length < MAX_NOTE_LENGTH ? counter : `Limit reached · ${counter}`}
      />
      <TextField
        multiline
        label="Note"
        placeholder="Anything worth remembering?"
        autoFocus={autoFocus}
        maxLength={MAX_NOTE_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96, maxHeight: 170, textAlignVertical: 'top' },
});
