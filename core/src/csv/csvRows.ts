import Papa from 'papaparse';
import { CsvError } from './csvError';

/** How much is parsed at a time, which is also the most that one row may hold. */
const BATCH_CHARACTERS = 32 * 1024;
// A spreadsheet may write all of its 1,048,576 rows, however empty they are.
const MAX_LINES = 1_100_000;
const MAX_BROKEN_QUOTES = 200;
const BROKEN_QUOTE =
  'A quotation mark is not closed, or the row is too long. Check its " characters.';

export interface CsvRow {
  /** Where the row starts in the file, counting from 1 as a text editor does. */
  line: number;
  /** Its number in a spreadsheet, where a cell with line breaks is still one row. */
  row: number;
  /** As written: not trimmed. */
  cells: string[];
  /** Why the cells cannot be trusted, if they cannot. */
  problem?: string;
}

export interface CsvDialect {
  separator: string;
  /** A CRLF file is split at its LFs, so that files with mixed line ends read too. */
  newline: '\n' | '\r';
}

export interface CsvBatch {
  rows: CsvRow[];
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

const hasContent = (cells: string[]) => cells.some((cell) => cell.trim() !== '');

/** Inside quotes, a last cell's CR is its own and not the line's. */
const endsInQuoted = (row: string, cell: string) =>
  row.includes('\r"') && row.trimEnd().endsWith(`"${cell.replaceAll('"', '""')}"`);

function countNewlines(text: string, newline: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf(newline, from); at >= 0 && at < to; count++) {
    at = at + 1 < to ? text.indexOf(newline, at + 1) : -1;
  }
  return count;
}

/**
 * Every row that is not empty, in batches small enough to handle between two frames. A file too
 * large to hold is given as its `start` and the `rest` in pieces, and then has no useful progress.
 */
export function* csvBatches(
  start: string,
  { separator, newline }: CsvDialect,
  rest?: Iterator<string>,
): Generator<CsvBatch> {
  let text = start;
  let position = 0;
  let line = 1;
  let row = 1;
  let brokenQuotes = 0;

  function readOn(): boolean {
    const piece = rest?.next();
    if (!piece || piece.done) return false;
    [text, position] = [text.slice(position) + piece.value, 0];
    return true;
  }

  function skipLine(): void {
    do {
      const end = text.indexOf(newline, position);
      position = end < 0 ? text.length : end + 1;
      if (end >= 0) return;
    } while (readOn());
  }

  for (;;) {
    if (text.length - position <= BATCH_CHARACTERS && readOn()) continue;
    if (position === text.length) return;
    const window = text.slice(position, position + BATCH_CHARACTERS);
    const isLast = position + window.length === text.length;
    const rows: CsvRow[] = [];
    let used = 0;

    Papa.parse<string[]>(window, {
      delimiter: separator,
      newline,
      fastMode: false,
      step: ({ data: cells, errors, meta }, parser) => {
        if (errors.length > 0 || (!isLast && meta.cursor >= window.length)) return parser.abort();
        const last = cells[cells.length - 1];
        if (last?.endsWith('\r') && !endsInQuoted(window.slice(used, meta.cursor), last)) {
          cells[cells.length - 1] = last.slice(0, -1);
        }
        if (hasContent(cells)) rows.push({ line, row, cells });
        row++;
        line += countNewlines(window, newline, used, meta.cursor);
        used = meta.cursor;
      },
    });
    position += used;
    if (line > MAX_LINES) {
      throw new CsvError('The file has over a million lines. Split it into smaller files.');
    }

    // A stray quote would swallow the rows after it, so its own line is set aside instead.
    if (used === 0) {
      if (++brokenQuotes > MAX_BROKEN_QUOTES) {
        throw new CsvError(
          `This is not a CSV file: line ${line} and many others have stray quotes.`,
        );
      }
      const cells = window.split(newline, 1).join('').trimEnd().split(separator);
      rows.push({ line: line++, row: row++, cells, problem: BROKEN_QUOTE });
      skipLine();
    }
    yield { rows, progress: position / text.length };
  }
}
