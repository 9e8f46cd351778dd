import type { Search } from './catalog';
import { searchIndex, type SearchIndex } from './searchIndex';

/** A reference table as it is bundled: two long strings, which cost nothing until they are read. */
export interface PackedTable {
  /** A line for each record, sorted by code: the code, where its index line starts, its cells. */
  rows: string;
  index: SearchIndex;
}

export const CELL_SEPARATOR = '|';
export const POSITION_RADIX = 36;

export interface Table<Row> {
  get(code: string): Row | undefined;
  all(): Row[];
  search: Search<Row>;
  indexLineOf(code: string): string | undefined;
  isWellKnown(code: string): boolean;
}

function findRow(rows: string, code: string): string[] | undefined {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const start = rows.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    const end = rows.indexOf('\n', start);
    const rowCode = rows.slice(start, rows.indexOf(CELL_SEPARATOR, start));
    if (rowCode === code) return rows.slice(start, end).split(CELL_SEPARATOR);
    if (rowCode < code) low = end + 1;
    else high = start;
  }
  return undefined;
}

/** Reads single records straight out of the packed strings, and keeps those that it has read. */
export function openTable<Row>(
  { rows, index }: PackedTable,
  decode: (code: string, cells: string[]) => Row,
): Table<Row> {
  const known = new Map<string, Row | undefined>();
  const decodeRow = ([code = '', , ...cells]: string[]) => decode(code, cells);

  function get(code: string): Row | undefined {
    if (!known.has(code)) {
      const cells = findRow(rows, code);
      known.set(code, cells && decodeRow(cells));
    }
    return known.get(code);
  }

  const positionOf = (code: string) => parseInt(findRow(rows, code)?.[1] ?? '', POSITION_RADIX);

  function indexLineOf(code: string): string | undefined {
    const start = positionOf(code);
    if (Number.isNaN(start)) return undefined;
    return index.lines.slice(start, index.lines.indexOf('\n', start));
  }

  return {
    get,
    indexLineOf,
    isWellKnown: (code) => positionOf(code) < index.prominentEnd,
    all: () =>
      rows
        .trimEnd()
        .split('\n')
        .map((row) => decodeRow(row.split(CELL_SEPARATOR))),
    search: (query, options = {}) =>
      searchIndex(index, query, options, indexLineOf).flatMap((code) => get(code) ?? []),
  };
}
