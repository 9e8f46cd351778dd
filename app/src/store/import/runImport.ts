import type { NewEntry } from '@spotting/core/sync/edit';
import type { ReadRow } from '@spotting/core/transfer/row/rowReader';
import { randomUUID } from 'expo-crypto';
import { t } from '../../i18n/t';
import { joinSentences } from '../../utils/joinText';
import { runInSlices } from '../../utils/runInSlices';
import { runBatch, useLastBatch } from '../batch/batchStore';
import { getEntry, getRoomForEntries } from '../logbookStore';
import { restorePhotos, type RestoredPhotos } from '../photos/importArchive';
import { explainImportError, matchWithLogbook, useImport, type Preview } from './importStore';

const ROWS_PER_STEP = 256;
const ROWS_SHARE_WITH_PHOTOS = 0.05;

const batchLabel = (file: string) => t('import.batch', { file });

/** The name of the last batch, if that was an import. It outlasts a restart. */
export const useUndoableImport = (): string | undefined =>
  useLastBatch(({ batch }) => (batch?.label.startsWith(batchLabel('')) ? batch.label : undefined));

/** As an export does. A list or a diary mostly runs the other way. */
function runsNewestFirst(rows: readonly ReadRow[]): boolean {
  const times = rows.map(({ fields }) => fields.observedAt);
  const stepsBack = times.filter((time, at) => time < (times[at - 1] ?? time)).length;
  return stepsBack > times.filter((time, at) => time > (times[at - 1] ?? time)).length;
}

function* withIds(rows: ReadRow[], ids: Map<ReadRow, string>): Generator<number, NewEntry[]> {
  const fresh: string[] = [];
  while (fresh.length < rows.length) if (fresh.push(randomUUID()) % ROWS_PER_STEP === 0) yield 0;
  // Entries of one minute are listed by id, so sorted ids keep the order of the rows.
  fresh.sort();
  if (runsNewestFirst(rows)) fresh.reverse();
  return rows.map((row, at) => {
    const id = fresh[at] as string;
    ids.set(row, id);
    return { id, fields: row.fields };
  });
}

/** Adds the new rows and any photos under one Undo and, if asked, updates the entries whose rows differ. */
export async function runImport(preview: Preview, { update = false } = {}): Promise<void> {
  const { file, reading } = preview;
  let plan = { add: [] as NewEntry[], updated: 0, leftOut: 0, ids: new Map<ReadRow, string>() };
  let photos: RestoredPhotos | undefined;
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
    const rowsShare = file.archive ? ROWS_SHARE_WITH_PHOTOS : 1;
    await write({ add, change }, (share) => report(share * rowsShare));
    if (!file.archive) return;
    const rows = [...ids].map(([{ photoNames }, entryId]) => ({ entryId, photoNames }));
    const onPhotos = (share: number) => report(rowsShare + share * (1 - rowsShare));
    photos = await restorePhotos(file.archive, rows, onPhotos, write);
  }).catch(explainImportError);

  const count = plan.add.filter(({ id }) => getEntry(id)).length;
  const added = preview.stored + count;
  if (outcome === true) {
    file.archive?.discard();
    const { updated, leftOut } = plan;
    const { layout, problems } = reading;
    const finished = {
      fileName: file.name,
      added,
      updated,
      leftOut,
      layout,
      problems,
      photoCount: photos?.count,
    };
    useImport.setState({ finished, error: photos?.problem, preview: undefined });
  } else {
    useImport.setState({
      preview: { ...preview, match: await matchWithLogbook(preview), stored: added },
      error: joinSentences(
        t('import.stopped', { count }),
        file.archive && t('photos.importStopped'),
        outcome,
      ),
    });
  }
}
