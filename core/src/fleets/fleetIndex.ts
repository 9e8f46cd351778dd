import type { AircraftLookup, ListedAircraft } from '../register/aircraftLookup';
import {
  characterPatterns,
  COUNTRY_PREFIX,
  isTypedKey,
  nearestKeys,
} from '../register/keyPatterns';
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
    if (!isTypedKey(typedKey)) return [];
    const start = characterPatterns(typedKey).join('');
    const keys = new Set(keysMatching(start));
    if (keys.size < limit) for (const key of keysMatching(COUNTRY_PREFIX + start)) keys.add(key);
    return [...keys].slice(0, limit).flatMap((key) => find(key) ?? []);
  }

  return { find, suggest };
}

const MAX_SERIES_SIZE = 36 * 36;

/** The fleet lists as a look-up, to go in front of the registers. */
export function fleetLookup(index: FleetIndex): AircraftLookup {
  const listed = (aircraft: FleetAircraft): ListedAircraft => ({
    registrationKey: aircraft.registrationKey,
    registrationDisplay: aircraft.registrationDisplay,
    aircraftTypeCode: aircraft.aircraftTypeCode,
    airlineId: aircraft.airlineId,
    source: 'fleet',
  });
  const find = (key: string) => {
    const aircraft = index.find(key);
    return aircraft ? [listed(aircraft)] : [];
  };
  return {
    find,
    suggest: (typedKey, limit) => index.suggest(typedKey, limit).map(listed),
    neighbours(key, limit) {
      const stem = key.slice(0, -2);
      const series = index.suggest(stem, MAX_SERIES_SIZE).map((one) => one.registrationKey);
      return nearestKeys(
        key,
        series.filter((other) => other.startsWith(stem)),
        limit,
      ).flatMap(find);
    },
    typeName: () => undefined,
  };
}
