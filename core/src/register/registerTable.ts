import type { ColumnNames } from '../csv/columns';
import { CsvError } from '../csv/csvError';
import { openCsv } from '../csv/csvTable';
import { decodeCsv } from '../csv/decodeCsv';
import { unguardCell } from '../csv/writeCsv';
import { MAX_REGISTER_BYTES } from './unzipRegister';

/** An aircraft as the file writes it. */
export type RegisterCells = Record<Field, string> & { line: number; problem?: string };

type Field = keyof typeof HEADINGS;

// "Owner" is not read: it names people.
const HEADINGS = {
  registration: ['registration', 'reg', 'rego', 'tail number', 'tail', 'registration mark', 'mark'],
  type: [
    'icao type',
    'icao type code',
    'type code',
    'aircraft type code',
    'type designator',
    'icao type designator',
    'designator',
    'type',
    'aircraft type',
  ],
  typeName: ['description', 'type name', 'model'],
  operator: ['operator', 'operator name', 'airline', 'airline name'],
  operatorCode: ['operator icao', 'airline icao', 'operator code', 'airline code', 'airline id'],
  constructionNumber: ['construction number', 'c/n', 'msn', 'serial number', 'con no'],
} satisfies ColumnNames<string>;

export interface RegisterTable {
  /** The day of the open export. A CSV has none. */
  exportedOn?: string;
  batches: Iterable<{ rows: RegisterCells[]; progress: number }>;
}

const EXPORT_HEAD = /^0{6}\t(\d[^\t]*)\t/;
const EXPORT_BATCH_CHARACTERS = 64 * 1024;

const cutShort = () =>
  new CsvError('The file is cut short: its last row is incomplete. Download or save it again.');

function* exportBatches(text: string) {
  let line = 1;
  for (let from = text.indexOf('\n') + 1; from < text.length;) {
    const to = text.indexOf('\n', from + EXPORT_BATCH_CHARACTERS) + 1 || text.length;
    const rows = text
      .slice(from, to - 1)
      .split('\n')
      .flatMap((row): RegisterCells[] => {
        line += 1;
        if (row.trim() === '') return [];
        const [, registration = '', type = '', typeName = ''] = row.split('\t');
        const unstated = { operator: '', operatorCode: '', constructionNumber: '' };
        return [{ line, registration, type, typeName, ...unstated }];
      });
    from = to;
    yield { rows, progress: from / text.length };
  }
}

function* csvBatches(text: string) {
  const { columns, headings, batches } = openCsv(text, HEADINGS);
  const missing = (['registration', 'type'] as const).filter((name) => columns[name] === undefined);
  if (missing.length > 0) {
    throw new CsvError(
      `The file has no column for: ${missing.join(', ')}. A register is the open export, or a CSV with headings for registration and type.`,
    );
  }
  let lastWidth = headings.length;
  for (const { rows, progress } of batches()) {
    const read = rows.map(({ line, cells, problem }): RegisterCells => {
      const cell = (field: Field) => unguardCell(cells[columns[field] ?? -1] ?? '');
      lastWidth = problem ? 0 : cells.length;
      return {
        line,
        problem,
        registration: cell('registration'),
        type: cell('type'),
        typeName: cell('typeName'),
        operator: cell('operator'),
        operatorCode: cell('operatorCode'),
        constructionNumber: cell('constructionNumber'),
      };
    });
    yield { rows: read, progress };
  }
  if (lastWidth < headings.length && !/[\r\n]/.test(text.slice(-1))) throw cutShort();
}

/** The open export, which starts with its date and has no headings, or else a CSV. */
export function openRegisterTable(bytes: Uint8Array): RegisterTable {
  // A few of the export's descriptions are not UTF-8, which is no reason to refuse it.
  const lenient = new TextDecoder();
  const exportedOn = EXPORT_HEAD.exec(lenient.decode(bytes.subarray(0, 100)))?.[1];
  if (!exportedOn) return { batches: csvBatches(decodeCsv(bytes, MAX_REGISTER_BYTES)) };
  const text = lenient.decode(bytes);
  if (text.endsWith('\n')) return { exportedOn, batches: exportBatches(text) };
  if (text.slice(text.lastIndexOf('\n')).split('\t').length < 4) throw cutShort();
  return { exportedOn, batches: exportBatches(`${text}\n`) };
}
