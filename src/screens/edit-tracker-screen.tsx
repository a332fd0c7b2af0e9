import { Fragment, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/button';
import { FieldError } from '@/components/base/field-error';
import { ListGroup, ListRow } from '@/components/base/list-group';
import { FormLayout } from '@/components/layout/form-layout';
import { Screen } from '@/components/layout/screen';
import { ReminderField } from '@/components/reminders/reminder-field';
import { CardPreview } from '@/components/tracker-form/card-preview';
import { CategoryField } from '@/components/tracker-form/category-field';
import { ColorField } from '@/components/tracker-form/color-field';
import { IconField } from '@/components/tracker-form/icon-field';
import { LastDoneField } from '@/components/tracker-form/last-done-field';
import { NameField } from '@/components/tracker-form/name-field';
import { useTrackerForm } from '@/components/tracker-form/use-tracker-form';
import { useTracker } from '@/hooks/use-app';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useUnarchive } from '@/hooks/use-unarchive';

export function EditTrackerScreen({ route: { params } }: ScreenProps<'EditTracker'>): ReactNode {
  const tracker = useTracker(params.trackerId);
  const isNew = params.trackerId === undefined;
  const { form, saveError, saveTracker, archiveTracker, deleteTracker } = useTrackerForm(
    tracker,
    params,
  );
  const unarchiveTracker = useUnarchive();

  // A template sets the style fields, so its form shows the timing fields first.
  const isFromTemplate = params.templateId !== undefined;
  const styleFields = (
    <Fragment key="style">
      <CategoryField />
      <IconField savedIcon={tracker?.icon} />
      <ColorField savedColor={tracker?.color} />
    </Fragment>
  );
  const timingFields = (
    <Fragment key="timing">
      {isNew && <LastDoneField />}
      <ReminderField
        tracker={tracker}
        templateId={tracker?.templateId ?? params.templateId ?? null}
      />
    </Fragment>
  );

  return (
    <Screen title={isNew ? 'New tracker' : 'Edit tracker'} dismissKind="close">
      <FormLayout
        footer={
          <>
            <FieldError message={saveError} />
            <Button label="Save" onPress={saveTracker} />
          </>
        }
      >
        <FormProvider {...form}>
          <CardPreview tracker={tracker} />
          <NameField />
          {isFromTemplate ? [timingFields, styleFields] : [styleFields, timingFields]}
        </FormProvider>
        {tracker && (
          <View style={styles.management}>
            <ListGroup>
              {tracker.archived ? (
                <ListRow
                  icon="rotate-ccw"
                  label="Unarchive tracker"
                  trailing={null}
                  onPress={() => unarchiveTracker(tracker)}
                />
              ) : (
                <ListRow
                  icon="archive"
                  label="Archive tracker"
                  trailing={null}
                  onPress={() => archiveTracker(tracker)}
                />
              )}
              <ListRow
                icon="trash-2"
                tone="destructive"
                label="Delete tracker"
                trailing={null}
                onPress={() => deleteTracker(tracker)}
              />
            </ListGroup>
          </View>
        )}
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ management: { marginTop: 28 } });
