import Papa from 'papaparse';

// What a spreadsheet would run as a formula, or turn into a number or date (0123, 05-5140), and
// leading spaces, which may hide a formula.
// Apostrophes in front count too, so that exactly one can always be taken off again.
const NEEDS_GUARD = /^'*(?:[\s=+\-@\uff1d\uff0b\uff0d\uff20]|0\d+$|\d+[-./eE]\d+$)/;

/** A cell that a spreadsheet leaves as text. */
export const guardCell = (cell: string): string => (NEEDS_GUARD.test(cell) ? `'${cell}` : cell);

/** Undoes `guardCell`. */
export const unguardCell = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

/** Starts a file, so that Excel reads it as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Rows as CSV, each ending in CRLF, so that the pieces of a long file can be joined. */
export function csvLines(rows: readonly (readonly string[])[]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows.map((cells) => cells.map(guardCell)))}\r\n`;
}

/** A whole file, whose first row is the header. */
export const writeCsv = (rows: readonly (readonly string[])[]): string =>
  BYTE_ORDER_MARK + csvLines(rows);
