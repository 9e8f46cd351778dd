import Papa from 'papaparse';
import { columnMatcher, type ColumnNames, type Columns } from './columns';
import { CsvError } from './csvError';
import { csvBatches, type CsvBatch, type CsvDialect, type CsvRow } from './csvRows';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;
const MAX_COLUMNS = 500;
const HEAD_CHARACTERS = 32 * 1024;

export interface CsvTable<Field extends string> {
  headings: string[];
  headerLine: number;
  /** The fields that the headings name. It may be empty: the caller knows what it needs. */
  columns: Columns<Field>;
  /** The rows under the header, without empty ones and repeats of the header. */
  batches(): Generator<CsvBatch>;
}

function firstRows(head: string, dialect: CsvDialect): CsvRow[] {
  const rows: CsvRow[] = [];
  for (const batch of csvBatches(head, dialect)) {
    if (rows.push(...batch.rows.slice(0, MAX_TITLE_ROWS + 1)) > MAX_TITLE_ROWS) break;
  }
  return rows.filter((row) => !row.problem && row.cells.length <= MAX_COLUMNS);
}

/** The separator and row that name the most fields or, failing that, fill the most cells. */
function findHeader<Field extends string>(text: string, names: ColumnNames<Field>) {
  const head = text.slice(0, HEAD_CHARACTERS);
  const { linebreak } = Papa.parse(head, { preview: 1, delimiter: ',' }).meta;
  const match = columnMatcher(names);
  let best;
  for (const separator of SEPARATORS) {
    const dialect: CsvDialect = { separator, newline: linebreak === '\r' ? '\r' : '\n' };
    for (const row of firstRows(head, dialect)) {
      const columns = match(row.cells);
      const named = Object.keys(columns).length;
      const filled = row.cells.filter((cell) => cell.trim() !== '').length;
      const score = named * MAX_COLUMNS + filled;
      if (!best || score > best.score) best = { score, dialect, row, columns };
    }
  }
  return best;
}

/** Finds the header of a table as people save them: any separator, under any title rows. */
export function openCsv<Field extends string>(
  fileText: string,
  names: ColumnNames<Field>,
): CsvTable<Field> {
  // Files that were joined together have a byte-order mark at the start of each part.
  const text = fileText.includes('\ufeff') ? fileText.replace(/(^|\n)\ufeff+/g, '$1') : fileText;
  const header = findHeader(text, names);
  if (!header) throw new CsvError('The file is empty, or has no row of column headings.');
  const { dialect, row: headerRow, columns } = header;
  const headings = headerRow.cells.map((cell) => cell.trim());
  const tooWide = `The row has more cells than the header. Put quotes around any text that holds a "${dialect.separator}".`;

  const isData = ({ line, cells }: CsvRow) =>
    line > headerRow.line && !headings.every((heading, at) => (cells[at] ?? '').trim() === heading);
  const checkWidth = (row: CsvRow): CsvRow =>
    row.cells.length > headings.length && row.cells.slice(headings.length).join('').trim() !== ''
      ? { problem: tooWide, ...row }
      : row;

  return {
    headings,
    headerLine: headerRow.line,
    columns,
    *batches() {
      for (const { rows, progress } of csvBatches(text, dialect)) {
        yield { rows: rows.filter(isData).map(checkWidth), progress };
      }
    },
  };
}

/** All the rows at once, for a caller with no screen to keep responsive. */
export const allRows = (table: Pick<CsvTable<string>, 'batches'>): CsvRow[] =>
  [...table.batches()].flatMap((batch) => batch.rows);
