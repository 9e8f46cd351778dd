import type { Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import { createEntry } from '@spotting/core/sync/edit';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { randomUUID } from 'expo-crypto';
import { startDraft, type Choices, type Draft } from '../draft';
import type { AircraftSources } from '../knownAircraft';

export const NOW = Date.parse('2024-09-10T13:05:30Z');

const FLEET: FleetAircraft[] = [
  ['G-EUOA', 'BAW', 'A319'],
  ['G-EUUA', 'BAW', 'A320'],
  ['D-AIMA', 'DLH', 'A388'],
].map(([registrationDisplay, airlineId, aircraftTypeCode]: any) => ({
  registrationDisplay,
  registrationKey: registrationDisplay.replace('-', ''),
  airlineId,
  aircraftTypeCode,
  status: 'active',
}));

export function entry(fields: Partial<EntryFields> = {}, savedAt = NOW): Entry {
  const all: EntryFields = {
    kind: 'spotted',
    registrationRaw: 'G-EUOA',
    airlineId: 'BAW',
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    observedAt: '2024-09-08T14:30:00+01:00',
    ...fields,
  };
  return createEntry({ id: randomUUID(), fields: all }, { now: () => savedAt, newId: randomUUID });
}

/** Three listed aircraft, and the user's entries, newest first. */
export function sources(...entries: Entry[]): AircraftSources {
  const sightings = new Map<string, Entry[]>();
  for (const one of entries) {
    sightings.set(one.registrationKey, [...(sightings.get(one.registrationKey) ?? []), one]);
  }
  return {
    sightings,
    findListed: (key) => FLEET.find(({ registrationKey }) => registrationKey === key),
    suggestListed: (typed) =>
      FLEET.filter(({ registrationKey }) => registrationKey.includes(typed)),
  };
}

export const draft = (chosen: Choices, start: Partial<Draft> = {}): Draft => ({
  ...startDraft({ id: randomUUID(), carried: { airportIcao: 'EGLL' }, ...start }),
  ...start,
  chosen,
});
