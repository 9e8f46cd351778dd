import { headingKey } from '../csv/columns';
import {
  MAX_NOTES_LENGTH,
  MAX_OPERATOR_NAME_LENGTH,
  type EntryFields,
  type EntryKind,
} from '../entry/fields';
import { registrationKey } from '../entry/registration';
import type { FleetIndex } from '../fleets/fleetIndex';
import type { Catalog } from '../reference/catalog';
import { airlineCodeOfFlightNumber } from '../reference/flightNumber';
import { UNLISTED } from '../reference/records';
import { foldText } from '../text/foldText';
import { memoize } from '../text/memoize';
import { exactCell, firstFilled, quoted } from './cellText';
import type { DateOrder } from './dateText';
import type { Layout } from './logbookColumns';
import { oncePerName } from './oncePerName';
import { splitRegistration } from './registrationText';
import { createAirlineResolver } from '../reference/resolve/airlineResolver';
import { createAirportResolver } from '../reference/resolve/airportResolver';
import {
  codeOnDate,
  MOVED_AIRLINE_CODES,
  MOVED_AIRPORT_CODES,
} from '../reference/resolve/movedCodes';
import { nameAndCodes } from '../reference/resolve/resolved';
import { createTypeResolver } from '../reference/resolve/typeResolver';
import { createRowCheck, garbledProblem } from './rowProblem';
import { dateProblem, observedAtOf, type RowTime } from './rowTime';

export interface ImportSources {
  catalog: Catalog;
  fleets: Pick<FleetIndex, 'find'>;
  now: number;
}

export interface ReadRow {
  fields: EntryFields;
  registrationKey: string;
  /** Its airline or type was missing, and comes from today's fleet lists. */
  filledFromFleet: boolean;
  /** Something was unknown or a guess, and the file's own words were added to the notes. */
  wordsKept: boolean;
}

const FLOWN = /^(?:flown|flew|flight|fly|f|yes|y|true|x|1)$/i;
const SPOTTED = /^(?:spotted|spot|seen|s|no|n|false|0)$/i;
const CANCELLED = /^(?:true|yes|y|1|wahr|vrai|waar)$/i;
const AIRPORT_CODE = /^[A-Z0-9]{4}$/;
const AIRLINE_CODE = /^[A-Z0-9]{3}$/;
const TYPE_CODE = /^[A-Z0-9]{2,4}$/;
const BARE_FLIGHT_NUMBER = /^(\d{1,4})(?:\.0+)?$/;
const COPIED_FIELDS = ['constructionNumber', 'markings', 'placeName'] as const;

function readKind(text: string): EntryKind | undefined {
  const word = headingKey(text);
  return FLOWN.test(word) ? 'flown' : SPOTTED.test(word) ? 'spotted' : undefined;
}

/** One row on its way to being an entry. */
interface Draft {
  cells: string[];
  date: string;
  fields: Partial<EntryFields>;
  keptWords: string[];
  filledFromFleet: boolean;
}

/** A function that turns a row into an entry's fields, or says why it cannot. */
export function createRowReader(layout: Layout, { catalog, fleets, now }: ImportSources) {
  const { columns, isOwnExport } = layout;
  const airportNamed = oncePerName('places', createAirportResolver(catalog));
  const airlineNamed = oncePerName('airlines', createAirlineResolver(catalog));
  const typesNamed = oncePerName('aircraft types', createTypeResolver(catalog));
  const kindNamed = memoize(readKind);
  const problemWith = createRowCheck(now);
  const textOf = isOwnExport ? exactCell : firstFilled;
  const hasRoutes = columns.origin.length + columns.destination.length > 0;

  /** Our own export may hold codes that these tables lack. */
  function ownCode({ cells }: Draft, from: number[], shape: RegExp): string | undefined {
    const code = isOwnExport ? exactCell(cells, from) : '';
    return code && shape.test(code) ? code : undefined;
  }

  function placeIn(draft: Draft, from: number[], label: string): string | undefined {
    const own = ownCode(draft, from, AIRPORT_CODE);
    const text = own ?? firstFilled(draft.cells, from);
    if (own || !text) return own;
    const place = airportNamed(text);
    if (!place || place.isGuess) draft.keptWords.push(`${label}: ${text}`);
    return place ? codeOnDate(place, draft.date, MOVED_AIRPORT_CODES) : UNLISTED;
  }

  function readPlaces(draft: Draft, statedKind: EntryKind | undefined): void {
    const { cells, fields } = draft;
    const airport = placeIn(draft, columns.airport, 'Place');
    // A sighting may note where the aircraft was bound, but a flight diary has no place column.
    fields.kind = statedKind ?? (hasRoutes && !airport ? 'flown' : 'spotted');
    if (fields.kind === 'flown' || isOwnExport) {
      const origin = placeIn(draft, columns.origin, 'From');
      const destination = placeIn(draft, columns.destination, 'To');
      if (origin) fields.originIcao = origin;
      if (destination) fields.destIcao = destination;
    } else if (hasRoutes) {
      const origin = firstFilled(cells, columns.origin);
      const destination = firstFilled(cells, columns.destination);
      if (origin) draft.keptWords.push(`From: ${origin}`);
      if (destination) draft.keptWords.push(`To: ${destination}`);
    }
    fields.airportIcao = airport ?? fields.originIcao ?? UNLISTED;
  }

  function readOperator(draft: Draft): void {
    const { cells, fields, date } = draft;
    const flightNumber = textOf(cells, columns.flightNumber);
    const operatorName = textOf(cells, columns.operatorName);
    if (flightNumber) fields.flightNumber = flightNumber;
    if (operatorName) fields.operatorName = operatorName;

    const own = ownCode(draft, columns.airline, AIRLINE_CODE);
    const text = own ? '' : firstFilled(cells, columns.airline);
    const named = text || (!isOwnExport && flightNumber && airlineCodeOfFlightNumber(flightNumber));
    const airline = named ? airlineNamed(named) : undefined;
    const airlineId = own ?? (airline && codeOnDate(airline, date, MOVED_AIRLINE_CODES));
    if (airlineId) fields.airlineId = airlineId;
    else if (text) {
      const { name, codes } = nameAndCodes(text);
      fields.operatorName = ((codes.length > 1 && name) || text).slice(0, MAX_OPERATOR_NAME_LENGTH);
    }
    if (airline?.isGuess || (!airlineId && text.length > MAX_OPERATOR_NAME_LENGTH)) {
      draft.keptWords.push(`Airline: ${text}`);
    }

    const digits =
      airlineId &&
      flightNumber &&
      !isOwnExport &&
      BARE_FLIGHT_NUMBER.exec(foldText(flightNumber))?.[1];
    if (digits) {
      fields.flightNumber =
        (airline?.iata ?? catalog.airline(airlineId)?.iata ?? airlineId) + digits;
    }
  }

  function readAircraft(draft: Draft, key: string): void {
    const { fields } = draft;
    fields.aircraftTypeCode = ownCode(draft, columns.type, TYPE_CODE);
    if (fields.aircraftTypeCode) return;

    const text = firstFilled(draft.cells, columns.type);
    const named = text ? typesNamed(text) : undefined;
    const sole = named?.codes.length === 1 ? named.codes[0] : undefined;
    const lacksOperator = !fields.airlineId && !fields.operatorName;
    const listed = !sole || lacksOperator ? fleets.find(key) : undefined;
    // A listed aircraft of another type is a later holder of the registration.
    const same = listed && (!named || named.codes.includes(listed.aircraftTypeCode)) && listed;

    fields.aircraftTypeCode = sole ?? (same ? same.aircraftTypeCode : UNLISTED);
    if (same && lacksOperator) fields.airlineId = same.airlineId;
    draft.filledFromFleet = Boolean(same);
    if (named && (named.isGuess || !(sole || same))) draft.keptWords.push(`Type: ${text}`);
  }

  function readNotes({ cells, fields, keptWords }: Draft): void {
    let notes = textOf(cells, columns.notes);
    if (!isOwnExport && notes.includes('\r')) notes = notes.replace(/\r\n?/g, '\n');
    // Notes that are too long by themselves get the row listed, so that none of them is lost.
    if (keptWords.length > 0 && notes.length < MAX_NOTES_LENGTH) {
      notes = (notes ? [notes, ...keptWords] : keptWords).join('\n').slice(0, MAX_NOTES_LENGTH);
    }
    if (notes) fields.notes = notes;
  }

  return (cells: string[], when: RowTime, order: DateOrder | undefined): ReadRow | string => {
    if (CANCELLED.test(firstFilled(cells, columns.cancelled))) {
      return 'The flight was cancelled, so it was not flown.';
    }
    const written = textOf(cells, columns.registration);
    if (!written) return 'The row has no registration.';
    const date = typeof when.date === 'object' ? order && when.date[order] : when.date;
    if (!date) return dateProblem(when, order);
    const kindText = firstFilled(cells, columns.kind);
    const kind = kindNamed(kindText);
    if (kindText && !kind) {
      return `${quoted(kindText)} is neither "spotted" nor "flown".`;
    }

    const [registrationRaw, name] = isOwnExport ? [written, ''] : splitRegistration(written);
    const key = registrationKey(registrationRaw);
    const fields: Partial<EntryFields> = { registrationRaw };
    const draft: Draft = { cells, date, fields, keptWords: [], filledFromFleet: false };
    readPlaces(draft, kind);
    readOperator(draft);
    readAircraft(draft, key);
    if (when.unreadTime) draft.keptWords.push(`Time: ${when.unreadTime}`);
    const wordsKept = draft.keptWords.length > 0;
    if (name) draft.keptWords.push(`Name: ${name}`);
    readNotes(draft);
    for (const field of COPIED_FIELDS) {
      const text = textOf(cells, columns[field]);
      if (text) fields[field] = text;
    }

    const zone = catalog.airport(fields.airportIcao ?? UNLISTED)?.timeZone;
    const offsetCell = firstFilled(cells, columns.utcOffset);
    fields.observedAt = observedAtOf(date, when.clock, offsetCell, zone, layout);
    if (!when.clock) fields.dateOnly = true;

    const problem = (!isOwnExport && garbledProblem(fields)) || problemWith(fields);
    if (problem) return problem;
    const { filledFromFleet } = draft;
    return { fields: fields as EntryFields, registrationKey: key, filledFromFleet, wordsKept };
  };
}
