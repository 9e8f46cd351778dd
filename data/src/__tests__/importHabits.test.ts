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
