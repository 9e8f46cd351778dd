import { readFileSync, writeFileSync } from 'node:fs';
import {
  CELL_SEPARATOR,
  POSITION_RADIX,
  type PackedTable,
} from '@spotting/core/reference/packedTable';
import { indexLine } from '@spotting/core/reference/searchIndex';

export interface TableRecord {
  code: string;
  cells: (string | number)[];
  /** Codes and names that mean exactly this record. */
  keys: string[];
  /** Other text that a search may find it by. */
  texts: string[];
}

const cleanCell = (cell: string | number) =>
  String(cell)
    .replace(/[|\s]+/g, ' ')
    .trim();

/** Packs records that are given biggest first, of which the first `prominent` are well known. */
export function packTable(records: TableRecord[], prominent: number): PackedTable {
  const index = { lines: '', prominentEnd: 0 };
  const rows = records.map(({ code, cells, keys, texts }, rank) => {
    const position = index.lines.length.toString(POSITION_RADIX);
    index.lines += indexLine(code, [code, ...keys], texts);
    if (rank < prominent) index.prominentEnd = index.lines.length;
    return { code, text: [code, position, ...cells.map(cleanCell)].join(CELL_SEPARATOR) };
  });
  rows.sort((a, b) => (a.code < b.code ? -1 : 1));
  const repeated = rows.find((row, at) => row.code === rows[at + 1]?.code);
  if (repeated) throw new Error(`${repeated.code} is listed twice.`);
  return { rows: rows.map((row) => `${row.text}\n`).join(''), index };
}

export function writeTable(name: string, table: PackedTable): void {
  writeFileSync(new URL(`../tables/${name}.json`, import.meta.url), `${JSON.stringify(table)}\n`);
  console.log(`${name}: ${table.rows.split('\n').length - 1} records`);
}

/** The rows of a list in data/sources: cells between bars, and comments after a leading #. */
export const readSource = (name: string): string[][] =>
  readFileSync(new URL(`../sources/${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.split('|').map((cell) => cell.trim()));

export const listIn = (cell = ''): string[] => cell.split(/\s*,\s*/).filter(Boolean);
