import { matchRows } from '@spotting/core/transfer/matchRows';
import { groupGuesses, markAircraft } from '@spotting/core/transfer/previewRows';
import { runToEnd } from '@spotting/core/transfer/readLogbook';
import { writeLogbook } from '@spotting/core/transfer/writeLogbook';
import { writeSharedList } from '@spotting/core/transfer/writeSharedList';
import { describe, expect, it } from 'vitest';
import { catalog } from '../catalog';
import { loggedFrom, readText } from './support/readText';

const ON_THE_DAY = { date: '2024-05-14', airportIcao: 'EGLL' };
const read = (...lines: string[]) => readText(lines.join('\n'), ON_THE_DAY);
const keysOf = ({ rows }: ReturnType<typeof read>) => rows.map((row) => row.registrationKey);

describe('rows above the headings', () => {
  it('are imported or listed, and a title is named as one', () => {
    const reading = read(
      ...['My log,,', 'G-EUOA,2024-05-14,LHR', 'G-EUOB,31/02/2024,LHR'],
      ...['Reg,Date,Airport', 'ZK355,2024-05-14,LHR'],
    );
    expect(keysOf(reading)).toEqual(['GEUOA', 'ZK355']);
    expect(reading.problems).toMatchObject([{ line: 3, registration: 'G-EUOB' }]);
    expect(reading.titles).toMatchObject([{ line: 1 }]);
  });

  it('may be nearly all of a sorted sheet', () => {
    const rows = Array.from({ length: 900 }, (_, at) => `N${at + 100}ZZ,2024-05-13,LAX,Sunny`);
    const { entries, problems } = read(...rows, 'Reg,Date,Airport,Notes', 'VH-OQA,2024-05-13,LAX,');
    expect([entries.length, problems]).toEqual([901, []]);
    expect(entries[0]).toMatchObject({ airportIcao: 'KLAX', notes: 'Sunny' });
  });
});

const flown = { kind: 'flown', originIcao: 'EHAM', destIcao: 'KJFK' };
const timed = { observedAt: '2023-06-20T14:05:00+01:00' };
it.each([
  ['Spotted or flown', 'Flown', { kind: 'flown' }],
  ['Departure,Arrival', 'AMS,JFK', flown],
  ['Dep,Arr', 'AMS,JFK', flown],
  ['Route', 'AMS-JFK', flown],
  ['Route', 'Schiphol → JFK', flown],
  ['Route', 'AMS-KEF-JFK', { ...flown, notes: 'Route: AMS-KEF-JFK' }],
  [
    'From,To,Departure,Arrival',
    'AMS,JFK,14:05,16:30',
    { observedAt: '2024-05-14T14:05:00+02:00', notes: 'Arrival: 16:30' },
  ],
  ['Seen', '20/06/2023 14:05', timed],
  ['Seen', 'Gatwick', { airportIcao: 'EGKK' }],
  ['spottedAt', '2023-06-20T13:05:00Z', timed],
  ['spottedAt', '1687266300000', timed],
  ['Time UTC', '2023-06-20 13:05', timed],
  ['Date,Dep Time (Local)', '2023-06-20,14:05', timed],
  ['Year,Month,Day,Time', '2023,6,20,14:05', timed],
  ['Manufacturer,Model', 'Cessna,172', { aircraftTypeCode: 'C172' }],
  ['Type,Model', 'Jet,Boeing 757-200', { aircraftTypeCode: 'B752' }],
  ['Airport,Location', 'LHR,Myrtle Avenue', { airportIcao: 'EGLL', placeName: 'Myrtle Avenue' }],
  ['Serial', '1513', { constructionNumber: '1513' }],
])('understands the headings %s', (headings, cells, expected) => {
  const { entries, layout } = read(`Reg,${headings}`, `G-QQQQ,${cells}`);
  expect(entries).toMatchObject([expected]);
  expect(layout?.guessed).toEqual([]);
});

it('finds registrations under the heading Aircraft', () => {
  expect(keysOf(read('Aircraft,From,To', 'G-EUOA,LHR,AMS'))).toEqual(['GEUOA']);
});

it('does not refuse a file for its date heading, nor take a delivery date for it', () => {
  const { entries, layout } = readText('Reg,Delivered,Bagged\nG-EUOA,2001-06-15,2023-06-20');
  expect(layout?.guessed).toEqual(['date']);
  expect(entries).toMatchObject([
    { observedAt: expect.stringMatching(/^2023-06-20/), notes: 'Delivered: 2001-06-15' },
  ]);
});

it('puts each column in its field, or else in the notes', () => {
  const text = 'Reg,C/N,Code,Unit,Livery,Seat,Camera\nZK355,BS116,FA,29 Sqn,Blackjack,1A,Z8';
  expect(read(text).entries).toMatchObject([
    {
      constructionNumber: 'BS116',
      markings: 'FA, 29 Sqn, Blackjack',
      notes: 'Seat: 1A\nCamera: Z8',
    },
  ]);
  expect(readText(text, { ...ON_THE_DAY, kept: { 6: false } }).entries[0]?.notes).toBe('Seat: 1A');
});

it("takes a family's name for the listed variant, but never one variant for another", () => {
  const { entries } = read('Reg,Type', 'EI-DCL,B737', 'G-TTNA,A320', 'EI-DCL,737-700');
  expect(entries.map((entry) => [entry.aircraftTypeCode, entry.airlineId])).toEqual([
    ['B738', 'RYR'],
    ['A20N', 'BAW'],
    ['B737', undefined],
  ]);
});

it("fills a row from the user's own entry of that aircraft, and says that it was seen", () => {
  const own = read('Reg,Type,Airline', 'N240SY,CRJ7,Alaska Airlines').entries;
  const sightings = (key: string) => (key === 'N240SY' ? own : undefined);
  const text = 'Reg,Notes\nN240SY,\nG-EUOA,\nG-EUOA,\nG-QQQQ,';
  const { entries, rows } = readText(text, ON_THE_DAY, { sightings });
  expect(entries[0]).toMatchObject({ aircraftTypeCode: 'CRJ7', airlineId: 'ASA' });
  const marks = markAircraft(rows, ({ registrationKey }) => registrationKey === 'N240SY');
  expect(marks).toEqual(['seen', 'new', 'seen', 'notKnown']);
});

it.each([
  ['N4122D', 'Piper PA-28', 'N4122D'],
  ['N9999Z', 'Piper PA-28', 'N4122D'],
  ['20-72481', 'UH-72', 'G72481'],
  ['20-72481', '', 'G72481'],
])('gives %s (%s) no airline for the call sign %s', (...cells) => {
  const [entry] = read('Reg,Type,Callsign', cells.join()).entries;
  expect([entry?.flightNumber, entry?.airlineId]).toEqual([cells[2], undefined]);
});

it('takes a row with no place and no route for a sighting', () => {
  const { entries } = read('Reg,Location,From,To', 'G-EUOA,,,', 'G-EUOB,,LHR,AMS');
  expect(entries.map((entry) => entry.kind)).toEqual(['spotted', 'flown']);
});

it("takes the routes in a receiver's log for the aircraft's, unless the user says otherwise", () => {
  const text = 'Reg,Altitude,Origin,Destination\nG-EUOA,900,AMS,LHR';
  expect(read(text).entries).toMatchObject([{ kind: 'spotted', airportIcao: 'EGLL' }]);
  expect(readText(text, { ...ON_THE_DAY, kind: 'flown' }).entries).toMatchObject([
    { originIcao: 'EHAM' },
  ]);
});

it('makes no aircraft of words, and an entry of each registration in a cell', () => {
  const reading = read(
    ...['Reg,Type', 'not read,A320', 'TOTAL,2', 'G-EUOA G-EUOE,', 'Unmarked,', 'PH-BX?,'],
    ...['G-EUPD/G,', 'ZK355/FA,', 'GEUOB,'],
  );
  expect(keysOf(reading)).toEqual([
    'UNKNOWN',
    'GEUOA',
    'GEUOE',
    'UNKNOWN',
    'GEUPD',
    'GEUPG',
    'ZK355',
    'GEUOB',
  ]);
  expect(reading.entries[3]?.notes).toBe('Registration: PH-BX?');
  expect(reading.problems.map(({ line }) => line)).toEqual([3, 5]);
});

it('does not take the word Wow for the code of Air Southwest', () => {
  const [entry] = read('Reg,Airline', 'TF-ZZZ,Wow').entries;
  expect([entry?.airlineId, entry?.operatorName]).toEqual([undefined, 'Wow']);
});

it('marks unclear names on their rows, and corrects each once for all of them', () => {
  const text = 'Reg,Place,Airline\nG-QQQA,Duxford,\nG-QQQB,York,\nG-QQQC,Oxford,Zap\nG-QQQD,York,';
  expect(groupGuesses(read(text).rows)).toMatchObject([
    { field: 'airport', text: 'York', rows: [3, 5] },
    { field: 'airport', text: 'Oxford', code: 'EGTK', rows: [4] },
    { field: 'airline', text: 'Zap', rows: [4] },
  ]);
  const names = {
    airport: new Map([
      ['York', { code: 'ZZZZ' }],
      ['Oxford', { code: 'EGUB' }],
    ]),
    airline: new Map([['Zap', { code: '', operatorName: 'Zap Air' }]]),
  };
  const york = { airportIcao: 'ZZZZ', placeName: 'York' };
  const { entries, rows } = readText(text, { ...ON_THE_DAY, names });
  expect(entries).toMatchObject([{}, york, { airportIcao: 'EGUB', operatorName: 'Zap Air' }, york]);
  expect(runToEnd(matchRows(read(text).rows, loggedFrom(rows))).newRows).toEqual([]);
});

it.each([
  ['1998', '1998-01-01'],
  ['Jul 2004', '2004-07-01'],
  ['Jul-04', '2004-07-01'],
  ['07/2004', '2004-07-01'],
  ['14-16 May 2004', '2004-05-14'],
])('imports the date %s on its first day, marked', (text, day) => {
  const [row] = read('Reg,Date', `G-EUOA,${text}`).rows;
  expect(row?.fields).toMatchObject({ notes: `Date: ${text}`, dateOnly: true });
  expect([row?.fields.observedAt.slice(0, 10), row?.guesses]).toEqual([
    day,
    [{ field: 'date', text }],
  ]);
});

it('numbers a bad row as a spreadsheet does, below notes that hold line breaks', () => {
  const good = Array<string>(480).fill('G-EUOA,2024-05-14,"one\ntwo"');
  expect(read('Reg,Date,Notes', ...good, 'G-XLEA,soon,').problems).toMatchObject([
    { row: 482, line: 962, registration: 'G-XLEA' },
  ]);
});

describe('importing again', () => {
  const match = (...pair: Parameters<typeof matchRows>) => runToEnd(matchRows(...pair));

  it('tells two unlisted places on one day apart', () => {
    const { rows, entries } = read('Reg,Place', 'ZK355,Mach Loop', 'ZK355,Cad West');
    expect(entries.map((entry) => entry.placeName)).toEqual(['Mach Loop', 'Cad West']);
    expect(match(rows.slice(1), loggedFrom(rows.slice(0, 1))).newRows).toHaveLength(1);
    expect(JSON.stringify(read('Reg,Place', 'ZK355,Kemble').entries)).toMatch(/Kemble|EGBP/);
  });

  it.each([
    { airportIcao: 'EGKK' },
    { airportIcao: 'EHAM', observedAt: '2024-05-14T11:00:00+02:00' },
  ])('adds nothing after the entry was corrected to %j', (edit) => {
    const { rows } = read('Reg,Time', 'G-EUOA,10:00');
    expect(match(rows, loggedFrom(rows, edit))).toMatchObject({
      newRows: [],
      differences: [{ changes: { airportIcao: 'EGLL' } }],
    });
  });

  it('adds nothing after an unknown aircraft was identified', () => {
    const { rows } = read('Reg,From,To', ',LHR,AMS');
    const edit = { registrationRaw: 'G-EUOA', registrationKey: 'GEUOA' };
    expect(match(rows, loggedFrom(rows, edit))).toMatchObject({ newRows: [], differences: [] });
  });

  it('never offers to empty what a shared list or an older export has no column for', () => {
    const { rows, entries } = read('Reg,Notes,Code', 'G-EUOA,Wet,FA');
    const older = runToEnd(writeLogbook(entries, catalog)).replace('Markings', 'Id');
    for (const text of [older, writeSharedList(entries, catalog, () => true)]) {
      expect(match(readText(text).rows, loggedFrom(rows))).toMatchObject({
        newRows: [],
        differences: [],
      });
    }
  });

  it('says that an exported row differs, and what an update would change', () => {
    const { rows, entries } = read('Reg,Notes,Flight', 'G-EUOA,Wet,BA1', 'G-EUOB,Dry,BA2');
    const edited = runToEnd(writeLogbook(entries, catalog))
      .replace('Wet', 'Hail')
      .replace('BA1', '');
    const { newRows, differences } = match(readText(edited).rows, loggedFrom(rows));
    expect(newRows).toEqual([]);
    expect(differences.map(({ entryId, changes }) => [entryId, changes])).toStrictEqual([
      ['entry-0', { flightNumber: undefined, notes: 'Hail' }],
    ]);
  });
});
