import Papa from 'papaparse';
import { columnMatcher, type ColumnNames, type Columns } from './columns';
import { CsvError } from './csvError';
import { csvBatches, type CsvBatch, type CsvDialect, type CsvRow } from './csvRows';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;
const MAX_POSSIBLE_HEADERS = 100;
const MAX_COLUMNS = 500;
const HEAD_CHARACTERS = 16 * 1024;
/** How far down the headings are looked for. */
export const SORTED_HEAD_CHARACTERS = 1024 * 1024;

export interface CsvTable<Field extends string> {
  headings: string[];
  headerLine: number;
  /** The fields that the headings name. It may be empty: the caller knows what it needs. */
  columns: Columns<Field>;
  /**
   * The rows under the header, without empty ones and repeats of the header. `rest` carries on
   * from a text that was only the start of the file.
   */
  batches(options?: { withRowsAbove?: boolean; rest?: Iterator<string> }): Generator<CsvBatch>;
}

/** The first rows and, since sorting a sheet moves its header down, later ones with no digit. */
function possibleHeaders(text: string, dialect: CsvDialect): CsvRow[] {
  const rows: CsvRow[] = [];
  for (const batch of csvBatches(text, dialect)) {
    for (const row of batch.rows) {
      const isWorthTrying =
        rows.length <= MAX_TITLE_ROWS || (row.cells.length > 2 && !/\d/.test(row.cells.join()));
      if (isWorthTrying && rows.length < MAX_POSSIBLE_HEADERS) rows.push(row);
    }
  }
  return rows.filter((row) => !row.problem && row.cells.length <= MAX_COLUMNS);
}

/** The separator and row that name the most fields or, failing that, fill the most cells. */
function findHeader<Field extends string>(text: string, names: ColumnNames<Field>) {
  const head = text.slice(0, HEAD_CHARACTERS);
  const { linebreak } = Papa.parse(head, { preview: 1, delimiter: ',' }).meta;
  const match = columnMatcher(names);
  let best:
    { score: number; dialect: CsvDialect; row: CsvRow; columns: Columns<Field> } | undefined;
  function search(part: string, dialect: CsvDialect): void {
    for (const row of possibleHeaders(part, dialect)) {
      const columns = match(row.cells);
      const filled = row.cells.filter((cell) => cell.trim() !== '').length;
      const score = Object.keys(columns).length * MAX_COLUMNS + filled;
      if (!best || score > best.score) best = { score, dialect, row, columns };
    }
  }
  for (const separator of SEPARATORS.filter((one) => one === '\t' || head.includes(one))) {
    search(head, { separator, newline: linebreak === '\r' ? '\r' : '\n' });
  }
  if (best && best.score < 2 * MAX_COLUMNS && best.row.cells.length > 2) {
    search(text.slice(0, SORTED_HEAD_CHARACTERS), best.dialect);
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

  const isHeader = ({ cells }: CsvRow) =>
    headings.every((heading, at) => (cells[at] ?? '').trim() === heading);
  const checkWidth = (row: CsvRow): CsvRow =>
    row.cells.length > headings.length && row.cells.slice(headings.length).join('').trim() !== ''
      ? { problem: tooWide, ...row }
      : row;

  return {
    headings,
    headerLine: headerRow.line,
    columns,
    *batches(options) {
      const firstLine = options?.withRowsAbove ? 1 : headerRow.line;
      const isData = (row: CsvRow) => row.line >= firstLine && !isHeader(row);
      for (const { rows, progress } of csvBatches(text, dialect, options?.rest)) {
        yield { rows: rows.filter(isData).map(checkWidth), progress };
      }
    },
  };
}
