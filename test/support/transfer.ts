import { parseFile, readSource } from '@/lib/import/read-file';
import { getRefusal, RefusalError } from '@/lib/import/refusal';
import { runJob } from '@/lib/job';

import { NOW, parseTime } from './time';

export const CSV_HEADER = 'tracker_name,category,occurred_at,note';

/** Reads `content`, a string or bytes, as the importer does. Returns a dataset or a question. */
export function readContent(content, choices = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return runJob(readSource(runJob(parseFile(bytes)), choices, parseTime(NOW)));
}

/** Returns `[name, occurredAt, note]` for each entry in `content`. */
export function readRows(content, choices) {
  return readContent(content, choices).dataset.trackers.flatMap(({ fields, entries }) =>
    entries.map(({ occurredAt, note }) => [fields.name, occurredAt, note]),
  );
}

export function readRefusal(content) {
  try {
    readContent(content);
    return null;
  } catch (error) {
    if (error instanceof RefusalError) return getRefusal(error);
    throw error;
  }
}

/** Returns the preview of `content` in a store from `startStore`. */
export async function previewContent({ services, actions }, content) {
  services.files.setPickedContent(content);
  const source = await actions.openImportFile(services.files.pickedFile);
  return (await actions.previewImport(source.value, {})).value;
}

export async function importContent(app, content, activeIndexes = null) {
  const { dataset } = await previewContent(app, content);
  return app.actions.commitImport(dataset, activeIndexes);
}

export async function exportContent({ services, actions }, format) {
  await actions.exportData(format);
  return services.files.sharedFiles.at(-1).content;
}

/** Returns the trackers in manual order, each with its entries. */
export function listTrackers({ getState }) {
  const { trackers, histories } = getState();
  return [...trackers.values()]
    .sort((a, b) => a.sortIndex - b.sortIndex)
    .map((tracker) => ({ ...tracker, entries: histories.get(tracker.id).entries }));
}
