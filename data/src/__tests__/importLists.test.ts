import { ENTRY_KINDS, type EntryFields } from '@spotting/core/entry/fields';
import { toObservedAt } from '@spotting/core/time/observedAt';
import { writeSharedList } from '@spotting/core/transfer/writeSharedList';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { catalog } from '../catalog';
import { readText } from './support/readText';

const read = (...lines: string[]) =>
  readText(lines.join('\n'), { date: '2024-05-14', airportIcao: 'EHAM' });
const summary = (entry: EntryFields) =>
  [
    entry.registrationRaw,
    entry.aircraftTypeCode,
    entry.airlineId ?? entry.operatorName,
    entry.flightNumber,
    entry.markings,
    entry.notes,
  ]
    .filter(Boolean)
    .join(' | ');

it.each([
  ['G-EUOA, G-XLEA', 'G-EUOA G-XLEA'],
  ['g-euoa G-XLEA and n801ac.', 'g-euoa G-XLEA n801ac'],
  ['GEUOA; G XLEA; G\u2013EUPD', 'GEUOA G XLEA G\u2013EUPD'],
  ['G-EUPD/G/J, EI-DCL/CM', 'G-EUPD G-EUPG G-EUPJ EI-DCL EI-DCM'],
  ['9H-QAA/B G-EUOA/G-XLEA', '9H-QAA 9H-QAB G-EUOA G-XLEA'],
  ['ZK355 ZK356, 10+27, 15-5822, 168853', 'ZK355 ZK356 10+27 15-5822 168853'],
  ['JA801A HL8001 B-1234 B-LRA RA-82042', 'JA801A HL8001 B-1234 B-LRA RA-82042'],
  ['- **G-EUOA**', 'G-EUOA'],
  ['12. G-EUOA ex G-ABCD', 'G-EUOA'],
  ['A320: G-EUUA, G-EUUB', 'G-EUUA G-EUUB'],
  ['MH434 Spitfire', 'MH434'],
  ['J-015 F-16AM', 'J-015'],
  ['G-EUOA 1513', 'G-EUOA'],
  ['G-AIDN (MT818)', 'G-AIDN'],
  ['HB-JCA  BCS3  LX ZRH', 'HB-JCA'],
  ['Also seen: G-EUOA, G-EUOB', 'G-EUOA G-EUOB'],
  ['🇬🇧 [G-EUOA](https://example.com/1)', 'G-EUOA'],
  ['205 Rafale', '205'],
  ['FA-123 F-16AM', 'FA-123'],
  ['G-EUOA, G-EUOB, ZK999 Typhoon, G-EUX?', 'G-EUOA G-EUOB ZK999 UNKNOWN'],
])('finds the registrations in %s', (line, expected) => {
  const { entries, problems } = read(line);
  expect([entries.map((entry) => entry.registrationRaw).join(' '), problems]).toEqual([
    expected,
    [],
  ]);
});

it.each([
  ['OY-KBO   A319   SAS', 'OY-KBO | A319 | SAS'],
  ['A388 A6-EDP EK29', 'A6-EDP | A388 | UAE | EK29'],
  ['G-QQQA\tB738', 'G-QQQA | B738'],
  ['G-QQQA British Airways Airbus A319-131 BA117', 'G-QQQA | A319 | BAW | BA117'],
  ['Ryanair Boeing 737-8AS(WL) EI-ZZZ', 'EI-ZZZ | B738 | RYR'],
  [
    'G-QQQA - A320 - easyJet - landed on the far runway',
    'G-QQQA | A320 | EZY | landed on the far runway',
  ],
  ['G-QQQA  C172  Fenland Flying Club', 'G-QQQA | C172 | Fenland Flying Club'],
  ['G-QQQA Cessna 172 Private', 'G-QQQA | C172 | Private'],
  ['G-QQQA Wibble Skyhopper', 'G-QQQA | ZZZZ | Type: Wibble Skyhopper'],
  ['ZK999/FA Typhoon', 'ZK999 | EUFI | FA'],
  ['G-QQQA, B788', 'G-QQQA | B788'],
  ['G-QQQA (Piper PA-28)', 'G-QQQA | P28A'],
  ['G-QQQA (A319), G-QQQB (A388)', 'G-QQQA | A319', 'G-QQQB | A388'],
  ['A319 G-QQQA, A388 G-QQQB', 'G-QQQA | A319', 'G-QQQB | A388'],
  ['G-XLEA A388 BA JFK', 'G-XLEA | A388 | BAW | JFK'],
  ['A7-BEA B77W QR3', 'A7-BEA | B77W | QTR | QR3'],
  ['ZJ999/DZ Typhoon IX(B) Sqn', 'ZJ999 | EUFI | DZ, IXB Sqn'],
  ['G-XLEA A388 (delivered 4 July 2013)', 'G-XLEA | A388 | BAW | delivered 4 July 2013'],
  ['ph-qqq b738 klm', 'ph-qqq | B738 | KLM'],
  ['"G-QQQA","A319","BA"', 'G-QQQA | A319 | BAW'],
  ['G-XLEA', 'G-XLEA | A388 | BAW'],
  ['unknown A320 easyJet', 'UNKNOWN | A320 | EZY'],
])('reads %s', (line, ...expected) => expect(read(line).entries.map(summary)).toEqual(expected));

it.each([
  'I was hoping for G-XLEA but it went tech',
  'Missed G-XLEA',
  'G-XLEA, which came later, was the highlight',
  'G-XLEA (A388) was not there',
  'G-XLEA diverted to Gatwick',
  'Still need G-XLEA, G-XLEB',
  'Lovely weather all day, 20 degrees.',
  'A320 easyJet',
  'EK29',
  'A320-214 easyJet',
  'Total: 156',
  '10.30 arrived',
  'Boeing',
  'DELTA',
  'Arrivals',
])('lists %j, and imports nothing from it', (line) => {
  const { entries, problems } = read('G-EUOA', line, 'G-EUOB');
  expect(entries.map((entry) => `${entry.registrationRaw} ${entry.airportIcao}`)).toEqual([
    'G-EUOA EHAM',
    'G-EUOB EHAM',
  ]);
  expect(problems).toMatchObject([{ line: 2, cells: [line] }]);
});

it('holds a date or a place for the lines below it', () => {
  const { entries, problems, titles } = read(
    ...['PH-BXA', '14 May 2023', 'Heathrow', '09:05 G-EUOA', '', 'Tuesday 16th May', 'G-EUOB'],
    ...['## Spotting at Gatwick, 17/05/2023', 'G-EUOC', '18. Mai 2023 - Mach Loop', 'ZK355'],
    'G-EUOD,A319,British Airways,MAN,2023-05-19',
  );
  expect(
    entries.map(
      (entry) => `${entry.observedAt.slice(0, 16)} ${entry.placeName ?? entry.airportIcao}`,
    ),
  ).toEqual([
    ...['2024-05-14T12:00 EHAM', '2023-05-14T09:05 EGLL', '2023-05-16T12:00 EGLL'],
    ...['2023-05-17T12:00 EGKK', '2023-05-18T12:00 Mach Loop', '2023-05-19T12:00 EGCC'],
  ]);
  expect([problems, titles.map(({ line }) => line)]).toEqual([[], [2, 3, 6, 8, 10]]);
});

it('asks about an unclear date, and lists aircraft that have none', () => {
  expect(readText('01/02/2024\nG-EUOA')).toMatchObject({ rows: [], dates: { order: undefined } });
  expect(readText('G-EUOA')).toMatchObject({ problems: [{ line: 1 }], lacks: { date: true } });
});

describe('a shared list', () => {
  const oneOf = fc.constantFrom;
  const text = oneOf(
    'Blue, grey',
    '=SUM(A1)',
    'a, =1',
    '@home',
    'NEW',
    '12:00',
    'Köln "alt"',
    '0123',
    '-',
  );
  const place = oneOf('EGLL', 'KLAX', 'ZZZZ', 'X123');
  const airlineIds = [...catalog.allAirlines().map(({ id }) => id), 'QQQ'];
  const entry = fc
    .tuple(
      fc.record(
        {
          kind: oneOf(...ENTRY_KINDS),
          registrationRaw: oneOf(
            'G-EUOA',
            'g euob',
            '10+27',
            '0123',
            '1998',
            'A319',
            'AB',
            'UNKNOWN',
          ),
          aircraftTypeCode: oneOf('A319', 'B737', 'ZZZZ', 'XX9'),
          airportIcao: place,
          originIcao: place,
          destIcao: place,
          flightNumber: fc.oneof(oneOf('BA117', 'U2 8123', '117'), text),
          constructionNumber: text,
          markings: text,
          placeName: text,
        },
        { requiredKeys: ['kind', 'registrationRaw', 'aircraftTypeCode', 'airportIcao'] },
      ),
      fc.oneof(
        fc.record({ airlineId: oneOf(...airlineIds) }),
        fc.record({ operatorName: text }),
        fc.constant({}),
      ),
      oneOf('1998-07-01', '2024-05-14', '2024-12-31'),
      oneOf(undefined, '00:00', '09:05'),
    )
    .map(([fields, operator, date, time]): EntryFields => {
      const observedAt = toObservedAt(
        { date, time },
        catalog.airport(fields.airportIcao)?.timeZone,
      );
      return { ...fields, ...operator, observedAt, ...(!time && { dateOnly: true }) };
    });
  const shared = (entries: EntryFields[]) =>
    writeSharedList(entries, catalog, ({ kind }) => kind === 'spotted');

  it('pastes back in whole, and holds no formula', () => {
    fc.assert(
      fc.property(fc.array(entry, { minLength: 1 }), (entries) => {
        const list = shared(entries);
        expect(list).not.toMatch(/(?:^|[,;\t]| {2})\s*"?[=+\-@]/m);
        const reading = readText(list);
        expect(reading.problems).toEqual([]);
        expect(reading.entries).toHaveLength(entries.length);
        expect(reading.entries).toEqual(expect.arrayContaining(entries));
      }),
      { seed: 21, numRuns: 300 },
    );
  });

  const day = read(
    'Heathrow',
    '09:05 G-EUOA BA117',
    '10:12 ZK355/FA Typhoon Royal Air Force',
    '14:30 G-XLEA flown LHR-LAX',
  ).entries;

  it('is aligned, with new aircraft marked', () => {
    expect(shared(day).split('\n')).toEqual([
      '14 May 2024 · London Heathrow (EGLL)',
      'G-EUOA  A319  British Airways  09:05  BA117                         NEW',
      'ZK355   EUFI  Royal Air Force  10:12                          "FA"  NEW',
      'G-XLEA  A388  British Airways  14:30         flown EGLL-KLAX',
    ]);
  });

  it('survives a forum that closes up its spaces', () => {
    expect(readText(shared(day).replace(/ +/g, ' ')).entries).toEqual(day);
  });
});
