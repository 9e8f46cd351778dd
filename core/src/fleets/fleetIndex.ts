import type { FleetAircraft } from '../wire/fleets';
import { compareLists } from './listOrder';
import { unpackGroups, withoutHyphens, type PackedFleet, type PackedGroup } from './packedFleet';

export interface FleetIndex {
  find(registrationKey: string): FleetAircraft | undefined;
  /** Aircraft whose key starts with `typedKey`, then those that do so after the country prefix. */
  suggest(typedKey: string, limit: number): FleetAircraft[];
}

interface IndexedGroup extends PackedGroup {
  airlineId: string;
}

const KEY = /^[A-Z0-9]+$/;
// A country prefix ends at the hyphen, except in these three registers, which write none.
const COUNTRY_PREFIX = '(?:[A-Z0-9]+-|N|JA|HL)';

function groupsByKey(fleets: readonly PackedFleet[]): Map<string, [IndexedGroup, number]> {
  const places = new Map<string, [IndexedGroup, number]>();
  // Where two lists hold one aircraft, the better list is written last.
  const worstFirst = [...fleets].sort((a, b) => compareLists(a.airline, b.airline));
  for (const { airline, packed } of worstFirst) {
    const keys = unpackGroups(withoutHyphens(packed));
    unpackGroups(packed).forEach((listed, position) => {
      const group = { ...listed, airlineId: airline.id };
      keys[position]?.registrations.forEach((key, at) => places.set(key, [group, at]));
    });
  }
  return places;
}

export function createFleetIndex(fleets: readonly PackedFleet[]): FleetIndex {
  const places = groupsByKey(fleets);
  const text = fleets.map(({ packed }) => packed).join(';');

  function find(registrationKey: string): FleetAircraft | undefined {
    const place = places.get(registrationKey);
    if (!place) return undefined;
    const [{ airlineId, aircraftTypeCode, status, registrations }, at] = place;
    const registrationDisplay = registrations[at] ?? registrationKey;
    return { airlineId, registrationKey, registrationDisplay, aircraftTypeCode, status };
  }

  function keysMatching(start: string): string[] {
    const listed = text.match(new RegExp(` ${start}[A-Z0-9-]*`, 'g'));
    return listed ? withoutHyphens(listed.join('')).slice(1).split(' ').sort() : [];
  }

  function suggest(typedKey: string, limit: number): FleetAircraft[] {
    if (!KEY.test(typedKey)) return [];
    const keys = new Set(keysMatching([...typedKey].join('-?')));
    if (keys.size < limit) for (const key of keysMatching(COUNTRY_PREFIX + typedKey)) keys.add(key);
    return [...keys].slice(0, limit).flatMap((key) => find(key) ?? []);
  }

  return { find, suggest };
}
