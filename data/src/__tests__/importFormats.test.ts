import { expect, it } from 'vitest';
import { readText } from './support/readText';

const lines = (...rows: string[]) => rows.join('\n');
const reasons = ({ problems }: ReturnType<typeof readText>) =>
  problems.map(({ line, reason }) => `${line}: ${reason}`);
const leftOut = ({ layout }: ReturnType<typeof readText>) =>
  layout?.otherColumns.flatMap(({ column, use }) =>
    use === 'notes' ? [] : layout.headings[column],
  );

const FR24_HEADER =
  'Date,"Flight number",From,To,"Dep time","Arr time",Duration,Airline,Aircraft,Registration,"Seat number","Seat type","Flight class","Flight reason",Note,Dep_id,Arr_id,Airline_id,Aircraft_id';

it('reads myFlightradar24', () => {
  const reading = readText(
    lines(
      '',
      FR24_HEADER,
      '2022-08-30,LX318,"Zurich / Kloten (ZRH/LSZH)","London / Heathrow (LHR/EGLL)",09:05:00,09:55:00,01:50:00,"Swiss (LX/SWR)","Bombardier CS300 (BCS3)",HB-JCA,3A,1,1,1,"Alps, at last",1,2,3,4',
      '2007-11-20,,"Berlin / Tempelhof (THF/EDDI)","Juist / Juist (JU1/EDWJ)",00:00:00,00:00:00,01:00:00," (/)","Kit plane (QQ7)",D-EFGH,,0,0,0,,5,6,0,0',
      '2022-09-02,LX319,"London / Heathrow (LHR/EGLL)","Zurich / Kloten (ZRH/LSZH)",12:00:00,14:45:00,01:45:00,"Swiss (LX/SWR)"," ()",,,0,0,0,,2,1,3,0',
    ),
  );
  expect(reading.entries).toEqual([
    {
      kind: 'flown',
      registrationRaw: 'HB-JCA',
      airlineId: 'SWR',
      aircraftTypeCode: 'BCS3',
      airportIcao: 'LSZH',
      originIcao: 'LSZH',
      destIcao: 'EGLL',
      flightNumber: 'LX318',
      observedAt: '2022-08-30T09:05:00+02:00',
      notes: 'Alps, at last\nArr time: 09:55:00\nDuration: 01:50:00\nSeat number: 3A',
    },
    {
      kind: 'flown',
      registrationRaw: 'D-EFGH',
      aircraftTypeCode: 'ZZZZ',
      airportIcao: 'EDDI',
      originIcao: 'EDDI',
      destIcao: 'EDWJ',
      observedAt: '2007-11-20T12:00:00+01:00',
      dateOnly: true,
      notes: 'Type: Kit plane (QQ7)\nDuration: 01:00:00',
    },
    expect.objectContaining({ registrationRaw: 'UNKNOWN', originIcao: 'EGLL', destIcao: 'LSZH' }),
  ]);
  expect(reading.problems).toEqual([]);
  expect(leftOut(reading)).toEqual([
    ...['Seat type', 'Flight class', 'Flight reason'],
    ...['Dep_id', 'Arr_id', 'Airline_id', 'Aircraft_id'],
  ]);
});

it('reads myFlightradar24 saved again from a spreadsheet', () => {
  const { entries } = readText(
    lines(
      `${FR24_HEADER.replaceAll('"', '')},Rating`,
      '8/30/2025,,Denver\u00a0/\u00a0Denver\u00a0(DEN/KDEN),\u00a0(/),0:00:00,0:00:00,,\u00a0(/),\u00a0(),N12AB,,0,0,0,,1,0,0,0,5',
      '9/1/2025,,Denver / Denver (DEN/KDEN),Aspen / Aspen (ASE/KASE),7:05:00,,,,,N12AB,,0,0,0,,1,2,0,0,4',
    ),
  );
  expect(entries).toMatchObject([
    { airportIcao: 'KDEN', observedAt: '2025-08-30T12:00:00-06:00', dateOnly: true },
    { destIcao: 'KASE', observedAt: '2025-09-01T07:05:00-06:00' },
  ]);
  expect(entries[0]?.notes).toBe('Rating: 5');
});

it('reads OpenFlights', () => {
  const { entries } = readText(
    [
      '\ufeffDate,From,To,Flight_Number,Airline,Distance,Duration,Seat,Seat_Type,Class,Reason,Plane,Registration,Trip,Note,From_OID,To_OID,Airline_OID,Plane_OID',
      '2011-01-09 16:40:00,SYD,LDH,QF2260,Qantas,489,01:50,2A,W,Y,L,Dash 8 Q200,VH-TQS,,"",1,2,3,4',
      '2013-07-04,LPPT,FRA,,TAP Portugal,1164,03:00,,,Y,B,Airbus 319,CS-TTA Vieira da Silva',
    ].join('\r\n'),
  );
  expect(entries).toMatchObject([
    { airlineId: 'QFA', aircraftTypeCode: 'DH8B', observedAt: '2011-01-09T16:40:00+11:00' },
    {
      registrationRaw: 'CS-TTA',
      airlineId: 'TAP',
      aircraftTypeCode: 'A319',
      destIcao: 'EDDF',
      dateOnly: true,
      notes: 'Name: Vieira da Silva\nDistance: 1164\nDuration: 03:00',
    },
  ]);
});

it('reads Flighty, and never its booking references', () => {
  const reading = readText(
    lines(
      'Date,Airline,Flight,From,To,Canceled,Diverted To,Gate Departure (Scheduled),Gate Departure (Actual),Take off (Scheduled),Take off (Actual),Aircraft Type Name,Tail Number,PNR,Notes',
      '2023-12-31,DAL,1,JFK,LHR,false,MAN,2023-12-31T23:30,2024-01-01T00:00,,,Boeing 767-400 ER,N825MH,QX7ZK2,',
      '2017-02-03,THY,1951,IST,AMS,false,,2017-02-03T08:25,,,,Airbus A321,TCJSE,QX7ZK2,',
      '2020-02-03,THY,1951,IST,AMS,FALSE,,2020-02-03T08:25,,,,Airbus A321,TCJSE,,',
      '2020-03-20,THY,1952,AMS,IST,TRUE,,2020-03-20T11:30,,,,Airbus A321,TCJSF,,',
    ),
  );
  expect(reading.entries).toMatchObject([
    {
      flightNumber: 'DL1',
      aircraftTypeCode: 'B764',
      destIcao: 'EGCC',
      observedAt: '2024-01-01T00:00:00-05:00',
    },
    { originIcao: 'LTBA', observedAt: '2017-02-03T08:25:00+03:00' },
    { originIcao: 'LTFM' },
  ]);
  expect(JSON.stringify(reading.entries)).not.toContain('QX7ZK2');
  expect(leftOut(reading)).toEqual(['PNR']);
  expect(reasons(reading)).toEqual(['5: The flight was cancelled, so it was not flown.']);
});

it("reads a spotter's own spreadsheet, and accounts for every row", () => {
  const reading = readText(
    lines(
      'Summer trips;;;;;',
      ';;;;;',
      'Serial;Type;Operator;Location;Date;Remarks',
      '14+05;Global 5000;Luftwaffe;Köln Bonn;03/07/2023;?',
      'G-BXYZ;Jodel D.120;Private;Farm strip;21/07/2023;"Windy; short"',
      'g-euoa;-;/;Gatwick;22/07/2023;',
      ';;;;;',
      'G-EU@A;;;LGW;22/07/2023;',
      'G-EUOB;;;LGW;31/02/2023;',
      'G-EUOC;;;LGW;22/07/2031;',
      'G-EUOD;;;LGW;22/07/2023;KÃ¶ln',
      `G-EUOE;;;LGW;22/07/2023;${'x'.repeat(501)}`,
    ),
  );
  expect(reading.entries).toMatchObject([
    { kind: 'spotted', airlineId: 'GAF', aircraftTypeCode: 'GL5T', airportIcao: 'EDDK' },
    { operatorName: 'Private', airportIcao: 'ZZZZ', notes: 'Windy; short\nPlace: Farm strip' },
    { airlineId: 'BAW', aircraftTypeCode: 'A319', airportIcao: 'EGKK' },
  ]);
  expect(reading.entries[0]?.observedAt).toBe('2023-07-03T12:00:00+02:00');
  expect(reading.rows.map((row) => row.isFilled)).toEqual([false, false, true]);
  expect(reasons(reading)).toEqual([
    expect.stringMatching(/^8: A registration has only/),
    expect.stringMatching(/^9: "31\/02\/2023" is not a real date/),
    expect.stringMatching(/^10: The date is more than 48 hours ahead/),
    expect.stringMatching(/^11: The row has garbled letters/),
    expect.stringMatching(/^12: Notes can have at most 500/),
  ]);
});

it('finds columns by what they hold under unknown headings, and lets the user name the rest', () => {
  const text = lines('Samolot,Dzień,Lotnisko', 'SP-LRA,2024-05-14,WAW');
  const guessed = readText(text);
  expect(guessed.layout?.guessed).toEqual(['date', 'registration']);
  expect(guessed.entries).toMatchObject([{ registrationRaw: 'SP-LRA', notes: 'Lotnisko: WAW' }]);
  const { entries, layout } = readText(text, { columns: { registration: 0, date: 1, airport: 2 } });
  expect(entries).toMatchObject([{ registrationRaw: 'SP-LRA', airportIcao: 'EPWA' }]);
  expect(layout).toMatchObject({ guessed: [], otherColumns: [] });
});

it('gives the chosen date and place only to rows that have none', () => {
  const choices = { date: '2024-05-14', airportIcao: 'EHAM' };
  const { entries } = readText('Reg,Date,Place\nPH-BXA,,\nPH-BXB,2023-01-13,RTM', choices);
  expect(entries).toMatchObject([
    { airportIcao: 'EHAM', observedAt: '2024-05-14T12:00:00+02:00', dateOnly: true },
    { airportIcao: 'EHRD', observedAt: '2023-01-13T12:00:00+01:00' },
  ]);
});

it('takes the date and place of a table that has neither from its title and section rows', () => {
  const { entries, titles } = readText(
    lines(
      'Heathrow 14 May 2024',
      '| Reg | Type |',
      '|---|---|',
      '| G-EUOA | A319 |',
      '| 15 May 2024 | |',
      '| G-XLEA | A388 |',
    ),
  );
  expect(entries.map((entry) => `${entry.airportIcao} ${entry.observedAt.slice(0, 10)}`)).toEqual([
    'EGLL 2024-05-14',
    'EGLL 2024-05-15',
  ]);
  expect(titles.map(({ line }) => line)).toEqual([1, 3, 5]);
});

it('marks a row whose other columns do not all fit in the notes', () => {
  const { rows } = readText(`Reg,Date,Notes,Camera\nG-EUOA,2024-05-14,${'x'.repeat(490)},Nikon Z8`);
  expect(rows[0]?.guesses).toEqual([{ field: 'notes', text: 'ikon Z8' }]);
});

it('moves text that is too long for its field to the notes', () => {
  const flight = 'Delivery flight via Reykjavik';
  const { entries } = readText(`Reg,Date,Flight\nG-EUOA,2024-05-14,${flight}`);
  expect(entries).toMatchObject([{ notes: `Flight: ${flight}` }]);
  expect(entries[0]?.flightNumber).toBeUndefined();
});
