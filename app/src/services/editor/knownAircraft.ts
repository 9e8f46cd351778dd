import type { Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import { UNLISTED } from '@spotting/core/reference/records';
import type { FleetAircraft } from '@spotting/core/wire/fleets';

const SUGGESTION_LIMIT = 8;
const SHORTEST_TAIL = 3;

/** Where the editor learns about a registration. */
export interface AircraftSources {
  /** The user's entries of each aircraft, by registration key, newest first. */
  sightings: ReadonlyMap<string, readonly Entry[]>;
  findListed: (key: string) => FleetAircraft | undefined;
  suggestListed: (typedKey: string, limit: number) => FleetAircraft[];
}

export interface KnownAircraft extends Pick<
  EntryFields,
  'airlineId' | 'operatorName' | 'aircraftTypeCode'
> {
  key: string;
  /** The fleet list's spelling, else the user's own. */
  registration: string;
  timesSeen: number;
}

/** The user's last entry outranks the fleet list, which only fills what that entry left unknown. */
export function knownAircraft(key: string, sources: AircraftSources): KnownAircraft | undefined {
  const sightings = sources.sightings.get(key) ?? [];
  const [last] = sightings;
  const listed = sources.findListed(key);
  const typed = last && (last.aircraftTypeCode !== UNLISTED || !listed) ? last : listed;
  if (!typed) return undefined;

  // With another type, the user saw another aircraft than the one in the list.
  const listedAirline =
    listed?.aircraftTypeCode === typed.aircraftTypeCode ? listed.airlineId : undefined;
  return {
    key,
    registration: listed?.registrationDisplay ?? last?.registrationRaw ?? key,
    aircraftTypeCode: typed.aircraftTypeCode,
    airlineId: last?.airlineId ?? (last?.operatorName ? undefined : listedAirline),
    operatorName: last?.operatorName,
    timesSeen: sightings.length,
  };
}

/** An exact match, the user's own aircraft that start so, listed ones, then own ones that end so. */
export function suggestAircraft(typedKey: string, sources: AircraftSources): KnownAircraft[] {
  if (!typedKey) return [];
  const starting: string[] = [];
  const ending: string[] = [];
  for (const key of sources.sightings.keys()) {
    const at = key.indexOf(typedKey);
    if (at === 0 && starting.push(key) >= SUGGESTION_LIMIT) break;
    if (at > 0 && typedKey.length >= SHORTEST_TAIL && key.endsWith(typedKey)) ending.push(key);
  }
  const listed = sources
    .suggestListed(typedKey, SUGGESTION_LIMIT)
    .map(({ registrationKey }) => registrationKey);
  // Half the places are left for aircraft not seen yet.
  const first = starting.slice(0, SUGGESTION_LIMIT / 2);
  return [...new Set([typedKey, ...first, ...listed, ...starting, ...ending])]
    .slice(0, SUGGESTION_LIMIT + 1)
    .flatMap((key) => knownAircraft(key, sources) ?? [])
    .slice(0, SUGGESTION_LIMIT);
}
