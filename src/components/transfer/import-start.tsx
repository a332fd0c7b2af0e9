import type { ReactNode } from 'react';

import { Button } from '../base/button';
import { ListGroup, ListRow } from '../base/list-group';
import { SectionLabel } from '../base/section-label';
import { ScreenFooter, ScreenScrollView } from '../layout/screen';
import { StepHeading } from './step-heading';

export function ImportStart({ onChooseFile }: { onChooseFile(): void }): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <StepHeading
          title="Bring your history along"
          message="You'll see a preview first. An import only adds: nothing you already have is changed or removed."
        />
        <SectionLabel label="Files that work" />
        <ListGroup>
          <ListRow
            icon="code-braces"
            label="An Awhile export"
            description="JSON restores every detail. CSV restores names, categories, dates and notes."
          />
          <ListRow
            icon="columns"
            label="Your own spreadsheet"
            description="A column of names and a column of dates, saved as “CSV UTF-8”."
          />
          <ListRow
            icon="smartphone"
            label="Another app's export"
            description="CSV from Track & Graph or HabitBull, or Checkmarks.csv from Loop Habit Tracker."
          />
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Choose a file" onPress={onChooseFile} />
      </ScreenFooter>
    </>
  );
}
