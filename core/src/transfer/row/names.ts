import { z } from 'zod';
import { CsvError } from '../../csv/csvError';
import { entryFieldsSchema } from '../../entry/fields';
import type { Catalog } from '../../reference/catalog';
import { UNLISTED } from '../../reference/records';
import { createAirlineResolver } from '../../reference/resolve/airlineResolver';
import { createAirportResolver } from '../../reference/resolve/airportResolver';
import type { Resolved } from '../../reference/resolve/resolved';
import { createTypeResolver, type TypeCandidates } from '../../reference/resolve/typeResolver';
import { memoize } from '../../text/memoize';
import type { Correction, ImportChoices, NameField } from '../source';

const MAX_DIFFERENT_NAMES = 5000;
const MAX_NAME_LENGTH = 200;
const PLURALS = { airport: 'places', airline: 'airlines', type: 'aircraft types' };
const CODES = {
  airport: entryFieldsSchema.shape.airportIcao,
  airline: entryFieldsSchema.shape.airlineId,
  type: entryFieldsSchema.shape.aircraftTypeCode,
};

/** Of the airfields that share a name, the likely one is in a country named before. */
function createPlaceResolver(catalog: Catalog, given = UNLISTED) {
  const resolve = createAirportResolver(catalog);
  const countries = new Set([catalog.airport(given)?.country]);
  return (text: string): Resolved | undefined => {
    const place = resolve(text);
    if (!place) return undefined;
    const { country } = catalog.airport(place.code) ?? {};
    if (!place.isGuess) countries.add(country);
    // A big city is meant wherever the rest of the file is.
    if (countries.has(country) || place.iata) return place;
    const near = catalog
      .searchAirports(text, { match: 'words' })
      .find((airport) => countries.has(airport.country));
    return near ? { code: near.icao, isGuess: true } : place;
  };
}

/** What each name in a file stands for, searched for once. The user's corrections come first. */
export function createNames(catalog: Catalog, { names: corrections, airportIcao }: ImportChoices) {
  function oncePerName<Found>(
    field: NameField,
    resolve: (text: string) => Found,
    given: (meaning: Correction, isGuess: boolean) => Found,
  ) {
    let count = 0;
    const named = memoize((text) => {
      if (++count > MAX_DIFFERENT_NAMES) {
        throw new CsvError(
          `The file names more than ${MAX_DIFFERENT_NAMES} different ${PLURALS[field]}. Split it into smaller files.`,
        );
      }
      const corrected = corrections?.[field]?.get(text);
      // A corrected name stays marked, so that it can be corrected again.
      if (corrected !== undefined) return given(corrected, true);
      return resolve(text.slice(0, MAX_NAME_LENGTH).replace(/\s+/g, ' '));
    });
    // What this app wrote may hold codes that these tables lack.
    const coded = memoize((text) =>
      z.validate(CODES[field], text) ? given({ code: text }, false) : named(text),
    );
    return (text: string, isExact: boolean) => (isExact ? coded(text) : named(text));
  }

  const one = (meaning: Correction, isGuess: boolean): (Resolved & Correction) | undefined => ({
    ...meaning,
    isGuess,
  });
  return {
    airport: oncePerName('airport', createPlaceResolver(catalog, airportIcao), one),
    airline: oncePerName<ReturnType<typeof one>>('airline', createAirlineResolver(catalog), one),
    type: oncePerName('type', createTypeResolver(catalog), ({ code }, isGuess): TypeCandidates => ({
      codes: [code],
      isGuess,
    })),
  };
}

export type Names = ReturnType<typeof createNames>;
