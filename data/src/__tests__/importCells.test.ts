import { describe, expect, it } from 'vitest';
import { readText } from './support/readText';

function entryWith(cells: Record<string, string>) {
  const row = { Reg: 'ZK-XYZ', Date: '2024-05-14', Airport: 'LHR', ...cells };
  const quotedCells = Object.values(row).map((cell) => `"${cell.replaceAll('"', '""')}"`);
  const { entries, problems } = readText(`${Object.keys(row)}\n${quotedCells}`);
  expect(problems).toEqual([]);
  return entries[0]!;
}

describe('dates', () => {
  const daysOf = (dates: string[], dateOrder?: 'dayFirst' | 'monthFirst') => {
    const reading = readText(`Reg,Date\n${dates.map((d) => `G-ABCD,${d}\n`).join('')}`, {
      dateOrder,
    });
    return { ...reading, days: reading.entries.map((entry) => entry.observedAt.slice(0, 10)) };
  };

  it.each([
    ...['2024/5/14', '20240514', '14.05.2024', '5/14/24', '14-May-24', 'Tue, May 14th, 2024'],
    ...['14. Mai 2024', '45426', '2024-05-14 00:00:00'],
  ])('reads %s', (date) => {
    expect(entryWith({ Date: date })).toMatchObject({
      observedAt: '2024-05-14T12:00:00+01:00',
      dateOnly: true,
    });
  });

  it('takes a two-digit year to be in the past', () => {
    expect(daysOf(['15/07/98']).days).toEqual(['1998-07-15']);
  });

  it('lets one date, however late in the file, decide the order of all', () => {
    const early = Array(9000).fill('01/02/2024');
    expect(daysOf([...early, '13/02/2024']).days[0]).toBe('2024-02-01');
    expect(daysOf([...early, '02/13/2024']).days[0]).toBe('2024-01-02');
    expect(daysOf(['05/05/2024']).days).toEqual(['2024-05-05']);
  });

  it.each([[['01/02/2024']], [['13/01/2024', '01/02/2024', '01/13/2024']], [['24-05-14']]])(
    'asks about %j',
    (dates) => {
      const reading = daysOf(dates);
      expect(reading.dates).toMatchObject({ order: undefined });
      expect(reading.days).toEqual([]);
      expect(reading.problems).toHaveLength(dates.length);
    },
  );

  it("follows the user's answer, and lists the dates that do not fit it", () => {
    const { days, problems } = daysOf(['01/02/2024', '13/02/2024'], 'monthFirst');
    expect(days).toEqual(['2024-01-02']);
    expect(problems).toMatchObject([{ line: 3 }]);
  });
});

it.each([
  ...['14:05', '14.05', '1405', '14h05', '2:05 PM', '0.586806', '1305Z'].map((Time) => ({ Time })),
  { 'Time (UTC)': '13:05' },
  { Date: '2024-05-14T13:05:00Z' },
  { Date: '14/05/2024 14:05' },
  { Date: '45426.586806' },
] as Record<string, string>[])('reads the time in %j', (cells) => {
  expect(entryWith(cells).observedAt).toBe('2024-05-14T14:05:00+01:00');
});

it('follows a change of the clocks within a day of rows', () => {
  const times = ['00:10', '00:20', '00:30', '09:00'].map((time) => `G-ABCD,2024-03-31,${time},LHR`);
  const { entries } = readText(['Reg,Date,Time,Airport', ...times].join('\n'));
  expect(entries.map((entry) => entry.observedAt.slice(-6))).toEqual([
    '+00:00',
    '+00:00',
    '+00:00',
    '+01:00',
  ]);
});

it('keeps a time that it cannot read in the notes', () => {
  expect(entryWith({ Time: 'dusk' })).toMatchObject({ dateOnly: true, notes: 'Time: dusk' });
});

it.each([
  ['G EUOA', 'G EUOA'],
  ['N123 AB', 'N123 AB'],
  ['MM 62293', 'MM 62293'],
  ['PH-BVA Amy', 'PH-BVA'],
  ['168853.0', '168853'],
  ['="0123"', '0123'],
])('reads the registration %s', (Reg, raw) => expect(entryWith({ Reg }).registrationRaw).toBe(raw));

it.each([
  ['Lima', 'SPJC', undefined],
  ['Duxford', 'EGSU', undefined],
  ['Heathrow (LHR)', 'EGLL', undefined],
  ['SXF', 'EDDB', undefined],
  ['London', 'EGLL', 'Place: London'],
  ['LHR - Myrtle Avenue', 'EGLL', 'Place: LHR - Myrtle Avenue'],
  ['Home', 'ZZZZ', 'Place: Home'],
  ['Farm', 'ZZZZ', 'Place: Farm'],
])('reads the place %s', (Airport, icao, notes) => {
  const entry = entryWith({ Airport });
  expect([entry.airportIcao, entry.notes]).toEqual([icao, notes]);
});

it.each([
  ['Boeing 737-8AS(WL)', 'B738'],
  ['777-36N(ER)', 'B77W'],
  ['Airbus A321-251NX', 'A21N'],
  ['A350-1041', 'A35K'],
  ['Boeing 737-8200 MAX', 'B38M'],
  ['Spitfire Mk IX', 'SPIT'],
  ['Boeing 737', 'ZZZZ'],
])('reads the type %s', (Type, code) => expect(entryWith({ Type }).aircraftTypeCode).toBe(code));

it('uses the fleet lists only for the same aircraft, and never over what the file says', () => {
  const Reg = 'G-EUOA';
  expect(entryWith({ Reg, Type: 'Airbus' })).toMatchObject({ aircraftTypeCode: 'A319' });
  expect(entryWith({ Reg, Type: 'Cessna 172' }).airlineId).toBeUndefined();
  expect(entryWith({ Reg, Airline: 'Iberia' }).airlineId).toBe('IBE');
});

it('gives an airline code to whoever held it on the day', () => {
  expect(entryWith({ Flight: 'AZ610' }).airlineId).toBe('ITY');
  expect(entryWith({ Flight: 'AZ610', Date: '2015-05-14' }).airlineId).toBe('AZA');
  expect(entryWith({ Airline: 'Old Skies (Q0/BAW)' })).toMatchObject({ operatorName: 'Old Skies' });
});

it('does not take a sighting for a flight because it notes a route', () => {
  const entry = entryWith({ From: 'JFK', To: 'LHR' });
  expect(entry).toMatchObject({ kind: 'spotted', notes: 'From: JFK\nTo: LHR' });
  expect(entry.originIcao).toBeUndefined();
});
