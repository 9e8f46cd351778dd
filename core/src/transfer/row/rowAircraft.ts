import { airlineCodeOfFlight } from '../../reference/flightNumber';
import { UNLISTED } from '../../reference/records';
import { meansNoAirline } from '../../reference/resolve/airlineResolver';
import { codeOnDate, MOVED_AIRLINE_CODES } from '../../reference/resolve/movedCodes';
import { nameAndCodes } from '../../reference/resolve/resolved';
import type { TypeCandidates } from '../../reference/resolve/typeResolver';
import { mayMean, namesFamily } from '../../reference/typeFamily';
import { memoize } from '../../text/memoize';
import type { ImportSources, RowWords } from '../source';
import { markGuess, type Draft } from './draft';
import { knownAircraft, type KnownAircraft } from './knownAircraft';
import type { Names } from './names';

const BARE_FLIGHT_NUMBER = /^(\d{1,4})(?:\.0+)?$/;
// B737 and A320 are designators of one variant each, and also what people call the whole family.
const FAMILY_NAME = /^\D*\d{2,3}(?: \(\w+\))?$/;

/** A function that sets a draft's operator, flight number and type. */
export function createAircraftReader(sources: ImportSources, names: Names) {
  const { catalog, aircraft, sightings } = sources;
  const known = { sightings, aircraft: { find: memoize(aircraft.find) } };
  const isNamedOperator = memoize(
    (text) => catalog.searchNamedOperators(text, { match: 'exact' }).length > 0,
  );
  const isFamilyName = memoize((text) => FAMILY_NAME.test(text));

  /** Returns the IATA code that the airline was named by, if it was. */
  function readOperator(draft: Draft): string | undefined {
    const { words, fields, date } = draft;
    const { airline: text, operatorName, isExact } = words;
    if (operatorName) fields.operatorName = operatorName;
    if (!text) return undefined;
    const airline = names.airline(text, isExact);
    const code = airline && codeOnDate(airline, date, MOVED_AIRLINE_CODES);
    if (code) {
      fields.airlineId = code;
      if (airline.isGuess) markGuess(draft, 'Airline', { field: 'airline', text, code });
      return airline.iata;
    }
    if (airline?.isGuess) {
      if (airline.operatorName) fields.operatorName = airline.operatorName;
      if (airline.operatorName !== text) draft.keptWords.push(`Airline: ${text}`);
      draft.guesses.push({ field: 'airline', text });
      return undefined;
    }
    const { name, codes } = nameAndCodes(text);
    fields.operatorName = (codes.length > 1 && name) || text;
    if (!meansNoAirline(text) && !isNamedOperator(text))
      draft.guesses.push({ field: 'airline', text });
    return undefined;
  }

  /** Of the ways in which a row names its type, the first that is sure, or else known at all. */
  function bestTypeText({ type = '', otherTypes = [] }: RowWords): string {
    const texts = [type, ...otherTypes].filter(Boolean);
    const first = (test: (named: TypeCandidates) => boolean) =>
      texts.find((text) => test(names.type(text, false)));
    return (
      first(({ codes, isGuess }) => codes.length === 1 && !isGuess) ??
      first(({ codes }) => codes.length > 0) ??
      type
    );
  }

  /** Sets the type, and returns what else is known of that very aircraft. */
  function readType(draft: Draft): KnownAircraft | undefined {
    const { fields, words } = draft;
    const text = words.otherTypes ? bestTypeText(words) : (words.type ?? '');
    const named = text ? names.type(text, words.isExact) : undefined;
    const sole = named?.codes.length === 1 ? named.codes[0] : undefined;
    const isComplete = words.airline || words.operatorName;
    const isFamily = sole !== undefined && namesFamily(sole) && isFamilyName(text);
    const isSettled = sole && (words.isExact || (isComplete && !isFamily && !named?.isGuess));
    // A known aircraft of another type is another holder of the registration.
    const same = isSettled
      ? undefined
      : knownAircraft(draft, known).find(
          ({ aircraftTypeCode }) =>
            named?.codes.some((code) =>
              isFamily ? mayMean(code, aircraftTypeCode) : code === aircraftTypeCode,
            ) ?? true,
        );

    const code = same?.aircraftTypeCode ?? sole;
    fields.aircraftTypeCode = code ?? UNLISTED;
    draft.isFilled = code !== sole;
    // A guess that the aircraft's own record bears out needs no check.
    if (named?.isGuess && same) draft.keptWords.push(`Type: ${text}`);
    else if (named && (named.isGuess || !code))
      markGuess(draft, 'Type', { field: 'type', text, code });
    return same;
  }

  function readFlight({ words, fields, key, date }: Draft, iata: string | undefined): void {
    const { flightNumber, isExact } = words;
    if (!flightNumber) return;
    fields.flightNumber = flightNumber;
    if (isExact) return;
    if (fields.airlineId) {
      const digits = BARE_FLIGHT_NUMBER.exec(flightNumber)?.[1];
      const prefix =
        digits && (iata ?? catalog.airline(fields.airlineId)?.iata ?? fields.airlineId);
      if (prefix) fields.flightNumber = prefix + digits;
    } else if (!words.airline && !words.operatorName) {
      const flown = { registrationKey: key, aircraftTypeCode: fields.aircraftTypeCode };
      const named = airlineCodeOfFlight(catalog, flightNumber, flown);
      const airline = named ? names.airline(named, false) : undefined;
      const code = airline && codeOnDate(airline, date, MOVED_AIRLINE_CODES);
      if (code) fields.airlineId = code;
    }
  }

  return (draft: Draft): void => {
    const { fields, words } = draft;
    const iata = readOperator(draft);
    const same = readType(draft);
    readFlight(draft, iata);
    if (!same || fields.airlineId || words.airline || words.operatorName) return;
    if (same.airlineId) fields.airlineId = same.airlineId;
    else if (same.operatorName) fields.operatorName = same.operatorName;
    else return;
    draft.isFilled = true;
  };
}
