import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useActions, useServices } from '@/hooks/use-app';
import type { ImportDataset } from '@/lib/import/dataset';
import type { ImportSummary } from '@/lib/import/plan-import';
import type { ImportSource } from '@/lib/import/read-file';
import type { Question, TableChoices } from '@/lib/import/read-table';
import type { Refusal } from '@/lib/import/refusal';
import type { PickedFile } from '@/services/files';
import type { ProgressOptions } from '@/store/transfer/time-slices';
import type { ImportPreview } from '@/store/transfer/transfer-actions';

/** The fraction of the reading progress for parsing. The remainder is for the preview. */
const PARSE_PROGRESS_FRACTION = 0.4;

/** The picked file and the answers given for it. */
interface ImportSession {
  source: ImportSource;
  choices: TableChoices;
}

type ImportStep =
  | { kind: 'start' }
  | { kind: 'reading' | 'saving'; progress: number }
  | { kind: 'refused'; refusal: Refusal }
  | { kind: 'question'; question: Question; session: ImportSession }
  | { kind: 'preview'; preview: ImportPreview; session: ImportSession }
  | { kind: 'failed'; dataset: ImportDataset; activeIndexes: readonly number[] }
  | { kind: 'done'; summary: ImportSummary };

export interface ImportFlow {
  step: ImportStep;
  /** Opens the picker. If the user cancels it, the step stays. */
  chooseFile(): Promise<void>;
  cancelReading(): void;
  openQuestion(question: Question, session: ImportSession): void;
  applyChoices(session: ImportSession, choices: TableChoices): Promise<void>;
  confirmImport(dataset: ImportDataset, activeIndexes: readonly number[]): Promise<void>;
}

/** The steps of an import. The file picker opens on mount. */
export function useImportFlow(): ImportFlow {
  const actions = useActions();
  const { files } = useServices();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const abortControllerRef = useRef<AbortController | null>(null);

  function startReading(): AbortSignal {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setStep({ kind: 'reading', progress: 0 });
    return abortControllerRef.current.signal;
  }

  function createProgressOptions(signal: AbortSignal, start: number, end: number): ProgressOptions {
    return {
      signal,
      onProgress(progress) {
        if (!signal.aborted)
          setStep({ kind: 'reading', progress: start + progress * (end - start) });
      },
    };
  }

  async function loadPreview(session: ImportSession, signal: AbortSignal): Promise<void> {
    const options = createProgressOptions(signal, PARSE_PROGRESS_FRACTION, 1);
    const result = await actions.previewImport(session.source, session.choices, options);
    if (signal.aborted) return;
    if (!result.ok) setStep({ kind: 'refused', refusal: result.error });
    else if (result.value.kind === 'dataset')
      setStep({ kind: 'preview', preview: result.value, session });
    else setStep({ kind: 'question', question: result.value, session });
  }

  async function readFile(file: PickedFile | null): Promise<void> {
    if (!file) return;
    const signal = startReading();
    const options = createProgressOptions(signal, 0, PARSE_PROGRESS_FRACTION);
    const result = await actions.openImportFile(file, options);
    if (signal.aborted) return;
    if (result.ok) await loadPreview({ source: result.value, choices: {} }, signal);
    else setStep({ kind: 'refused', refusal: result.error });
  }

  const handleFirstPick = useEffectEvent(readFile);
  useEffect(() => {
    void files.pickFile().then((file) => handleFirstPick(file));
    return () => abortControllerRef.current?.abort();
  }, [files]);

  return {
    step,

    chooseFile: () => files.pickFile().then(readFile),

    cancelReading() {
      abortControllerRef.current?.abort();
      setStep({ kind: 'start' });
    },

    openQuestion: (question, session) => setStep({ kind: 'question', question, session }),

    applyChoices: ({ source }, choices) => loadPreview({ source, choices }, startReading()),

    async confirmImport(dataset, activeIndexes) {
      const onProgress = (progress: number): void => setStep({ kind: 'saving', progress });
      onProgress(0);
      const result = await actions.commitImport(dataset, activeIndexes, { onProgress });
      setStep(
        result.ok
          ? { kind: 'done', summary: result.value }
          : { kind: 'failed', dataset, activeIndexes },
      );
    },
  };
}
