import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeAnswer, FORMAT_LABELS } from '@/lib/import/import-text';
import { hasChanges, summarizePlan } from '@/lib/import/plan-import';
import type { Question } from '@/lib/import/read-table';
import { formatNumber, pluralize } from '@/lib/text';
import type { ImportPreview } from '@/store/transfer/transfer-actions';

import { ListGroup, ListRow } from '../base/list-group';
import { StatisticTiles } from '../base/statistic-tiles';
import { StepHeading } from './step-heading';

interface PreviewHeaderProps {
  preview: ImportPreview;
  onOpenQuestion(question: Question): void;
}

export function PreviewHeader({ preview, onOpenQuestion }: PreviewHeaderProps): ReactNode {
  const { dataset, plan } = preview;
  const { entryCount, duplicateCount } = summarizePlan(plan);
  // The columns of a known export format are not editable.
  const questions = preview.answeredQuestions.filter(
    ({ kind }) => kind !== 'columns' || dataset.format === 'table',
  );
  const emptyMessage =
    plan.length > 0 ? 'Everything in it is already here.' : 'It has no entries that can be added.';
  const isEmpty = !hasChanges(plan);

  return (
    <View style={styles.container}>
      <StepHeading
        title={isEmpty ? 'Nothing to import' : 'Ready to import'}
        message={`This is ${FORMAT_LABELS[dataset.format]}. ${isEmpty ? emptyMessage : 'Nothing is saved until you confirm.'}`}
      />
      <StatisticTiles
        statistics={[
          { label: pluralize(plan.length, 'Tracker'), value: formatNumber(plan.length) },
          {
            label: pluralize(entryCount, 'New entry', 'New entries'),
            value: formatNumber(entryCount),
          },
          { label: pluralize(duplicateCount, 'Duplicate'), value: formatNumber(duplicateCount) },
        ]}
      />
      {questions.length > 0 && (
        <ListGroup>
          {questions.map((question) => (
            <ListRow
              key={question.kind}
              icon={question.kind === 'columns' ? 'columns' : 'calendar'}
              label={question.kind === 'columns' ? 'Columns' : 'Dates'}
              description={describeAnswer(question)}
              onPress={() => onOpenQuestion(question)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 10 } });
