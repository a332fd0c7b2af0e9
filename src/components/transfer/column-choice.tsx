import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Columns } from '@/lib/import/columns';
import { describeColumns } from '@/lib/import/import-text';
import type { ColumnQuestion } from '@/lib/import/read-table';

import { Button } from '../base/button';
import { FieldError } from '../base/field-error';
import { ListGroup } from '../base/list-group';
import { SectionLabel } from '../base/section-label';
import { ScreenFooter, ScreenScrollView } from '../layout/screen';
import { ChoiceRow } from './choice-row';
import { StepHeading } from './step-heading';

const ROLES = [
  { role: 'name', label: 'Tracker name' },
  { role: 'date', label: 'Date' },
  { role: 'note', label: 'Note' },
] as const;

interface ColumnChoiceProps {
  question: ColumnQuestion;
  onAnswer(columns: Columns): void;
}

export function ColumnChoice({ question, onAnswer }: ColumnChoiceProps): ReactNode {
  const [columns, setColumns] = useState(question.columns);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const descriptions = describeColumns(question.table);
  const missingRole = (['name', 'date'] as const).find((role) => columns[role] === null);

  /** Assigns the column at `index` to `role`, and removes it from any other role. */
  function selectColumn(role: keyof Columns, index: number | null): void {
    const remainingRoles = Object.entries(columns).map(([otherRole, otherIndex]) => [
      otherRole,
      otherIndex === index ? null : otherIndex,
    ]);
    setColumns({ ...Object.fromEntries(remainingRoles), [role]: index });
  }

  function submitColumns(): void {
    if (missingRole) setIsSubmitted(true);
    else onAnswer(columns);
  }

  return (
    <>
      <ScreenScrollView>
        <StepHeading
          title="Which column is which?"
          message="Each row becomes one entry. Choose where to find its name, date and note."
        />
        {ROLES.map(({ role, label }) => (
          <Fragment key={role}>
            <SectionLabel label={label} trailing={role === 'note' && 'Optional'} />
            <View role="radiogroup" aria-label={label}>
              <ListGroup>
                {descriptions.map(({ index, title, sample }) => (
                  <ChoiceRow
                    role="radio"
                    key={index}
                    label={title}
                    description={sample}
                    aria-label={`${label}: ${title}, ${sample}`}
                    isSelected={columns[role] === index}
                    onPress={() => selectColumn(role, index)}
                  />
                ))}
                {role === 'note' && (
                  <ChoiceRow
                    role="radio"
                    label="No notes"
                    isSelected={columns.note === null}
                    onPress={() => selectColumn('note', null)}
                  />
                )}
              </ListGroup>
            </View>
          </Fragment>
        ))}
      </ScreenScrollView>
      <ScreenFooter>
        <FieldError
          message={isSubmitted && missingRole ? `Choose the ${missingRole} column` : undefined}
        />
        <Button label="Continue" onPress={submitColumns} />
      </ScreenFooter>
    </>
  );
}
