import { registrationKey } from '@spotting/core/entry/registration';
import { describe, expect, it } from 'vitest';
import { builtInLookup } from '../../../src/builtInLookup';
import { builtInRegisters } from '../../../src/builtInRegisters';
import { catalog } from '../../../src/catalog';
import faaRegister from '../../../tables/faaRegister.json';
import seriesRegister from '../../../tables/seriesRegister.json';
import { FAA_OPERATORS, REGIONAL_BRANDS } from '../../../sources/register/faaOperators';
import { readSeriesFolder } from '../../fleets/series';
import { faaOperatorOf } from '../faaOperators';
import { faaTypeOf } from '../faaTypes';

describe("the FAA's models", () => {
  it.each([
    ['CESSNA', '172N', {}, 'C172'],
    ['CESSNA', '172RG', {}, 'C72R'],
    ['TEXTRON AVIATION INC', '525B', {}, 'C25B'],
    ['CESSNA', '550', { yearManufactured: 1985 }, 'C550'],
    ['CESSNA', '550', { yearManufactured: 2001 }, 'C55B'],
    ['CESSNA', '550', {}, 'C550'],
    ['BELL', 'TH-13T', {}, 'B47G'],
    ['BOEING', '737-8', {}, 'B38M'],
    ['BOEING', '737-8H4', {}, 'B738'],
    ['BOEING', '777-FS2', {}, 'B77L'],
    ['AIRBUS', 'A321-271NX', {}, 'A21N'],
    ['DEHAVILLAND', 'DHC-3', { engineType: 'turboProp' }, 'DH3T'],
    ['DEHAVILLAND', 'DHC-3', {}, 'DHC3'],
    ['A HOME BUILDER', 'VANS RV-7A', {}, 'RV7'],
    ['A HOME BUILDER', '172', {}, undefined],
    ['CAMERON', 'Z-90', { aircraftType: 'balloon' }, 'BALL'],
  ])('read %s %s %o as %s', (make, model, more, code) => {
    const record = { registration: 'N1', make, model, engineType: 'reciprocating', ...more };
    expect(faaTypeOf(record)).toBe(code);
  });
});

it.each([
  ['N101FE', 'B763', 'FEDERAL EXPRESS CORP', 'FDX'],
  ['N1XX', 'CRJ9', 'DELTA AIR LINES INC', 'Delta Connection'],
  ['N601UX', 'E75L', 'UNITED AIRLINES INC', 'SKW'],
  ['N390HA', 'A332', 'ALASKA AIRLINES INC', 'HAL'],
  ['N2XX', 'P28A', 'SKYWEST LEASING INC', undefined],
  ['N3XX', 'C172', 'A PRIVATE OWNER', undefined],
])('gives %s, a %s owned by %s, the operator %s', (registration, type, owner, expected) => {
  const operator = faaOperatorOf({ registration, operator: owner }, type)?.operator;
  expect(operator?.airlineId ?? operator?.operatorName).toBe(expected);
});

describe('the built-in register', () => {
  const kinds = [faaRegister, seriesRegister]
    .flatMap((table) => table.kinds.split('\n'))
    .map((kind) => kind.split('|'));
  const unknown = (cell: number, known: (text: string) => unknown) => [
    ...new Set(kinds.map((kind) => kind[cell]!).filter((text) => text && !known(text))),
  ];

  it('uses only types and airlines that the tables name', () => {
    expect(unknown(0, catalog.aircraftType)).toEqual([]);
    expect(unknown(1, catalog.airline)).toEqual([]);
  });

  it("holds no name but the listed firms'", () => {
    const firms = [
      ...FAA_OPERATORS.map((one) => one.operatorName),
      ...Object.values(REGIONAL_BRANDS),
    ];
    expect(unknown(2, (name) => firms.includes(name))).toEqual([]);
  });

  it('holds each aircraft of the series once, and none that a starter fleet has', () => {
    const lookup = builtInLookup();
    const wrong = readSeriesFolder(new URL('../../../sources/register/series/', import.meta.url))
      .flatMap(({ airline, aircraft }) =>
        aircraft.map((one) => ({ ...one, airlineId: airline.id })),
      )
      // The FAA's word on an N-number replaces the series'.
      .filter(({ registration }) => !/^N\d/.test(registration))
      .filter(({ registration, typeCode, airlineId }) => {
        const found = lookup.find(registrationKey(registration));
        const told = found.map((one) => [one.aircraftTypeCode, one.airlineId, one.source]).join();
        return told !== `${typeCode},${airlineId},model-compiled`;
      });
    expect(wrong.map((one) => one.registration)).toEqual([]);
  });

  it.each([
    ['PHHXA', 'B738', 'TRA'],
    ['CSLTA', 'C68A', 'NJE'],
    ['5401', 'A400', 'GAF'],
    ['N240SY', 'E75L', 'SKW'],
    ['N850FD', 'B77L', 'FDX'],
    ['N35143', 'C177', undefined],
  ])('knows %s as a %s of %s', (key, aircraftTypeCode, airlineId) => {
    const found = builtInRegisters().flatMap((register) => register.find(key));
    expect(found.map((one) => [one.aircraftTypeCode, one.airlineId])).toEqual([
      [aircraftTypeCode, airlineId],
    ]);
  });
});
