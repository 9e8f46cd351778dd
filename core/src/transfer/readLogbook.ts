import { openCsv, type CsvTable } from '../csv/csvTable';
import { decideDateOrder, isAmbiguous, type DateExample } from './dateOrder';
import type { DateOrder } from './dateText';
import {
  COLUMN_NAMES,
  layoutOf,
  type ColumnChoices,
  type ColumnName,
  type Layout,
} from './logbookColumns';
import { createRowReader, type ImportSources, type ReadRow } from './rowReader';
import { createTimeReader } from './rowTime';

const ROWS_PER_STEP = 32;

/** What the user has chosen in the preview. */
export interface ImportChoices {
  columns?: ColumnChoices;
  dateOrder?: DateOrder;
}

export interface RowProblem {
  line: number;
  reason: string;
  cells: string[];
}

/** What a file holds. Each of its rows is in `rows` or in `problems`. */
export interface LogbookReading {
  headings: string[];
  columns: Layout['columns'];
  /** Why no row was read: the file has no column for something that every entry needs. */
  notALogbook?: string;
  rows: ReadRow[];
  problems: RowProblem[];
  /** Present when the file has dates such as 01/02/2024. With no order, the user must choose. */
  dates?: { order: DateOrder | undefined; example: DateExample };
}

function missingColumns({ columns }: Layout): string | undefined {
  const missing = (['registration', 'date'] as const).filter((need) => columns[need].length === 0);
  if (missing.length === 0) return undefined;
  return `This does not look like a logbook: it has no ${missing.join(' or ')} column. Give the columns headings such as Registration and Date, and save the file as "CSV UTF-8".`;
}

function* readRows(
  table: CsvTable<ColumnName>,
  layout: Layout,
  sources: ImportSources,
  stated?: { order: DateOrder | undefined },
): Generator<number, Pick<LogbookReading, 'rows' | 'problems' | 'dates'>> {
  const timeOf = createTimeReader(layout, sources.now);
  const readRow = createRowReader(layout, sources);
  const rows: ReadRow[] = [];
  const problems: RowProblem[] = [];
  let decided = stated;
  let example: DateExample | undefined;
  let ambiguous: DateExample | undefined;
  let count = 0;

  for (const batch of table.batches()) {
    for (const { line, cells, problem } of batch.rows) {
      const when = timeOf(cells);
      if (!problem && typeof when.date === 'object') {
        decided ??= { order: yield* decideDateOrder(table.batches(), timeOf) };
        // A file that has both 13/01 and 01/13 has decided nothing.
        if (!stated && decided.order && !when.date[decided.order]) {
          return yield* readRows(table, layout, sources, { order: undefined });
        }
        if (!ambiguous) {
          example = { text: when.dateText, readings: when.date };
          if (isAmbiguous(when.date)) ambiguous = example;
        }
      }
      const read = problem ?? readRow(cells, when, decided?.order);
      if (typeof read === 'string') problems.push({ line, reason: read, cells });
      else rows.push(read);
      if (++count % ROWS_PER_STEP === 0) yield batch.progress;
    }
    yield batch.progress;
  }
  return { rows, problems, dates: example && { order: decided?.order, example } };
}

/**
 * Reads a logbook in any of the known layouts. It yields its progress, from 0 to 1, every few
 * rows, so that a screen can stay responsive. Throws a `CsvError` for a file that is no table.
 */
export function* readLogbook(
  text: string,
  sources: ImportSources,
  choices: ImportChoices = {},
): Generator<number, LogbookReading> {
  const table = openCsv(text, COLUMN_NAMES);
  const layout = layoutOf(table.headings, table.columns, choices.columns);
  const shape = { headings: table.headings, columns: layout.columns };
  const notALogbook = missingColumns(layout);
  if (notALogbook) return { ...shape, notALogbook, rows: [], problems: [] };
  const stated = choices.dateOrder && { order: choices.dateOrder };
  return { ...shape, ...(yield* readRows(table, layout, sources, stated)) };
}

/** Runs one of these stepwise jobs to its end. */
export function runToEnd<Result>(steps: Generator<number, Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
