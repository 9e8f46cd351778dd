import { describe, expect, it } from 'vitest';

import { FAA_RULES } from '../../../sources/fleets/faaRules';
import { starterFleet } from '../../../src/starterFleets';
import { aircraftUnderRule } from '../faaRegister';
import { expandSeries, readSeriesFolder } from '../series';

describe('registration series', () => {
  it.each([
    ['G-EUP[DO-R]', 'G-EUPD G-EUPO G-EUPP G-EUPR'],
    ['9H-[AB]Q[Q]', '9H-AQQ 9H-BQQ'],
    ['JA{08-10,14}XJ', 'JA08XJ JA09XJ JA10XJ JA14XJ'],
  ])('expands %s, with Q skipped in ranges', (series, expected) => {
    expect(expandSeries(series, 'Q').join(' ')).toBe(expected);
  });

  it('refuses a slip in the notation', () => {
    expect(() => expandSeries('G-EUP[A-C')).toThrow('not a registration series');
  });

  it('are all in the built table', () => {
    const folder = new URL('../../../sources/fleets/', import.meta.url);
    const fleets = readSeriesFolder(folder);
    expect(fleets).toHaveLength(48);
    for (const { airline, aircraft } of fleets) {
      const built = starterFleet(airline.id)!
        .aircraft.filter((one) => !one.registrationKey.startsWith('N'))
        .map((one) => `${one.registrationDisplay} ${one.aircraftTypeCode}`);
      const listed = aircraft.map((one) => `${one.registration} ${one.typeCode}`);
      expect(built.sort()).toEqual(listed.sort());
    }
  });
});

it("takes an airline's own and leased aircraft from the FAA register, and no others", () => {
  const record = (registration: string, model: string, operator: string) => ({
    registration,
    make: 'BOEING',
    model,
    engineType: 'turboFan',
    operator,
  });
  const found = aircraftUnderRule(
    [
      record('N8701Q', '737-8', 'SOUTHWEST AIRLINES CO'),
      record('N8602F', '737-8H4', 'BANK OF UTAH TRUSTEE'),
      record('N300SW', '737-3H4', 'SOUTHWEST AIRLINES CO'),
      record('N422WN', '737-7H4', 'A PARTS DEALER INC'),
      record('N801NN', '737-823', 'BANK OF UTAH TRUSTEE'),
    ],
    FAA_RULES.SWA!,
  );
  expect(found).toEqual([
    { registration: 'N8701Q', typeCode: 'B38M' },
    { registration: 'N8602F', typeCode: 'B738' },
  ]);
});
