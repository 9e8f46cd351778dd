import { unpackAircraft } from '@spotting/core/fleets/packedFleet';
import { describe, expect, it } from 'vitest';
import { catalog } from '../catalog';
import { packedStarterFleets } from '../starterFleets';

const airports = (...search: Parameters<typeof catalog.searchAirports>) =>
  catalog.searchAirports(...search).map((airport) => airport.icao);

describe('airports', () => {
  it.each([
    ['zurich', 'LSZH'],
    ['ZRH', 'LSZH'],
    ['lszh', 'LSZH'],
    ['sao paulo', 'SBGR'],
    ['heathrow', 'EGLL'],
    ['london', 'EGLL'],
    ['heath', 'EGLL'],
    ['Köln Bonn', 'EDDK'],
    ['münchen', 'EDDM'],
    ['o’hare', 'KORD'],
    ['duxford airport', 'EGSU'],
    ['kai tak', 'VHHX'],
    ['TXL', 'EDDT'],
    ['LIM', 'SPJC'],
    ['SPIM', 'SPJC'],
    ['navi mumbai', 'VANM'],
  ])('%s finds %s first', (query, icao) => expect(airports(query)[0]).toBe(icao));

  it('ranks an exact code, then recent choices that match, then size', () => {
    expect(airports('london', { recent: ['KJFK', 'EGLC'], limit: 2 })).toEqual(['EGLC', 'EGLL']);
    expect(airports('man', { recent: ['RPLL'], limit: 2 })).toEqual(['EGCC', 'RPLL']);
  });

  it('lists recent choices and then the biggest for an empty query', () => {
    expect(airports(' ', { recent: ['ZZZZ', 'EDXP'], limit: 2 })).toEqual(['EDXP', 'EGLL']);
  });

  it.each(['qqqqzz', '|||x|||qq', '✈', 'Москва', 'a'.repeat(10_000)])('finds nothing %#', (query) =>
    expect(airports(query)).toEqual([]),
  );

  it('can insist on whole words or exact codes', () => {
    expect(airports('heathro', { match: 'words' })).toEqual([]);
    expect(airports('heathrow', { match: 'exact' })).toEqual([]);
    expect(airports('lhr', { match: 'exact' })).toEqual(['EGLL']);
  });

  it.each([
    ['KPSC', 'America/Los_Angeles'],
    ['KCVN', 'America/Denver'],
    ['ZWWW', 'Asia/Shanghai'],
    ['OBBI', 'Asia/Bahrain'],
  ])('puts %s in %s', (icao, zone) => expect(catalog.airport(icao)?.timeZone).toBe(zone));

  it('has a usable zone everywhere, and gives no IATA code twice', () => {
    const all = catalog.allAirports();
    for (const timeZone of new Set(all.map((airport) => airport.timeZone))) {
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
    const codes = all.flatMap((airport) => airport.iata ?? []);
    expect(new Set(codes).size).toBe(codes.length);
  });
});

describe('aircraft types', () => {
  it.each([
    ['738', 'B738'],
    ['b737-800', 'B738'],
    ['ATR 72-600', 'AT76'],
    ['767-300ER', 'B763'],
    ['A320neo', 'A20N'],
    ['a32', 'A320'],
    ['Dreamliner', 'B789'],
    ['Q400', 'DH8D'],
    ['jodel', 'D11'],
  ])('%s finds %s first', (query, code) =>
    expect(catalog.searchAircraftTypes(query)[0]?.code).toBe(code),
  );

  it('finds every type first by its own designator and by its own name', () => {
    const missed = catalog
      .allAircraftTypes()
      .filter(({ code, name }) =>
        [code, name].some((query) => catalog.searchAircraftTypes(query)[0]?.code !== code),
      );
    expect(missed).toEqual([]);
  });
});

describe('airlines', () => {
  it.each([
    ['BA', 'BAW'],
    ['lufty', 'DLH'],
    ['klm', 'KLM'],
    ['air fr', 'AFR'],
    ['aeromexico', 'AMX'],
    ['ITA', 'ITY'],
    ['riyadh', 'RXI'],
    ['royal air', 'RAM'],
  ])('%s finds %s first', (query, id) => expect(catalog.searchAirlines(query)[0]?.id).toBe(id));

  it.each([
    ['BA117', 'BAW'],
    ['baw 117', 'BAW'],
    ['U2 8123', 'EZY'],
    ['6E2001', 'IGO'],
    ['BAW17K', 'BAW'],
    ['AZ610', 'ITY'],
    ['117', undefined],
    ['BA', undefined],
  ])('flight %s is by %s', (flight, id) =>
    expect(catalog.airlineOfFlightNumber(flight)?.id).toBe(id),
  );
});

it('looks up every record by its code, and nothing by any other', () => {
  expect(catalog.allAirports().map(({ icao }) => catalog.airport(icao))).toEqual(
    catalog.allAirports(),
  );
  expect(catalog.allAirlines().filter(({ id }) => !catalog.airline(id))).toEqual([]);
  for (const code of ['', '0', 'ZZZZ', 'EGL', 'egll', '~']) {
    expect(catalog.airport(code)).toBeUndefined();
  }
});

it('knows the 48 airlines and every type that they fly, and lists those airlines first', () => {
  const ids = packedStarterFleets.map(({ airline }) => airline.id);
  const first = catalog.searchAirlines('', { limit: ids.length }).map(({ id }) => id);
  expect(first.sort()).toEqual(ids.sort());
  const types = packedStarterFleets.flatMap(unpackAircraft).map((one) => one.aircraftTypeCode);
  expect(types.filter((code) => !catalog.aircraftType(code))).toEqual([]);
});
