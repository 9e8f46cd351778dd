import { describe, expect, it } from 'vitest';
import { builtInLookup } from '../../../src/builtInLookup';
import { builtInRegisters } from '../../../src/builtInRegisters';
import { catalog } from '../../../src/catalog';
import faaRegister from '../../../tables/faaRegister.json';
import seriesRegister from '../../../tables/seriesRegister.json';
import { FAA_OPERATORS } from '../../../sources/register/faaOperators';
import { readSeriesFolder } from '../../fleets/series';
import { owningOperator } from '../faaOperators';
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

it('takes an owner for the operator only when it is an airline that flies the type', () => {
  expect(owningOperator('FEDERAL EXPRESS CORP', 'B763')?.airlineId).toBe('FDX');
  expect(owningOperator('DELTA AIR LINES INC', 'CRJ9')).toBeUndefined();
  expect(owningOperator('A PRIVATE OWNER', 'C172')).toBeUndefined();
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
    expect(unknown(2, (name) => FAA_OPERATORS.some((one) => one.operatorName === name))).toEqual(
      [],
    );
  });

  it('holds each aircraft of the series once, and none that a starter fleet has', () => {
    const lookup = builtInLookup();
    const wrong = readSeriesFolder(new URL('../../../sources/register/series/', import.meta.url))
      .flatMap(({ airline, aircraft }) =>
        aircraft.map((one) => ({ ...one, airlineId: airline.id })),
      )
      .filter(({ registration, typeCode, airlineId }) => {
        const found = lookup.find(registration.replace('-', ''));
        const told = found.map((one) => [one.aircraftTypeCode, one.airlineId, one.source]).join();
        return told !== `${typeCode},${airlineId},model-compiled`;
      });
    expect(wrong.map((one) => one.registration)).toEqual([]);
  });

  it.each([
    ['PHHXA', 'B738', 'TRA'],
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
