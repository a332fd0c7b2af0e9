import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useAppState } from '@/hooks/use-app';
import { archiveOtherTrackers, getActiveIndexes, needsActiveSlot } from '@/lib/import/active-limit';
import { hasChanges } from '@/lib/import/plan-import';
import type { Question } from '@/lib/import/read-table';
import { formatNumber } from '@/lib/text';
import { selectActiveSlotCount } from '@/store/selectors';
import type { ImportPreview } from '@/store/transfer/transfer-actions';

import { Button } from '../base/button';
import { CardSegment } from '../base/card-segment';
import { SECTION_ACTION_STYLE, SectionLabel } from '../base/section-label';
import { TextButton } from '../base/text-button';
import { LIST_PROPS } from '../layout/list-props';
import { ScreenFooter, useContentPadding } from '../layout/screen';
import { ActiveLimitBanner } from './active-limit-banner';
import { PreviewHeader } from './preview-header';
import { IssueRow, PlannedTrackerRow } from './preview-rows';

const COLLAPSED_ISSUE_COUNT = 3;

interface Item {
  kind: 'issueLabel' | 'issue' | 'trackerLabel' | 'tracker';
  /** The index in the dataset's issues or in the plan. */
  index: number;
}

interface PreviewListProps {
  preview: ImportPreview;
  onOpenQuestion(question: Question): void;
  onChooseFile(): void;
  onConfirm(activeIndexes: readonly number[]): void;
}

function createSection(kind: 'issue' | 'tracker', length: number): Item[] {
  const rows = Array.from({ length }, (_, index) => ({ kind, index }));
  return length > 0 ? [{ kind: `${kind}Label`, index: 0 }, ...rows] : [];
}

export function PreviewList({
  preview,
  onOpenQuestion,
  onChooseFile,
  onConfirm,
}: PreviewListProps): ReactNode {
  const contentPadding = useContentPadding();
  const slotCount = useAppState(selectActiveSlotCount);
  const [chosenIndexes, setChosenIndexes] = useState<number[] | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const { plan } = preview;
  const { issues } = preview.dataset;
  const issueCount = isExpanded ? issues.length : Math.min(issues.length, COLLAPSED_ISSUE_COUNT);
  const isOverLimit = plan.filter(needsActiveSlot).length > slotCount;
  const activeIndexes = getActiveIndexes(plan, slotCount, chosenIndexes);
  const limitedPlan = archiveOtherTrackers(plan, activeIndexes);

  /** When every slot is taken, a further choice replaces the earliest one. */
  function toggleTracker(index: number): void {
    const indexes = chosenIndexes ?? activeIndexes;
    setChosenIndexes(
      indexes.includes(index)
        ? indexes.filter((otherIndex) => otherIndex !== index)
        : [...indexes, index].slice(-slotCount),
    );
  }

  function renderItem({ item: { kind, index } }: { item: Item }): ReactElement {
    switch (kind) {
      case 'issueLabel':
        return (
          <SectionLabel
            label="Skipped or changed"
            trailing={
              issues.length > COLLAPSED_ISSUE_COUNT && (
                <TextButton
                  label={isExpanded ? 'Show fewer' : `Show all ${formatNumber(issues.length)}`}
                  onPress={() => setIsExpanded(!isExpanded)}
                  style={SECTION_ACTION_STYLE}
                />
              )
            }
          />
        );
      case 'issue':
        return (
          <CardSegment isFirst={index === 0} isLast={index === issueCount - 1}>
            <IssueRow issue={issues[index]!} />
          </CardSegment>
        );
      case 'trackerLabel':
        return (
          <>
            <SectionLabel label="Trackers" />
            {isOverLimit && <ActiveLimitBanner slotCount={slotCount} />}
          </>
        );
      case 'tracker': {
        const choice =
          isOverLimit && slotCount > 0 && needsActiveSlot(plan[index]!)
            ? { isActive: activeIndexes.includes(index), onToggle: () => toggleTracker(index) }
            : undefined;
        return (
          <CardSegment isFirst={index === 0} isLast={index === plan.length - 1}>
            <PlannedTrackerRow planned={limitedPlan[index]!} choice={choice} />
          </CardSegment>
        );
      }
    }
  }

  return (
    <>
      <FlashList
        {...LIST_PROPS}
        data={[...createSection('issue', issueCount), ...createSection('tracker', plan.length)]}
        keyExtractor={({ kind, index }) => `${kind}-${index}`}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={<PreviewHeader preview={preview} onOpenQuestion={onOpenQuestion} />}
      />
      <ScreenFooter>
        {hasChanges(plan) ? (
          <Button testID="import-confirm" label="Import" onPress={() => onConfirm(activeIndexes)} />
        ) : (
          <Button kind="secondary" label="Choose another file" onPress={onChooseFile} />
        )}
      </ScreenFooter>
    </>
  );
}
