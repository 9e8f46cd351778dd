import { headingKey, type Columns } from '../csv/columns';

const names = (list: string) => list.split(', ');

/** Every heading that the reader knows, from all the formats. The first of each is the export's. */
export const COLUMN_NAMES = {
  registration: names(
    'Registration, Reg, Rego, Regn, Reg no, Reg number, Registration number, Aircraft registration, Aircraft reg, Reg/Serial, Tail number, Tail no, Tail, Kennzeichen, Registratie, Immatriculation, Matricula, Serial, Serial no, Serial number',
  ),
  date: names(
    'Date, Date seen, Date spotted, Flight date, Date/time, Date and time, Observed at, Timestamp, Datum, Fecha, Data, When, Seen, Day',
  ),
  time: names(
    'Time, Local time, Time local, Dep time, Departure time, Time seen, Time UTC, UTC time, UTC, Zulu, Zeit, Uhrzeit, Tijd, Heure, Hora',
  ),
  kind: names('Kind, Spotted/flown, Seen/flown, Flown'),
  airline: names(
    'Airline ICAO, Airline, Operator, Airline/Operator, Owner/Operator, Airline code, Carrier, Owner, Fluggesellschaft, Maatschappij, Compagnie, Aerolinea',
  ),
  type: names(
    'Type ICAO, ICAO type, Aircraft type, Type, Type code, A/C type, Aircraft, Plane, Model, Equipment, Typ, Tipo',
  ),
  airport: names(
    'Airport ICAO, Airport, Location, Airfield, Place, Seen at, Spotted at, Where, Flughafen, Ort, Locatie, Lieu, Aeropuerto',
  ),
  origin: names('From, Origin, Departure airport, Dep airport, Von'),
  destination: names('To, Destination, Dest, Arrival airport, Arr airport, Nach'),
  flightNumber: names('Flight number, Flight no, Flight, Flt, Callsign, Flugnummer'),
  notes: names('Notes, Note, Remarks, Remark, Comments, Comment, Bemerkungen, Opmerkingen, Notas'),
  constructionNumber: names('Construction number'),
  markings: names('Markings'),
  placeName: names('Place name'),
  // Our own export.
  utcOffset: names('UTC offset'),
  operatorName: names('Other operator'),
  airlineName: names('Airline name'),
  typeName: names('Type name, Aircraft type name'),
  airportName: names('Airport name'),
  // Flighty.
  cancelled: names('Canceled, Cancelled'),
  divertedTo: names('Diverted to'),
  actualGate: names('Gate departure (actual)'),
  actualTakeOff: names('Take off (actual)'),
  scheduledGate: names('Gate departure (scheduled)'),
  scheduledTakeOff: names('Take off (scheduled)'),
};

export type ColumnName = keyof typeof COLUMN_NAMES;

/** The columns that each field may be in. In each row, the first that is filled in counts. */
const SOURCES = {
  registration: ['registration'],
  date: ['date'],
  time: ['actualGate', 'actualTakeOff', 'scheduledGate', 'scheduledTakeOff', 'time'],
  kind: ['kind'],
  airline: ['airline', 'airlineName'],
  type: ['type', 'typeName'],
  airport: ['airport', 'airportName'],
  origin: ['origin'],
  destination: ['divertedTo', 'destination'],
  flightNumber: ['flightNumber'],
  notes: ['notes'],
  constructionNumber: ['constructionNumber'],
  markings: ['markings'],
  placeName: ['placeName'],
} satisfies Record<string, ColumnName[]>;

export type ImportField = keyof typeof SOURCES;
export const IMPORT_FIELDS = Object.keys(SOURCES) as ImportField[];

/** The user's own choice of column for a field. Null leaves the field out. */
export type ColumnChoices = Partial<Record<ImportField, number | null>>;

export interface Layout {
  columns: Record<ImportField | 'utcOffset' | 'operatorName' | 'cancelled', number[]>;
  /** Our own export, whose codes and text are taken exactly as they are. */
  isOwnExport: boolean;
  /** myFlightradar24 writes 00:00:00 for a time that is not known. */
  midnightIsUnknown: boolean;
  timesAreUtc: boolean;
}

export function layoutOf(
  headings: string[],
  found: Columns<ColumnName>,
  choices: ColumnChoices = {},
): Layout {
  const chosen = Object.values(choices);
  const among = (sources: ColumnName[]) =>
    sources.flatMap((name) => found[name] ?? []).filter((column) => !chosen.includes(column));
  const columns = {
    utcOffset: among(['utcOffset']),
    operatorName: among(['operatorName']),
    cancelled: among(['cancelled']),
  } as Layout['columns'];
  for (const field of IMPORT_FIELDS) {
    const choice = choices[field];
    columns[field] = choice === undefined ? among(SOURCES[field]) : choice === null ? [] : [choice];
  }

  const timeHeading = headings[columns.time[0] ?? columns.date[0] ?? -1] ?? '';
  return {
    columns,
    isOwnExport: found.utcOffset !== undefined && found.operatorName !== undefined,
    midnightIsUnknown: headingKey(timeHeading) === 'deptime',
    timesAreUtc: /utc|gmt|zulu|\(z\)/i.test(timeHeading),
  };
}
