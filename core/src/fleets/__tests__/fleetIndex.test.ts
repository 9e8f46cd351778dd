import { describe, expect, it } from 'vitest';

import { createFleetIndex } from '../fleetIndex';
import { packAircraft, unpackAircraft } from '../packedFleet';
import { fleetOf } from './fleetOf';

const baw = fleetOf('BAW', 'A319 active G-EUOA G-EUOE;A320 stored G-EUUA');
const index = createFleetIndex([
  baw,
  fleetOf('EIN', 'A320 active EI-DEE EI-GEU'),
  fleetOf('ANA', 'B789 active JA873A'),
  fleetOf('AAL', 'B738 active N873NN'),
]);
const suggested = (typed: string, limit = 10) =>
  index.suggest(typed, limit).map((aircraft) => aircraft.registrationDisplay);

describe('the fleet index', () => {
  it('finds an aircraft by its whole key only', () => {
    expect(index.find('GEUUA')).toEqual({
      airlineId: 'BAW',
      registrationKey: 'GEUUA',
      registrationDisplay: 'G-EUUA',
      aircraftTypeCode: 'A320',
      status: 'stored',
    });
    expect(index.find('GEUU')).toBeUndefined();
  });

  it('suggests prefix matches before matches without the country prefix', () => {
    expect(suggested('GEU')).toEqual(['G-EUOA', 'G-EUOE', 'G-EUUA', 'EI-GEU']);
    expect(suggested('GEU', 2)).toEqual(['G-EUOA', 'G-EUOE']);
    expect(suggested('EUOA')).toEqual(['G-EUOA']);
    expect(suggested('873')).toEqual(['JA873A', 'N873NN']);
  });

  it.each(['', 'A319', 'UOA', '.*', '('])('suggests nothing for "%s"', (typed) => {
    expect(suggested(typed)).toEqual([]);
  });

  it("believes an operator's list over a starter list", () => {
    const moved = fleetOf('EZY', 'A319 active G-EUOA', { fleetSource: 'operator' });
    for (const fleets of [
      [baw, moved],
      [moved, baw],
    ]) {
      expect(createFleetIndex(fleets).suggest('GEUOA', 5)).toMatchObject([{ airlineId: 'EZY' }]);
    }
  });
});

describe('packing', () => {
  it('keeps every aircraft, and copes with none', () => {
    expect(packAircraft(unpackAircraft(baw).reverse())).toBe(baw.packed);
    expect(unpackAircraft(fleetOf('BAW', packAircraft([])))).toEqual([]);
  });
});
