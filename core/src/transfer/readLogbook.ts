import type { EntryKind } from '../entry/fields';
import { decideDateOrder, isAmbiguous, type DateExample } from './dateOrder';
import type { DateOrder } from './dateText';
import { openList } from './list/listSource';
import { createRowReader, type ReadRow } from './row/rowReader';
import type { ImportChoices, ImportSources, RowSource, SourceRow } from './source';
import type { Layout } from './table/layout';
import { openTable } from './table/tableSource';

const ROWS_PER_STEP = 32;

export interface RowProblem extends Pick<SourceRow, 'line' | 'row' | 'cells'> {
  reason: string;
  /** As the row writes it. */
  registration?: string;
}

/** What a file holds. Each of its rows is in `rows`, `problems` or `titles`. */
export interface LogbookReading {
  /** How a table's columns were used. A plain list has none. */
  layout?: Layout;
  rows: ReadRow[];
  problems: RowProblem[];
  /** Titles, and the dates and places that hold for the lines below them. */
  titles: SourceRow[];
  /** Whether any row leaves its date or place to the user. */
  lacks: { date: boolean; place: boolean };
  /** What rows with only a route were taken for, if there are any. */
  likelyKind?: EntryKind;
  /** Present when the file has dates such as 01/02/2024. With no order, the user must choose. */
  dates?: { order: DateOrder | undefined; example: DateExample };
}

function* readRows(
  source: RowSource,
  readRow: ReturnType<typeof createRowReader>,
  stated?: { order: DateOrder | undefined },
): Generator<number, LogbookReading> {
  const lacks = { date: false, place: false };
  const reading: LogbookReading = { rows: [], problems: [], titles: [], lacks };
  let decided = stated;
  let example: DateExample | undefined;
  let ambiguous: DateExample | undefined;

  for (const batch of source()) {
    // Indexes, since an iterator for every row is slow with no JIT.
    for (let at = 0; at < batch.rows.length; at++) {
      const sourceRow = batch.rows[at] as SourceRow;
      const { line, row, cells, problem, words: sightings } = sourceRow;
      if (problem) reading.problems.push({ line, row, cells, reason: problem });
      else if (!sightings) reading.titles.push(sourceRow);

      for (let nth = 0, words; (words = sightings?.[nth]); nth++) {
        const { dateText, date } = words.when;
        if (typeof date === 'object') {
          decided ??= { order: yield* decideDateOrder(source) };
          // A file that has both 13/01 and 01/13 has decided nothing.
          if (!stated && decided.order && !date[decided.order]) {
            return yield* readRows(source, readRow, { order: undefined });
          }
          if (!ambiguous) {
            example = { text: dateText, readings: date };
            if (isAmbiguous(date)) ambiguous = example;
          }
        }
        lacks.date ||= !dateText;
        lacks.place ||=
          !words.airport && !(words.origin && (words.kind || words.likelyKind === 'flown'));
        reading.likelyKind ??= words.likelyKind;
        const reason = readRow(words, row, decided?.order, reading.rows);
        if (reason) {
          reading.problems.push({ line, row, cells, reason, registration: words.registration });
          break;
        }
      }
      if (at % ROWS_PER_STEP === 0) yield batch.progress;
    }
    yield batch.progress;
  }
  return { ...reading, dates: example && { order: decided?.order, example } };
}

/**
 * Reads a logbook: a table in any of the known layouts, or a plain list. It yields its progress,
 * from 0 to 1, every few rows, so that a screen can stay responsive. Throws a `CsvError` for a
 * file that is empty or past a limit.
 */
export function* readLogbook(
  text: string,
  sources: ImportSources,
  choices: ImportChoices = {},
): Generator<number, LogbookReading> {
  const table = openTable(text, sources, choices);
  const source = table?.source ?? openList(text, sources, choices);
  const stated = choices.dateOrder && { order: choices.dateOrder };
  const reading = yield* readRows(source, createRowReader(sources, choices), stated);
  return { ...reading, layout: table?.layout };
}

/** Runs one of these stepwise jobs to its end. */
export function runToEnd<Result>(steps: Generator<number, Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
