import type { ColumnNames } from '../../csv/columns';

const names = (list: string) => list.split(', ');
const followedBy = (stems: string, endings: string) =>
  names(stems).flatMap((stem) => [stem, ...names(endings).map((ending) => `${stem} ${ending}`)]);

const AIRPORT_ENDINGS =
  'ICAO, IATA, code, ICAO code, IATA code, airport, airport ICAO, airport IATA, airport code, place, name, city';
const TIME_ENDINGS = 'local, LT, UTC, GMT, Z';

/** Every heading that the reader knows, from all the formats. The first of each is the export's. */
export const COLUMN_NAMES = {
  registration: names(
    'Registration, Reg, Rego, Regn, Regi, Reg no, Reg nr, Reg number, Registration no, Registration number, Aircraft registration, Aircraft reg, A/C reg, Reg/Serial, Serial/Reg, Registration/Serial, Tail number, Tail no, Tail num, Tail, N-number, Kennzeichen, Kennung, Registrierung, Registratie, Immatriculation, Immat, Matricula, Prefixo, Marche, Rejestracja, Serial, Serial no, Serial number',
  ),
  date: names(
    'Date, Date seen, Date spotted, Spotted date, Spotting date, Sighting date, Flight date, Date of flight, Date flown, Departure date, Dep date, Date/time, Date and time, Observed at, Timestamp, Date taken, Photo date, Datum, Fecha, Data, When, Seen, Seen on, Spotted on, First seen, Day',
  ),
  time: [
    ...names('Time, Local time'),
    ...followedBy('Time, Dep time, Departure time, Time seen, Time spotted', TIME_ENDINGS),
    ...names('UTC time, UTC, Zulu, Off block, Zeit, Uhrzeit, Tijd, Heure, Hora'),
  ],
  kind: names(
    'Kind, Spotted or flown, Flown or spotted, Seen or flown, Spotted/flown, Flown/spotted, Seen/flown, Entry type, Log type, Flown',
  ),
  airline: [
    ...names('Airline ICAO, Airline, Operator, Airline/Operator, Operator/Airline, Owner/Operator'),
    ...followedBy('Airline, Operator, Operating airline, Carrier', 'ICAO, IATA, code'),
    ...names('Operated by, Owner, Air force, Air arm, Company, Fluggesellschaft, Betreiber'),
    ...names('Maatschappij, Compagnie, Aerolinea'),
  ],
  type: names(
    'Type ICAO, ICAO type, ICAO type code, Aircraft type code, Aircraft ICAO, Type code, Designator, Aircraft type, A/C type, Plane type, Type of aircraft, Type, Aircraft, Plane, Airplane, Equipment, A/C, Flugzeugtyp, Flugzeug, Typ, Tipo, Toestel, Avion',
  ),
  airport: [
    ...names('Airport ICAO'),
    ...followedBy('Airport, Location', 'ICAO, IATA, code, seen, spotted'),
    ...names('Airfield, Aerodrome, Place, Seen at, Spotted at, Spotting location, Where, Venue'),
    ...names('Where seen, Flughafen, Flugplatz, Ort, Locatie, Lieu, Aeropuerto'),
  ],
  origin: followedBy('From, Origin, Orig, Departure, Dep, Dept, Von, Van', AIRPORT_ENDINGS),
  destination: followedBy('To, Destination, Dest, Arrival, Arr, Nach, Naar', AIRPORT_ENDINGS),
  route: names('Route, Routing, Sector, Leg, From/To, Strecke'),
  flightNumber: names(
    'Flight number, Flight no, Flight nr, Flight num, Flight code, Flight, Flt, Flt no, Callsign, Flugnummer, Vlucht',
  ),
  notes: names(
    'Notes, Note, Remarks, Remark, Comments, Comment, Bemerkungen, Bemerkung, Opmerkingen, Notas',
  ),
  constructionNumber: names(
    'Construction number, Construction no, Constructors number, C/N, Con no, MSN, C/N MSN, MSN/LN, Werknummer, Serial number, Serial no, Serial, S/N',
  ),
  markings: names('Markings, Marks'),
  code: names('Code, Tail code, Side number, Modex'),
  unit: names('Unit, Squadron, Sqn, Sqdn'),
  livery: names(
    'Livery, Special livery, Colour scheme, Color scheme, Colours, Colors, Scheme, C/S',
  ),
  placeName: names('Place name, Spotting location, Viewpoint, Spot, Location, Place, Museum'),
  maker: names('Manufacturer, Aircraft manufacturer, Make, Maker, Hersteller'),
  departure: names('Departure, Dep, Departed'),
  year: names('Year'),
  month: names('Month'),
  // Our own export.
  utcOffset: names('UTC offset'),
  operatorName: names('Other operator'),
  airlineName: names('Airline name, Operator name'),
  typeName: names(
    'Type name, Aircraft type name, Model, Aircraft model, Make/Model, Make and model, Variant, Type, Aircraft',
  ),
  airportName: names('Airport name, Location name'),
  photos: names('Photos'),
  // Flight diaries.
  cancelled: names('Canceled, Cancelled, Status, Flight status'),
  divertedTo: names('Diverted to'),
  actualGate: names(
    'Gate departure (actual), Actual dep time, Actual departure, Actual departure time, ATD',
  ),
  actualTakeOff: names('Take off (actual), Actual takeoff time, Takeoff time, Takeoff'),
  scheduledGate: names(
    'Gate departure (scheduled), Scheduled dep time, Scheduled departure, Scheduled departure time, STD',
  ),
  scheduledTakeOff: names('Take off (scheduled)'),
} satisfies ColumnNames<string>;

export type ColumnName = keyof typeof COLUMN_NAMES;
