import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openCsv } from '../csvTable';
import { checkCsvSize, decodeCsv, MAX_CSV_BYTES } from '../decodeCsv';
import { guardCell, unguardCell, writeCsv } from '../writeCsv';

const NAMES = { reg: ['Registration', 'Reg'], note: ['Note'], date: ['Date'] };
const allRows = (table) => [...table.batches()].flatMap((batch) => batch.rows);
const read = (text: string) => allRows(openCsv(text, NAMES));

describe('bytes to text', () => {
  it('reads UTF-8 with or without a byte-order mark', () => {
    expect(decodeCsv(Buffer.from('\ufeffKöln'))).toBe('Köln');
    expect(decodeCsv(Buffer.from('Köln'))).toBe('Köln');
  });

  it.each([
    ['Windows-1252', Buffer.from('Köln', 'latin1'), /not UTF-8.*CSV UTF-8/],
    ['UTF-16', Buffer.from('\ufeffReg', 'utf16le'), /not UTF-8/],
    ['UTF-16 with no mark', Buffer.from('Reg', 'utf16le'), /not UTF-8/],
    ['.xlsx', Buffer.from('PK\x03\x04rest'), /Excel workbook.*CSV UTF-8/],
    ['.xls', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 1]), /Excel workbook/],
  ])('refuses %s', (_, bytes, message) => expect(() => decodeCsv(bytes)).toThrow(message));

  it('refuses a large file by its size alone', () => {
    expect(() => checkCsvSize(MAX_CSV_BYTES)).not.toThrow();
    expect(() => checkCsvSize(MAX_CSV_BYTES + 1)).toThrow(/over 50 MB/);
  });
});

describe('a table as people save it', () => {
  const layouts = [',', ';', '\t', '|'].flatMap((separator) =>
    ['\n', '\r\n', '\r'].map((newline) => [separator, newline]),
  );

  it.each(layouts)('is found under a title, with %j and %j', (separator, newline) => {
    const lines = ['My log, 2024', '', ' REG. ~Date (local)~Note', 'A~1~"x, y; z"', '~~', 'B~2~ok'];
    const table = openCsv(lines.join(newline).replaceAll('~', separator), NAMES);
    expect(table.columns).toEqual({ reg: 0, date: 1, note: 2 });
    expect(allRows(table)).toEqual([
      { line: 4, row: 4, cells: ['A', '1', 'x, y; z'] },
      { line: 6, row: 6, cells: ['B', '2', 'ok'] },
    ]);
  });

  it('prefers the better name when two columns could be the field', () => {
    expect(openCsv('Reg,Registration\n', NAMES).columns).toEqual({ reg: 1 });
  });

  it('gives true line numbers across cells with line breaks and across batches', () => {
    const body = Array.from({ length: 9000 }, (_, at) => `R${at},"one\r\ntwo"\r\n`).join('');
    const rows = read(`Reg,Note\r\n${body}`);
    expect(rows).toHaveLength(9000);
    expect(rows.every((row, at) => row.line === 2 + at * 2 && row.cells[0] === `R${at}`)).toBe(
      true,
    );
  });

  it('reads mixed line ends, and skips the header of a second file joined on', () => {
    expect(read('Reg,Note\r\nA,1\n\ufeffReg,Note\r\nB,2').map((row) => row.cells)).toEqual([
      ['A', '1'],
      ['B', '2'],
    ]);
  });

  it('sets aside a row with a stray quote or too many cells, and keeps the rest', () => {
    const rows = read('Reg,Note\nA,"open\nB,"fine"\nC,one,two\nD,ok,,\nE,"cut');
    expect(rows.map((row) => [row.line, row.problem?.slice(0, 16)])).toEqual([
      [2, 'A quotation mark'],
      [3, undefined],
      [4, 'The row has more'],
      [5, undefined],
      [6, 'A quotation mark'],
    ]);
  });

  it('refuses more lines than a spreadsheet can hold', () => {
    expect(() => read(`Reg,Note${'\n'.repeat(1_200_000)}`)).toThrow(/million lines/);
  });

  it('refuses an empty file, and one that is all stray quotes', () => {
    expect(() => read(' \n\n')).toThrow(/empty/);
    expect(() => read(`Reg,Note\n${'A,"x"y\n'.repeat(500)}`)).toThrow(/not a CSV file/);
  });
});

describe('writing', () => {
  it.each(['=1+1', '+44', '-x', '@SUM(A1)', ' =1', '\t=1', '0123', '05-5140'])(
    'guards %j',
    (cell) => expect(guardCell(cell)).toBe(`'${cell}`),
  );

  it('gives any cell back', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'\'=+-@01a ,;"\n\r\té') });
    fc.assert(
      fc.property(fc.array(cell, { minLength: 1 }), (cells) => {
        const file = writeCsv([['Note', 'Reg'], ...cells.map((text) => [text, 'A'])]);
        const rows = read(decodeCsv(Buffer.from(file)));
        expect(rows.map((row) => unguardCell(row.cells[0]!))).toEqual(cells);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
