import type { LogbookReading } from '@spotting/core/transfer/readLogbook';
import type { Layout } from '@spotting/core/transfer/table/layout';
import { t } from '../../i18n/t';

const MAX_NUMBERS = 6;
const MAX_QUOTE_LENGTH = 60;

/** "Row 482" as a spreadsheet counts, or "Lines 3, 7" of a plain list. */
export function rowNames(rows: number[], { layout }: Pick<LogbookReading, 'layout'>): string {
  const shown = rows.slice(0, MAX_NUMBERS).join(', ');
  const more = rows.length - MAX_NUMBERS;
  const numbers = more > 0 ? t('import.rows.more', { shown, count: more }) : shown;
  return t(layout ? 'import.rows' : 'import.lines', { count: rows.length, numbers });
}

/** Text from the file, short enough for a row's title. */
export function excerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length > MAX_QUOTE_LENGTH ? `${line.slice(0, MAX_QUOTE_LENGTH)}…` : line;
}

export const columnName = (column: number, { headings }: Layout): string =>
  excerpt(headings[column] ?? '') || t('import.columns.unnamed', { number: column + 1 });
