import { expect, it } from 'vitest';
import { readText } from './support/readText';

const readList = (text: string) => readText(text, { date: '2024-05-14', airportIcao: 'EHAM' });

it('logs an aircraft once when its call sign is its registration', () => {
  expect(readList('M-TEST   Learjet 45   M-TEST   stand 4').entries).toMatchObject([
    { registrationRaw: 'M-TEST', aircraftTypeCode: 'LJ45', notes: 'stand 4' },
  ]);
  expect(readList('G-EUOA, G-EUOA').entries).toHaveLength(2);
});

it('does not take a freighter for a flight number', () => {
  expect(readList('D-ATST  A310F  BCS12').entries).toMatchObject([
    { aircraftTypeCode: 'A310', flightNumber: 'BCS12' },
  ]);
});

it.each([
  ['G-TEST ATR72', { flightNumber: undefined, airlineId: undefined }],
  ['G-TEST (MH415) Spitfire', { flightNumber: undefined, markings: 'MH415' }],
  ['9M-MAB A359 MH415', { flightNumber: 'MH415', markings: undefined }],
])('finds in %s only the flight that is one', (line, expected) => {
  const none = { flightNumber: undefined, airlineId: undefined, markings: undefined };
  expect({ ...none, ...readList(line).entries[0] }).toMatchObject(expected);
});

it('reads a Markdown table without its markup, and a yes or no as no livery', () => {
  const { entries } = readList(
    '| Reg | Special livery? |\n|---|---|\n| **G-EUOA** | No |\n| [G-EUOE](/a) | Yes |',
  );
  expect(entries.map((one) => [one.registrationRaw, one.markings, one.notes])).toEqual([
    ['G-EUOA', undefined, 'Special livery?: No'],
    ['G-EUOE', undefined, 'Special livery?: Yes'],
  ]);
});

it.each(['Aircraft', 'Reg'])(
  'parts a type and a registration that share the column %s',
  (heading) => {
    const cells = ['747-400 G-TEST', 'G-TESU (Boeing 777-200)', 'A319', 'Cessna 172 / N1TE'];
    const { entries } = readList(
      [`${heading},Notes`, ...cells.map((cell) => `${cell},x`)].join('\n'),
    );
    expect(entries.map((one) => `${one.registrationRaw} ${one.aircraftTypeCode}`)).toEqual([
      'G-TEST B744',
      'G-TESU B772',
      'UNKNOWN A319',
      'N1TE C172',
    ]);
  },
);

it('keeps the words that follow a variant', () => {
  expect(readList('G-CIVB B747-436 stored').entries[0]?.notes).toContain('stored');
});

it('reads a diary that has no headings as flights', () => {
  const { entries, titles } = readText('2019-03-02,BRU,CDG,SN363\n2019-03-09,CDG,LHR,BA309,G-EUOA');
  expect(titles).toEqual([]);
  expect(entries).toMatchObject([
    { registrationRaw: 'UNKNOWN', kind: 'flown', originIcao: 'EBBR', flightNumber: 'SN363' },
    { registrationRaw: 'G-EUOA', kind: 'flown', destIcao: 'EGLL', flightNumber: 'BA309' },
  ]);
});

it('gives a ditto the cell above it, and keeps a former identity', () => {
  const { entries } = readText(
    'Date,Airport,Reg,Prev ID\n2024-05-14,LGW,G-EUOA,D-AVYE\nditto,"\'\'",G-EUOE,\n"""",do.,G-EUOF,',
  );
  const there = { airportIcao: 'EGKK', observedAt: '2024-05-14T12:00:00+01:00' };
  expect(entries).toMatchObject([{ ...there, notes: 'Prev ID: D-AVYE' }, there, there]);
});

it('fills a German serial only when it is written as one, or its force is named', () => {
  const { entries } = readList('Serial,Operator,Notes\n54+01,,\n5401,,\n5401,Luftwaffe,');
  expect(entries.map((entry) => entry.aircraftTypeCode)).toEqual(['A400', 'ZZZZ', 'A400']);
});
