import type { ColumnNames } from '../csv/columns';
import { CsvError } from '../csv/csvError';
import { openCsv, SORTED_HEAD_CHARACTERS } from '../csv/csvTable';
import { csvDecoder } from '../csv/decodeCsv';
import { unguardCell } from '../csv/writeCsv';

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
  batches: Iterable<RegisterCells[]>;
}

const EXPORT_HEAD = /^0{6}\t(\d[^\t]*)\t/;
const EXPORT_HEAD_BYTES = 100;
const EXPORT_CELLS = 4;
const MAX_EXPORT_ROW = 32 * 1024;

const cutShort = () =>
  new CsvError('The file is cut short: its last row is incomplete. Download or save it again.');

/** The first pieces, as many as reach `length`. The others are left to be read. */
function firstOf<Piece extends { length: number }>(
  pieces: Iterator<Piece>,
  length: number,
): Piece[] {
  const first: Piece[] = [];
  for (let size = 0; size < length;) {
    const piece = pieces.next();
    if (piece.done) break;
    first.push(piece.value);
    size += piece.value.length;
  }
  return first;
}

function* exportBatches(parts: Iterable<Uint8Array>) {
  // A few of the export's descriptions are not UTF-8, which is no reason to refuse it.
  const lenient = new TextDecoder();
  let line = 0;
  let unfinished = '';
  const read = (row: string): RegisterCells[] => {
    if (++line === 1 || row.trim() === '') return [];
    const [, registration = '', type = '', typeName = ''] = row.split('\t');
    const unstated = { operator: '', operatorCode: '', constructionNumber: '' };
    return [{ line, registration, type, typeName, ...unstated }];
  };
  for (const part of parts) {
    const rows = (unfinished + lenient.decode(part, { stream: true })).split('\n');
    unfinished = (rows.pop() ?? '').slice(0, MAX_EXPORT_ROW);
    yield rows.flatMap(read);
  }
  if (unfinished !== '' && unfinished.split('\t').length < EXPORT_CELLS) throw cutShort();
  yield read(unfinished);
}

function* csvBatches(parts: Iterable<Uint8Array>) {
  let endsInNewline = false;
  function* pieces() {
    const decode = csvDecoder();
    for (const part of parts) {
      const text = decode(part, { isLast: false });
      endsInNewline = /[\r\n]/.test(text.slice(-1));
      yield text;
    }
    yield decode(new Uint8Array(), { isLast: true });
  }
  const rest = pieces();
  const start = firstOf(rest, SORTED_HEAD_CHARACTERS).join('');
  const { columns, headings, batches } = openCsv(start, HEADINGS);
  const missing = (['registration', 'type'] as const).filter((name) => columns[name] === undefined);
  if (missing.length > 0) {
    throw new CsvError(
      `The file has no column for: ${missing.join(', ')}. A register is the open export, or a CSV with headings for registration and type.`,
    );
  }
  let lastWidth = headings.length;
  for (const { rows } of batches({ rest })) {
    yield rows.map(({ line, cells, problem }): RegisterCells => {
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
  }
  if (lastWidth < headings.length && !endsInNewline) throw cutShort();
}

/** The open export, which starts with its date and has no headings, or else a CSV. */
export function openRegisterTable(parts: Generator<Uint8Array>): RegisterTable {
  const first = firstOf(parts, EXPORT_HEAD_BYTES);
  const head = first.map((part) => new TextDecoder().decode(part)).join('');
  const exportedOn = EXPORT_HEAD.exec(head.slice(0, EXPORT_HEAD_BYTES))?.[1];
  function* all() {
    yield* first;
    yield* parts;
  }
  return { exportedOn, batches: exportedOn ? exportBatches(all()) : csvBatches(all()) };
}
