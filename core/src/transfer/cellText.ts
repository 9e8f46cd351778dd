import { unguardCell } from '../csv/writeCsv';

const NOTHING =
  /^(?:[-\u2010-\u2015/?.\s()]*|n\/?a|#(?:n\/a|[a-z/0]+[!?])|none|null|nan|unk|unknown|not known|tb[acd]|\\n)$/i;
const LONGEST_NOTHING = 'not known'.length;
// How some programs keep a leading zero from a spreadsheet.
const TEXT_FORMULA = /^="([^"]*)"$/;

function tidy(cell: string): string {
  let text = cell.trim();
  if (text[0] === "'") text = unguardCell(text);
  else if (text[0] === '=') text = text.replace(TEXT_FORMULA, '$1');
  return text.length <= LONGEST_NOTHING && NOTHING.test(text) ? '' : text;
}

/** The first of the columns that says something, trimmed. A lone `-`, `/` or `?` says nothing. */
export function firstFilled(cells: string[], columns: number[]): string {
  for (const column of columns) {
    const cell = cells[column];
    const text = cell && tidy(cell);
    if (text) return text;
  }
  return '';
}

/** A cell of our own export, exactly as it was before it was written. */
export const exactCell = (cells: string[], columns: number[]): string =>
  unguardCell(cells[columns[0] ?? -1] ?? '');

/** Text from a file, short enough to quote in a message. */
export const quoted = (text: string): string =>
  `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
