import { CsvError } from '@spotting/core/csv/csvError';
import { matchRows, type RowMatch } from '@spotting/core/transfer/matchRows';
import { readLogbook, type LogbookReading } from '@spotting/core/transfer/readLogbook';
import type { Correction, ImportChoices, NameField } from '@spotting/core/transfer/source';
import { catalog } from '@spotting/data/catalog';
import { create } from 'zustand';
import { explainError } from '../../api/explainError';
import { t } from '../../i18n/t';
import { pickCsvFile, type CsvFile } from '../../services/transfer/pickCsvFile';
import { runInSlices } from '../../utils/runInSlices';
import { BATCH_TASK } from '../batch/batchStore';
import { getSightings, useLogbook } from '../logbookStore';
import { aircraftLookup, openRegisters } from '../registerStore';
import { cancelTask, isTaskRunning, runTask } from '../taskStore';

const READING = 'import';

/** What to do with a row that differs from its entry, in place of offering to update that. */
export type Decision = 'keep' | 'add';

export interface Preview {
  file: CsvFile;
  choices: ImportChoices;
  reading: LogbookReading;
  match: RowMatch;
  /** By the row's number. */
  decisions: Record<number, Decision>;
  /** How many entries an attempt that stopped part of the way has already stored. */
  stored: number;
}

export interface FinishedImport extends Pick<LogbookReading, 'layout' | 'problems'> {
  fileName: string;
  added: number;
  updated: number;
  /** New rows that the free plan had no room for. */
  leftOut: number;
  /** Photos that were brought back from a ZIP file. */
  photoCount?: number;
}

interface ImportState {
  preview?: Preview;
  error?: string;
  finished?: FinishedImport;
}

export const useImport = create<ImportState>(() => ({}));

export const explainImportError = (error: unknown): string =>
  error instanceof CsvError ? error.message : explainError(error);

/** Holds the rows against the logbook as it is now. */
export async function matchWithLogbook({
  reading,
  decisions,
}: Pick<Preview, 'reading' | 'decisions'>): Promise<RowMatch> {
  const match = await runInSlices(matchRows(reading.rows, useLogbook.getState().entries));
  const decided = (decision?: Decision) =>
    match.differences.filter(({ row }) => decisions[row.row] === decision);
  const added = decided('add').map(({ row }) => row);
  return { ...match, newRows: [...match.newRows, ...added], differences: decided(undefined) };
}

async function read(start: Omit<Preview, 'reading' | 'match'>): Promise<void> {
  useImport.setState({ error: undefined, finished: undefined });
  await runTask({ name: READING, label: t('import.reading') }, async (report) => {
    await openRegisters();
    const sightings = getSightings();
    const sources = {
      catalog,
      aircraft: aircraftLookup,
      sightings: (key: string) => sightings.get(key),
      now: Date.now(),
    };
    const reading = await runInSlices(readLogbook(start.file.text, sources, start.choices), report);
    const match = await matchWithLogbook({ ...start, reading });
    report(1);
    useImport.setState({ preview: { ...start, reading, match } });
  }).catch((error: unknown) => useImport.setState({ error: explainImportError(error) }));
}

/** Drops the preview and any error. An import or undo that is under way carries on. */
export function closePreview(): void {
  cancelTask(READING);
  if (!isTaskRunning(BATCH_TASK)) useImport.getState().preview?.file.archive?.discard();
  useImport.setState({ preview: undefined, error: undefined, finished: undefined });
}

export async function previewFile(file: CsvFile, choices: ImportChoices = {}): Promise<void> {
  closePreview();
  await read({ file, choices, decisions: {}, stored: 0 });
  if (useImport.getState().preview?.file !== file) file.archive?.discard();
}

export async function chooseFile(choices?: ImportChoices): Promise<void> {
  try {
    const file = await pickCsvFile();
    if (file) await previewFile(file, choices);
  } catch (error) {
    closePreview();
    useImport.setState({ error: explainImportError(error) });
  }
}

/** Reads the file again, with the user's correction. */
export async function correctReading(change: ImportChoices): Promise<void> {
  const { preview } = useImport.getState();
  if (!preview) return;
  // The choice is kept at once, so that a second one made during the reading adds to it.
  const corrected = { ...preview, choices: { ...preview.choices, ...change } };
  useImport.setState({ preview: corrected });
  await read(corrected);
}

/** Says what one of the file's names stands for, in all of its rows. */
export function correctName(field: NameField, text: string, meaning: Correction): Promise<void> {
  const names = useImport.getState().preview?.choices.names;
  return correctReading({
    names: { ...names, [field]: new Map(names?.[field]).set(text, meaning) },
  });
}

export async function decideRow(row: number, decision: Decision): Promise<void> {
  const { preview } = useImport.getState();
  if (preview) await read({ ...preview, decisions: { ...preview.decisions, [row]: decision } });
}

// Signing in or out opens another logbook, to which the counts do not apply.
useLogbook.subscribe(({ open, phase }, before) => {
  if (open === before.open && phase === before.phase) return;
  const { preview } = useImport.getState();
  useImport.setState({ finished: undefined });
  if (preview && phase === 'ready') void read({ ...preview, decisions: {}, stored: 0 });
});
