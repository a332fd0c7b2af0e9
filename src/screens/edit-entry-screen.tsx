import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/button';
import { FieldError } from '@/components/base/field-error';
import { SectionLabel } from '@/components/base/section-label';
import { SheetFrame } from '@/components/base/sheet';
import { TextButton } from '@/components/base/text-button';
import { EntryTimeField } from '@/components/entry-form/entry-time-field';
import { NoteField } from '@/components/entry-form/note-field';
import { useEntryForm } from '@/components/entry-form/use-entry-form';
import { useHistory, useTracker } from '@/hooks/use-app';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { findEntry } from '@/lib/history/history';

export function EditEntryScreen({ navigation, route }: ScreenProps<'EditEntry'>): ReactNode {
  const { trackerId, entryId, day, shouldFocusNote } = route.params;
  const tracker = useTracker(trackerId);
  const history = useHistory(trackerId);
  // Read once, so that the sheet keeps its content while it closes after a deletion.
  const [entry] = useState(() => (entryId === undefined ? undefined : findEntry(history, entryId)));
  const { control, hasChanges, saveError, saveEntry, deleteEntry } = useEntryForm(
    trackerId,
    entry,
    day,
  );

  return (
    <SheetFrame
      title={entry ? 'Edit entry' : 'Add past entry'}
      subtitle={tracker?.name}
      canSwipeToClose={!hasChanges}
      shouldKeepEndVisible
      onClose={() => navigation.isFocused() && navigation.goBack()}
    >
      <View style={styles.fields}>
        <SectionLabel label="When" />
        <Controller
          control={control}
          name="occurredAt"
          render={({ field, fieldState }) => (
            <EntryTimeField
              label="When"
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <NoteField control={control} autoFocus={shouldFocusNote} />
      </View>
      <FieldError message={saveError} />
      <Button label="Save" onPress={saveEntry} />
      {entry && (
        <TextButton
          icon="trash-2"
          tone="destructive"
          label="Delete entry"
          onPress={() => deleteEntry(entry)}
          style={styles.deleteButton}
        />
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: -8, marginBottom: 14 },
  deleteButton: { alignSelf: 'center', marginTop: 6, marginBottom: -8 },
});
