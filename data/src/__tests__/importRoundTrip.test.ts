import { openCsv } from '@spotting/core/csv/csvTable';
import { decodeCsv } from '@spotting/core/csv/decodeCsv';
import { writeCsv } from '@spotting/core/csv/writeCsv';
import { checkEntryFields, ENTRY_FIELD_NAMES, ENTRY_KINDS } from '@spotting/core/entry/fields';
import { matchRows } from '@spotting/core/transfer/matchRows';
import { COLUMN_NAMES } from '@spotting/core/transfer/table/headings';
import { runToEnd } from '@spotting/core/transfer/readLogbook';
import { writeLogbook, writeProblemRows } from '@spotting/core/transfer/writeLogbook';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { catalog } from '../catalog';
import { loggedFrom, now, readText } from './support/readText';

const oneOf = fc.constantFrom;
const text = (maxLength: number) =>
  fc.oneof(
    oneOf('=SUM(A1)', '-', 'n/a', "'=1", ' a ', 'one, "two"\nthree', '14', '@home', 'Ryanair'),
    fc.string({ unit: oneOf(...',;"\'\n\r\t=+-@ 01aé✈😀'), minLength: 1, maxLength }),
  );
const place = oneOf('EGLL', 'KLAX', 'LTFM', 'SPIM', 'ZZZZ', 'X123', '0123');
const day = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const offset = oneOf('Z', '+00:00', '-07:00', '+05:45');
const clock = oneOf('00:00:00', '12:00:00', '23:30:00', '08:15:42', '08:15:00.250');
const when = fc.oneof(
  fc.tuple(day, clock, offset).map(([d, c, o]) => ({ observedAt: `${d}T${c}${o}` })),
  fc.tuple(day, offset).map(([d, o]) => ({ observedAt: `${d}T12:00:00${o}`, dateOnly: true })),
);
const valuesOf = {
  kind: oneOf(...ENTRY_KINDS),
  registrationRaw: oneOf('g-euoa', '10+27', '0123', '05-5140', '-NA', 'NA', 'CCCP86 492', ' G AB'),
  aircraftTypeCode: oneOf('A319', 'ZZZZ', 'XX9', '738', 'NA'),
  airportIcao: place,
  airlineId: oneOf('BAW', 'QQQ', 'NAN', '007'),
  operatorName: text(25),
  originIcao: place,
  destIcao: place,
  flightNumber: text(8).filter((value) => value.length <= 16),
  notes: text(200),
  constructionNumber: text(15),
  markings: text(40),
  placeName: text(40),
};
const rest = fc.record(valuesOf, {
  requiredKeys: ['kind', 'registrationRaw', 'aircraftTypeCode', 'airportIcao'],
});
const logbook = fc.array(fc.tuple(rest, when).map(([a, b]) => ({ ...a, ...b })));
const exported = (entries: Parameters<typeof writeLogbook>[0]) =>
  decodeCsv(Buffer.from(runToEnd(writeLogbook(entries, catalog))));

it('imports its own export field for field', () => {
  expect(new Set([...Object.keys(valuesOf), 'observedAt', 'dateOnly'])).toEqual(
    new Set(ENTRY_FIELD_NAMES),
  );
  fc.assert(
    fc.property(logbook, (entries) => {
      const reading = readText(exported(entries));
      expect(reading.problems).toEqual([]);
      expect(reading.entries).toEqual(entries);
      expect(runToEnd(matchRows(reading.rows, loggedFrom(reading.rows)))).toMatchObject({
        newRows: [],
        differences: [],
      });
    }),
    { seed: 11, numRuns: 400 },
  );
});

it('exports no cell that a spreadsheet would run', () => {
  fc.assert(
    fc.property(logbook, (entries) => {
      const batches = [...openCsv(exported(entries), { date: ['Date'] }).batches()];
      const cells = batches.flatMap(({ rows }) => rows).flatMap((row) => row.cells);
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    { seed: 12, numRuns: 100 },
  );
});

it('adds exactly the missing rows after any part of a file was imported, repeats included', () => {
  const row = fc.tuple(oneOf('G-ABCD', 'gabcd', 'G-ABCE'), oneOf('LHR', 'LGW'), oneOf('a', 'b'));
  fc.assert(
    fc.property(fc.array(fc.tuple(row, fc.boolean())), (marked) => {
      const body = marked.map(([cells]) => `2024-05-14,${cells}\n`).join('');
      const { rows } = readText(`Date,Reg,Airport,Notes\n${body}`);
      const logged = loggedFrom(rows.filter((_, at) => marked[at]![1]));
      const summary = (list: typeof rows) =>
        list.map((r) => r.registrationKey + r.fields.airportIcao + r.fields.notes).sort();
      expect(summary(runToEnd(matchRows(rows, logged)).newRows)).toEqual(
        summary(rows.filter((_, at) => !marked[at]![1])),
      );
    }),
    { seed: 13, numRuns: 200 },
  );
});

it('turns each row of any cells into a valid entry or a listed problem', () => {
  const odd = oneOf(
    'G-A',
    '0',
    'ZZZZ',
    'AB',
    '99999',
    '00001',
    '31/12/1902',
    '14:05+25',
    'UTC+1:75',
  );
  const usual: Record<string, fc.Arbitrary<string>> = {
    registration: oneOf('G-ABCD', 'N1'),
    date: oneOf('2024-03-31', '2026-06-01', '2026-06-04', '1903-01-01', '2024-05-14T01:00+14:00'),
    time: oneOf('01:30', '23:59:59.5Z', '0:00'),
    kind: oneOf('', 'flown'),
  };
  const names = Object.keys(COLUMN_NAMES) as (keyof typeof COLUMN_NAMES)[];
  const cell = (name: string) =>
    fc.oneof({ weight: 8, arbitrary: usual[name] ?? oneOf('', 'LHR') }, odd, text(70));
  const row = fc.tuple(...names.map(cell));
  let entryCount = 0;
  fc.assert(
    fc.property(fc.array(row), fc.boolean(), (rows, asOwnExport) => {
      const headings = names.map((name) =>
        name === 'operatorName' && !asOwnExport ? 'Other' : COLUMN_NAMES[name][0]!,
      );
      const { entries, ...reading } = readText(writeCsv([headings, ...rows]));
      const accounted = [reading.rows, reading.problems, reading.titles].flat();
      expect(new Set(accounted.map(({ row }) => row)).size).toBe(rows.length);
      for (const fields of entries) expect(checkEntryFields(fields, now)).toEqual({ fields });
      entryCount += entries.length;
    }),
    { seed: 14, numRuns: 300 },
  );
  expect(entryCount).toBeGreaterThan(300);
});

it('finds a row already there although its entry has since been edited', () => {
  const { rows } = readText('Reg,Date,Airport\nG-ABCD,2024-05-14,LHR');
  const edited = loggedFrom(rows, { notes: 'Added later' });
  expect(runToEnd(matchRows(rows, edited))).toMatchObject({ newRows: [], differences: [] });
  expect(runToEnd(matchRows(rows, loggedFrom(rows, { kind: 'flown' }))).newRows).toEqual(rows);
});

it('saves the unusable rows as a file that imports once they are filled in', () => {
  const reading = readText('Date;Reg;Notes\n2024-05-14;G-ABCD;\n2024-05-15;?;=a, b');
  const toFix = writeProblemRows(reading);
  expect(toFix).toContain('The row has no registration.,2024-05-15,?,"\'=a, b"');
  expect(readText(toFix.replace('?', 'G-ABCE')).entries).toMatchObject([
    { registrationRaw: 'G-ABCE', notes: '=a, b' },
  ]);
});
