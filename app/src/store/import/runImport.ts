import type { NewEntry } from '@spotting/core/sync/edit';
import type { ReadRow } from '@spotting/core/transfer/row/rowReader';
import { randomUUID } from 'expo-crypto';
import { t } from '../../i18n/t';
import { runInSlices } from '../../utils/runInSlices';
import { runBatch, useLastBatch } from '../batchStore';
import { getEntry, getRoomForEntries } from '../logbookStore';
import { runTask } from '../taskStore';
import { explainImportError, matchWithLogbook, useImport, type Preview } from './importStore';

const ROWS_PER_STEP = 256;

const batchLabel = (file: string) => t('import.batch', { file });

/** The name of the last batch, if that was an import. It outlasts a restart. */
export const useUndoableImport = (): string | undefined =>
  useLastBatch(({ batch }) => (batch?.label.startsWith(batchLabel('')) ? batch.label : undefined));

function* withIds(rows: ReadRow[], ids: Map<ReadRow, string>): Generator<number, NewEntry[]> {
  const entries: NewEntry[] = [];
  for (const row of rows) {
    const id = randomUUID();
    ids.set(row, id);
    if (entries.push({ id, fields: row.fields }) % ROWS_PER_STEP === 0) yield 0;
  }
  return entries;
}

function attachPhotos({ file }: Preview, ids: Map<ReadRow, string>) {
  const { afterImport } = file;
  if (!afterImport) return undefined;
  const rows = [...ids].flatMap(([{ photoNames }, entryId]) =>
    photoNames ? { entryId, photoNames } : [],
  );
  const task = { name: 'importPhotos', label: t('import.attaching') };
  return runTask(task, (report) => afterImport(rows, report)).catch(explainImportError);
}

/** Adds the new rows under one Undo and, if asked, updates the entries whose rows differ. */
export async function runImport(preview: Preview, { update = false } = {}): Promise<void> {
  const { file, reading } = preview;
  let plan = { add: [] as NewEntry[], updated: 0, leftOut: 0, ids: new Map<ReadRow, string>() };
  useImport.setState({ error: undefined });

  const words = { label: batchLabel(file.name), progress: t('import.importing') };
  const outcome = await runBatch(words, async (write, report) => {
    // A sync may have brought some of the rows since the preview was made.
    const { newRows, differences, entryIds: ids } = await matchWithLogbook(preview);
    const add = await runInSlices(withIds(newRows.slice(0, getRoomForEntries()), ids));
    const change = update
      ? differences.map(({ entryId, changes }) => ({ id: entryId, fields: changes }))
      : [];
    plan = { add, updated: change.length, leftOut: newRows.length - add.length, ids };
    await write({ add, change }, report);
  }).catch(explainImportError);

  const count = plan.add.filter(({ id }) => getEntry(id)).length;
  const added = preview.stored + count;
  if (outcome === true) {
    const error = await attachPhotos(preview, plan.ids);
    const { updated, leftOut } = plan;
    const { layout, problems } = reading;
    const finished = { fileName: file.name, added, updated, leftOut, layout, problems };
    useImport.setState({ finished, error, preview: undefined });
  } else {
    useImport.setState({
      preview: { ...preview, match: await matchWithLogbook(preview), stored: added },
      error: `${t('import.stopped', { count })} ${outcome || ''}`.trim(),
    });
  }
}
