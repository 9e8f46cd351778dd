import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFleetIndex } from '../../fleets/fleetIndex';
import { runToEnd } from '../../transfer/readLogbook';
import type { AircraftSource, ListedAircraft } from '../aircraftLookup';
import { layeredLookup } from '../layeredLookup';
import { openRegister } from '../openRegister';
import { createRegisterPacker } from '../registerPacker';

/** Each row is `spelling type [airline] [construction number]`. */
function registerOf(rows: string[], source: AircraftSource = 'loaded') {
  const packer = createRegisterPacker();
  for (const row of rows) {
    const [registrationDisplay = '', aircraftTypeCode = '', airlineId, constructionNumber] =
      row.split(' ');
    packer.add({ registrationDisplay, aircraftTypeCode, airlineId, constructionNumber });
  }
  return openRegister(runToEnd(packer.pack()), source);
}
const spellings = (found: ListedAircraft[]) =>
  found.map((one) => one.registrationDisplay).join(' ');

describe('a register', () => {
  const register = registerOf([
    ...['PH-BXW B738 KLM 30360', 'PH-BXA B738', 'PH-BXY B738', 'G-BXWA BE76', 'N504DN A359'],
    ...['N504DA C172', '10+27 A400', '205 F16', '205 C130', 'N1 GLF4'],
  ]);

  it('finds every aircraft that has a key', () => {
    expect(register.find('PHBXW')).toEqual([
      {
        registrationKey: 'PHBXW',
        registrationDisplay: 'PH-BXW',
        aircraftTypeCode: 'B738',
        airlineId: 'KLM',
        constructionNumber: '30360',
        source: 'loaded',
      },
    ]);
    expect(register.find('205').map((one) => one.aircraftTypeCode)).toEqual(['F16', 'C130']);
    expect(spellings(['1027', 'N1', 'PHBX', 'PHBX?', 'P', ''].flatMap(register.find))).toBe(
      '10+27 N1',
    );
  });

  it.each([
    ['PHB', 'PH-BXA PH-BXW PH-BXY'],
    ['BXW', 'PH-BXW G-BXWA'],
    ['504DN', 'N504DN'],
    ['N5?4D?', 'N504DA N504DN'],
    ['??BXW', 'PH-BXW'],
    ['(.*', ''],
  ])('suggests for %s: %s', (typed, expected) => {
    expect(spellings(register.suggest(typed, 8))).toBe(expected);
  });

  it('gives the nearest neighbours, and none for an N-number', () => {
    expect(spellings(register.neighbours('PHBXZ', 2))).toBe('PH-BXY PH-BXW');
    expect(register.neighbours('N504DB', 2)).toEqual([]);
  });

  it('suggests every aircraft that a plain search finds', () => {
    const spelling = fc.stringMatching(/^[AB]{1,2}-?[AB1]{2,4}$/);
    const property = fc.property(
      fc.uniqueArray(spelling),
      fc.stringMatching(/^[AB1?]{0,2}[AB1][AB1?]{0,2}$/),
      (all, typed) => {
        const fits = (text: string) => new RegExp(`^${typed.replaceAll('?', '.')}`).test(text);
        const expected = all.filter(
          (one) =>
            fits(one.replace('-', '')) || (typed.length > 2 && fits(one.split('-')[1] ?? '')),
        );
        const found = registerOf(all.map((one) => `${one} C172`)).suggest(typed, 100);
        expect(new Set(found.map((one) => one.registrationKey))).toEqual(
          new Set(expected.map((one) => one.replace('-', ''))),
        );
      },
    );
    fc.assert(property, { seed: 12, numRuns: 300 });
  });
});

describe('the layers', () => {
  const airline = {
    id: 'KLM',
    name: 'KLM',
    country: '',
    fleetUpdatedAt: '2026-01-01T00:00:00Z',
    fleetSource: 'operator',
  } as const;
  const lookup = layeredLookup({
    fleets: createFleetIndex([{ airline, packed: 'B738 active PH-BXW PH-BXY' }]),
    loaded: registerOf([
      'PH-BXW B738  30360',
      'PH-BXY C172  1',
      'PH-HXA B738',
      'PH-HXB A21N',
      'N240SY E170',
    ]),
    builtIn: [
      registerOf(['PH-HXA B738 TRA', 'PH-HXB B738 TRA'], 'model-compiled'),
      registerOf(['N240SY E75L SKW'], 'faa-register'),
    ],
  });

  it.each([
    ['PHBXW', ['fleet', 'B738', 'KLM', '30360']],
    ['PHBXY', ['fleet', 'B738', 'KLM', undefined]],
    ['PHHXA', ['loaded', 'B738', 'TRA', undefined]],
    ['PHHXB', ['loaded', 'A21N', undefined, undefined]],
    ['N240SY', ['loaded', 'E170', 'SKW', undefined]],
  ])('complete %s only from records of the same aircraft', (key, expected) => {
    const told = lookup
      .find(key)
      .map((one) => [one.source, one.aircraftTypeCode, one.airlineId, one.constructionNumber]);
    expect(told).toEqual([expected]);
  });

  it('suggest each aircraft once, the fleet lists first', () => {
    expect(spellings(lookup.suggest('PH???', 3))).toBe('PH-BXW PH-BXY PH-HXA');
    expect(spellings(lookup.neighbours('PHBXZ', 3))).toBe('PH-BXY PH-BXW');
  });
});
