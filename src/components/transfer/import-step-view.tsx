import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { describeResult } from '@/lib/import/import-text';

import { Button } from '../base/button';
import { TextButton } from '../base/text-button';
import { ColumnChoice } from './column-choice';
import { DateOrderChoice } from './date-order-choice';
import { ImportProgress } from './import-progress';
import { ImportStart } from './import-start';
import { PreviewList } from './preview-list';
import { StepNotice } from './step-heading';
import type { ImportFlow } from './use-import-flow';

export function ImportStepView({ flow }: { flow: ImportFlow }): ReactNode {
  const navigation = useAppNavigation();
  const { step } = flow;
  switch (step.kind) {
    case 'start':
      return <ImportStart onChooseFile={flow.chooseFile} />;
    case 'reading':
      return (
        <StepNotice icon="file-text" title="Reading your file" message="Nothing is saved yet.">
          <ImportProgress progress={step.progress} />
          <TextButton label="Cancel" onPress={flow.cancelReading} />
        </StepNotice>
      );
    case 'refused':
      return (
        <StepNotice icon="file-minus" title={step.refusal.title} message={step.refusal.message}>
          <Button label="Choose another file" onPress={flow.chooseFile} />
        </StepNotice>
      );
    case 'question':
      return step.question.kind === 'columns' ? (
        <ColumnChoice
          question={step.question}
          onAnswer={(columns) => flow.applyChoices(step.session, { columns })}
        />
      ) : (
        <DateOrderChoice
          question={step.question}
          onAnswer={(dateOrder) =>
            flow.applyChoices(step.session, { ...step.session.choices, dateOrder })
          }
        />
      );
    case 'preview':
      if (step.preview.plan.length === 0 && step.preview.dataset.issues.length === 0) {
        return (
          <StepNotice icon="file" title="Nothing to import" message="This file has no entries.">
            <Button label="Choose another file" onPress={flow.chooseFile} />
          </StepNotice>
        );
      }
      return (
        <PreviewList
          preview={step.preview}
          onOpenQuestion={(question) => flow.openQuestion(question, step.session)}
          onChooseFile={flow.chooseFile}
          onConfirm={(activeIndexes) => flow.confirmImport(step.preview.dataset, activeIndexes)}
        />
      );
    case 'saving':
      return (
        <StepNotice icon="download" title="Importing" message="Keep Awhile open until it's done.">
          <ImportProgress progress={step.progress} />
        </StepNotice>
      );
    case 'failed':
      return (
        <StepNotice
          icon="hard-drive"
          title="The import didn't finish"
          message="Check that your phone has free space. Trying again adds only what is still missing."
        >
          <Button
            label="Try again"
            onPress={() => flow.confirmImport(step.dataset, step.activeIndexes)}
          />
        </StepNotice>
      );
    case 'done':
      return (
        <StepNotice icon="check" title="Import complete" message={describeResult(step.summary)}>
          <Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
          <Button kind="secondary" label="Import another file" onPress={flow.chooseFile} />
        </StepNotice>
      );
  }
}
