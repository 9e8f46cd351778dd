import { registrationKey } from '@spotting/core/entry/registration';
import { fleetSchema } from '@spotting/core/wire/fleets';
import { describe, expect, it } from 'vitest';

import { catalog } from '../catalog';
import { starterAirlines, starterFleet } from '../starterFleets';

const THE_48 = `BAW VIR EIN EZY RYR WZZ DLH AUA SWR AFR KLM IBE TAP ITY SAS FIN THY AAL DAL UAL SWA
  JBU ASA ACA WJA AMX LAN AVA CMP AZU UAE QTR ETD SVA ETH MSR RAM SIA CPA ANA JAL KAL EVA THA IGO
  AIC QFA ANZ`.split(/\s+/);

const fleets = starterAirlines().map(({ id }) => starterFleet(id)!);
const aircraft = fleets.flatMap((fleet) => fleet.aircraft);

describe('the starter fleets', () => {
  it('cover the 48 airlines, each with a list in the shape that the server sends', () => {
    expect(fleets.map(({ airline }) => airline.id).sort()).toEqual([...THE_48].sort());
    for (const fleet of fleets)
      expect(fleetSchema.parse(fleet).aircraft.length).toBeGreaterThan(30);
    expect(starterFleet('XXX')).toBeUndefined();
  });

  it('list no aircraft twice', () => {
    const keys = aircraft.map((one) => one.registrationKey).sort();
    expect(keys.filter((key, at) => key === keys[at + 1])).toEqual([]);
  });

  it('use the keys that entries use', () => {
    expect(
      aircraft.filter((one) => one.registrationKey !== registrationKey(one.registrationDisplay)),
    ).toEqual([]);
  });

  it('use only types of the type table', () => {
    const codes = new Set(aircraft.map((one) => one.aircraftTypeCode));
    expect([...codes].filter((code) => !catalog.aircraftType(code))).toEqual([]);
  });

  it('name each airline as the airline table does', () => {
    for (const { airline } of fleets) expect(airline).toMatchObject(catalog.airline(airline.id)!);
  });

  it('have no Q on the UK register', () => {
    expect(aircraft.filter((one) => /^G-.*Q/.test(one.registrationDisplay))).toEqual([]);
  });

  it('hold G-EUOA as an active British Airways A319', () => {
    expect(aircraft.find((one) => one.registrationKey === 'GEUOA')).toMatchObject({
      airlineId: 'BAW',
      aircraftTypeCode: 'A319',
      status: 'active',
    });
  });
});
