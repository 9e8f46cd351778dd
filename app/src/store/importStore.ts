import { CsvError } from '@spotting/core/csv/csvError';
import type { NewEntry } from '@spotting/core/sync/edit';
import { findNewRows } from '@spotting/core/transfer/newRows';
import {
  readLogbook,
  type ImportChoices,
  type LogbookReading,
} from '@spotting/core/transfer/readLogbook';
import type { ReadRow } from '@spotting/core/transfer/rowReader';
import { catalog } from '@spotting/data/catalog';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { explainError } from '../api/explainError';
import { t } from '../i18n/t';
import { pickCsvFile, type CsvFile } from '../services/transfer/pickCsvFile';
import { runInSlices } from '../utils/runInSlices';
import { findFleetAircraft } from './fleetStore';
import { addEntries, deleteEntries, getEntry, getRoomForEntries, useLogbook } from './logbookStore';

export interface Preview {
  file: CsvFile;
  choices: ImportChoices;
  reading: LogbookReading;
  newRows: ReadRow[];
  /** What an attempt that failed part of the way has already stored. */
  storedIds: string[];
}

export interface FinishedImport extends Pick<LogbookReading, 'headings' | 'problems'> {
  fileName: string;
  ids: string[];
  /** New rows that the free plan had no room for. */
  leftOut: number;
}

export interface ImportTask {
  name: 'reading' | 'importing' | 'undoing';
  share: number;
}

interface ImportState {
  preview?: Preview;
  task?: ImportTask;
  error?: string;
  /** It can be undone until the app is closed, or another import replaces it. */
  finished?: FinishedImport;
}

export const useImport = create<ImportState>(() => ({}));

type Report = (share: number) => void;

let turn = 0;

/** Runs one task at a time. Only reading may be cut short, by whatever comes next. */
async function run(name: ImportTask['name'], work: (report: Report) => Promise<ImportState>) {
  const { task } = useImport.getState();
  if (task && task.name !== 'reading') return;
  const mine = ++turn;
  const report: Report = (share) => {
    if (mine !== turn) throw new Error('Superseded.');
    useImport.setState((state) => ({
      task: { name, share: Math.max(share, state.task?.share ?? 0) },
    }));
  };
  useImport.setState({ task: { name, share: 0 }, error: undefined });
  const outcome = await work(report).catch((error: unknown) => ({ error: explain(error) }));
  if (mine === turn) useImport.setState({ ...outcome, task: undefined });
}

const explain = (error: unknown) =>
  error instanceof CsvError ? error.message : explainError(error);

const newRowsOf = ({ rows }: LogbookReading) =>
  runInSlices(findNewRows(rows, useLogbook.getState().entries));

const read = (file: CsvFile, choices: ImportChoices, storedIds: string[] = []) =>
  run('reading', async (report) => {
    const sources = { catalog, fleets: { find: findFleetAircraft }, now: Date.now() };
    const reading = await runInSlices(readLogbook(file.text, sources, choices), report);
    return { preview: { file, choices, reading, newRows: await newRowsOf(reading), storedIds } };
  });

/** Drops the preview and any error. An import or undo that is under way carries on. */
export function closePreview(): void {
  const { task } = useImport.getState();
  if (task && task.name !== 'reading') return;
  turn++;
  useImport.setState({ preview: undefined, task: undefined, error: undefined });
}

export async function chooseFile(): Promise<void> {
  try {
    const file = await pickCsvFile();
    if (!file) return;
    closePreview();
    await read(file, {});
  } catch (error) {
    closePreview();
    useImport.setState({ error: explain(error) });
  }
}

/** Reads the file again, with the user's correction. */
export async function correctReading(change: ImportChoices): Promise<void> {
  const { preview } = useImport.getState();
  if (preview) await read(preview.file, { ...preview.choices, ...change }, preview.storedIds);
}

function* withIds(rows: ReadRow[]): Generator<number, NewEntry[]> {
  const entries: NewEntry[] = [];
  for (const { fields } of rows)
    if (entries.push({ id: randomUUID(), fields }) % 256 === 0) yield 0;
  return entries;
}

export const importPreview = (preview: Preview) =>
  run('importing', async (report) => {
    const { file, reading } = preview;
    // A sync may have brought some of the rows since the preview was made.
    const newRows = await newRowsOf(reading);
    const entries = await runInSlices(withIds(newRows.slice(0, getRoomForEntries())));
    const [written] = await Promise.allSettled([addEntries(entries, report)]);

    const stored = entries.map(({ id }) => id).filter(getEntry);
    const ids = [...preview.storedIds, ...stored];
    const { headings, problems } = reading;
    const leftOut = newRows.length - entries.length;
    const finished = { fileName: file.name, ids, leftOut, headings, problems };
    if (written.status === 'fulfilled') return { finished, preview: undefined };
    return {
      ...(ids.length > 0 && { finished }),
      preview: { ...preview, newRows: await newRowsOf(reading), storedIds: ids },
      error: `${t('import.stopped', { count: stored.length })} ${explain(written.reason)}`,
    };
  });

export const undoImport = ({ ids }: FinishedImport) =>
  run('undoing', async (report) => {
    await deleteEntries(ids.filter(getEntry), report);
    return { finished: undefined };
  });

// Signing in or out opens another logbook, to which neither the counts nor the undo apply.
useLogbook.subscribe(({ open, phase }, before) => {
  if (open === before.open && phase === before.phase) return;
  const { preview } = useImport.getState();
  useImport.setState({ finished: undefined });
  if (preview && phase === 'ready') void read(preview.file, preview.choices);
});
