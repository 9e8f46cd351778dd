import { unguardCell } from '../csv/writeCsv';

const NOTHING =
  /^(?:[-\u2010-\u2015/?.:`\s()]*|n\/?a|#(?:n\/a|[a-z/0]+[!?])|none|null|nan|unk|unknown|not known|tb[acd]|\\n)$/i;
// Most cells can be told from these by their first character alone, which is much quicker.
const ODD_START = new Set([..."-\u2010\u2011\u2012\u2013\u2014\u2015/?.:`()#nNuUtT\\'="]);
// How some programs keep a leading zero from a spreadsheet.
const TEXT_FORMULA = /^="([^"]*)"$/;

/** A cell trimmed, or empty if it says nothing, as a lone `-`, `/` or `?` does. */
export function tidy(cell: string): string {
  let text = cell.trim();
  if (!ODD_START.has(text.charAt(0))) return text;
  if (text[0] === "'") text = unguardCell(text);
  else if (text[0] === '=') text = text.replace(TEXT_FORMULA, '$1');
  return NOTHING.test(text) ? '' : text;
}

/** The first of the columns that says something. */
export function firstFilled(cells: string[], columns: number[]): string {
  // An index, since an iterator for every cell is slow with no JIT.
  for (let at = 0; at < columns.length; at++) {
    const cell = cells[columns[at] as number];
    const text = cell && tidy(cell);
    if (text) return text;
  }
  return '';
}

/** A cell of our own export, exactly as it was before it was written. */
export const exactCell = (cells: string[], columns: number[]): string =>
  unguardCell((cells[columns[0] ?? -1] ?? '').trimStart());

/** Text from a file, short enough to quote in a message. */
export const quoted = (text: string): string =>
  `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
