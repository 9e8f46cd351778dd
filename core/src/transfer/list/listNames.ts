import { registrationKey } from '../../entry/registration';
import { createAirlineResolver, meansNoAirline } from '../../reference/resolve/airlineResolver';
import { createAirportResolver } from '../../reference/resolve/airportResolver';
import { createTypeResolver } from '../../reference/resolve/typeResolver';
import { foldText } from '../../text/foldText';
import { memoize } from '../../text/memoize';
import type { ImportSources } from '../source';

const EXACT = { match: 'exact', limit: 1 } as const;
// Each of these is also an airline's code.
const SMALL_WORD =
  /^(?:a[mnst]|b[ey]|[dgnst]o|i[fnst]|m[eky]|o[fknr]|u[ps]|and|ex|for|off|sun|via|[A-Z][a-z]+)$/;
// A330F could also be flight 30F of A3, and ATR72 a flight of the airline ATR.
const TYPE_LIKE_FLIGHT = /^(?:A3[0-8]\d[A-Z]|ATR ?[47]2)/;
const SHORT_CODE = /^\S{1,3}$/;

/** With no heading over them, only the tables say whether words are a type, an airline or a place. */
export function createListNames({ catalog, aircraft, sightings }: ImportSources) {
  const airlineNamed = createAirlineResolver(catalog);
  const typesNamed = memoize(createTypeResolver(catalog));
  const isBigAirline = memoize(
    (text) => catalog.searchAirlines(text, { ...EXACT, wellKnown: true }).length > 0,
  );
  const isExactType = memoize((text) => catalog.searchAircraftTypes(text, EXACT).length > 0);
  let makers: Set<string> | undefined;
  const isMaker = (text: string) =>
    (makers ??= new Set(catalog.allAircraftTypes().map((type) => foldText(type.manufacturer)))).has(
      foldText(text),
    );
  const isOperator = memoize((text) => {
    const airline = airlineNamed(text);
    const isNamed = airline
      ? airline.code && !airline.isGuess
      : catalog.searchNamedOperators(text, EXACT)[0];
    return meansNoAirline(text) || (Boolean(isNamed) && !isMaker(text) && !isExactType(text));
  });

  return {
    isExactType,
    isMaker,
    isType: (text: string) =>
      /[a-z].|.[a-z]|\d{3}/i.test(text) && typesNamed(text).codes.length > 0,
    isAirliner: (text: string) => typesNamed(text).codes.some(catalog.isAirliner),
    /** Only a name with a hyphen, such as A320-214, is worth the resolver's longer search. */
    isSureType: (text: string) =>
      isExactType(text) ||
      (text.includes('-') && typesNamed(text).codes.length === 1 && !typesNamed(text).isGuess),
    /** Among other words, as in "172 SP", two or three letters are only a big airline's code. */
    isAirline: (text: string, standsAlone: boolean) =>
      SHORT_CODE.test(text) && !(standsAlone && /^[A-Z]{3}$/.test(text))
        ? /[a-z]/i.test(text) && !SMALL_WORD.test(text) && isBigAirline(text)
        : isOperator(text),
    isFlightNumber(text: string, standsAlone: boolean) {
      const isType = TYPE_LIKE_FLIGHT.test(text) || isExactType(text);
      const airline = isType ? undefined : catalog.airlineOfFlightNumber(text);
      return airline !== undefined && (standsAlone || isBigAirline(airline.id));
    },
    airport: memoize(createAirportResolver(catalog)),
    isBigAirport: memoize(
      (text) =>
        catalog.searchAirports(text, { match: 'words', wellKnown: true, limit: 1 }).length > 0,
    ),
    isKnownAircraft(registration: string) {
      const key = registrationKey(registration);
      return aircraft.find(key).length > 0 || Boolean(sightings?.(key)?.length);
    },
  };
}

export type ListNames = ReturnType<typeof createListNames>;
