import { airlineCodeOfFlight } from '@spotting/core/reference/flightNumber';
import { createAirlineResolver } from '@spotting/core/reference/resolve/airlineResolver';
import { createAirportResolver } from '@spotting/core/reference/resolve/airportResolver';
import { createTypeResolver } from '@spotting/core/reference/resolve/typeResolver';
import { describe, expect, it } from 'vitest';
import { catalog } from '../catalog';

describe('a type', () => {
  const typesNamed = createTypeResolver(catalog);

  it.each([
    ['Airbus A300B4-622R(F)', 'A306'],
    ['Airbus A300B4-203', 'A30B'],
    ['Airbus A220-371', 'BCS3'],
    ['Boeing 767-3S2F(ER)', 'B763'],
    ['De Havilland Canada DHC-8-311 Dash 8', 'DH8C'],
    ['ATR 72-500 (72-212A)', 'AT75'],
    ['Shorts 330-200', 'SH33'],
    ['Piper PA-28-161 Cherokee Warrior II', 'P28A'],
    ['Piper PA-28R-200 Cherokee Arrow II', 'P28R'],
    ['Cessna 525A CitationJet CJ2', 'C25A'],
    ['Beech 58 Baron', 'BE58'],
    ['Lockheed EC-130H Compass Call', 'C130'],
    ['Eurocopter EC130 B4', 'EC30'],
    ['Westland Sea King HAR3', 'S61'],
    ['Ce.550 Bravo', 'C55B'],
    ['Ce182', 'C182'],
    ['Hawk T1A', 'HAWK'],
    ['Wildcat AH.1', 'LYNX'],
    ['Bonanza F33A', 'BE33'],
    ['B787-900', 'B789'],
    ['Piper Apache', 'PA23'],
    ['Mikoyan-Gurevich MiG-21MF', 'MG21'],
  ])('written %s is %s', (name, code) => expect(typesNamed(name).codes).toEqual([code]));

  it('is a guess when its name is shared or only part of the text, and none for a bare number', () => {
    const isGuess = (name: string) => Boolean(typesNamed(name).isGuess);
    expect(['A300', 'Spitfire Mk IX', '737-8AS'].map(isGuess)).toEqual([true, true, false]);
    expect(['747-436 stored', 'Boeing 747-436 Jumbo'].map(isGuess)).toEqual([true, false]);
    expect(typesNamed('Wobbly Flyer-Thing 200').codes).not.toContain('BE20');
    expect(typesNamed('Airbus A330').codes.length).toBeGreaterThan(1);
  });
});

describe('an operator', () => {
  const airlineNamed = createAirlineResolver(catalog);

  it.each([
    ['Germany - Air Force', 'GAF'],
    ['United States - US Air Force (USAF)', 'RCH'],
    ['Southwest Airlines Co.', 'SWA'],
    ['Netherlands - Royal Air Force', 'NAF'],
    ['Atlantis - Royal Air Force', undefined],
    ['Polish AF', 'PLF'],
    ['China Airlines Cargo', 'CAL'],
    ['Lufthansa Cargo', 'GEC'],
    ['Finnair Express (FIN/AY)', 'FIN'],
    ['Vueling.com', 'VLG'],
    ['Delta Flying Club', undefined],
    ['American Eagle', undefined],
    ['Klm', 'KLM'],
    ['private', undefined],
    ['Wow', undefined],
  ])('written %s is %s', (name, code) => expect(airlineNamed(name)?.code).toBe(code));

  it.each([
    ['Titan opf Jet2', 'AWC'],
    ['Delta Connection (Endeavor)', 'EDV'],
    ['Iberia - Oneworld', 'IBE'],
    ['Pegasus Air', 'PGT'],
    ['VistaJet Malta', 'VJT'],
  ])('written %s is guessed to be %s', (name, code) =>
    expect(airlineNamed(name)).toEqual({ code, isGuess: true }),
  );

  it('is a guess when a word happens to be an obscure code', () => {
    expect(airlineNamed('Fly')).toEqual({ code: 'FLY', isGuess: true });
  });

  it('goes by its everyday name', () => {
    const legal = /\b(?:llc|ltd|inc|gmbh|d\/b\/a|t\/a)\b\.?$|d\/b\/a|^(?:LLC|[COP]?JSC) /i;
    expect(catalog.allAirlines().filter(({ name }) => legal.test(name))).toEqual([]);
  });

  it.each([
    ['N4122D', 'N4122D', undefined, undefined],
    ['N4122D', 'N55AB', 'P28A', undefined],
    ['G72481', '1072481', 'EC45', undefined],
    ['G72481', '1072481', undefined, undefined],
    ['ZZ336', 'ZZ336', 'A332', undefined],
    ['G74512', 'N501GJ', 'CRJ7', 'G7'],
    ['U28123', 'GEZWA', undefined, 'U2'],
    ['RCH471', '077171', 'C17', 'RCH'],
  ])('of flight %s on %s, type %s, is %s', (flight, registrationKey, aircraftTypeCode, code) =>
    expect(airlineCodeOfFlight(catalog, flight, { registrationKey, aircraftTypeCode })).toBe(code),
  );
});

describe('a place', () => {
  const airportNamed = createAirportResolver(catalog);

  it.each([
    ['Bali', 'WADD', false],
    ['Bombay', 'VABB', false],
    ['Kemble', 'EGBP', false],
    ['Kai Tak', 'VHHX', false],
    ['Gatwick 26L', 'EGKK', true],
    ['Nellis AFB', 'KLSV', true],
    ['Tenerife', 'GCTS', true],
    ['York', expect.not.stringMatching(/KJFK|KLGA/), true],
    ['Oxford', expect.any(String), true],
  ])('written %s is %s', (name, code, isGuess) =>
    expect(airportNamed(name)).toMatchObject({ code, isGuess }),
  );

  it('is not found by a letter of it', () => expect(airportNamed('o/f garden')).toBeUndefined());

  it('has neighbours, the busy ones first', () => {
    const near = catalog.airportsNear('EGLL', 8).map(({ icao }) => icao);
    expect(near[0]).toBe('EGLL');
    expect(near).toEqual(expect.arrayContaining(['EGKK', 'EGLC', 'EGGW']));
    expect(catalog.airportsNear('YSSY', 1)).toMatchObject([{ icao: 'YSSY' }]);
    expect(catalog.airportsNear('ZZZZ', 8)).toEqual([]);
  });
});
