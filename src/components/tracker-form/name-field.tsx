import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { FONTS } from '@/constants/typography';
import type { TrackerDraft } from '@/lib/drafts';

import { SectionLabel } from '../base/section-label';
import { TextField } from '../base/text-field';

export function NameField(): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<TrackerDraft, 'name'>({ name: 'name' });
  return (
    <>
      <SectionLabel label="Name" trailing={`${value.length}/${MAX_NAME_LENGTH}`} />
      <TextField
        ref={ref}
        label="Name"
        placeholder="Chore name"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { fontFamily: FONTS.medium } });
