import type { Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import type { ListedAircraft } from '@spotting/core/register/aircraftLookup';
import { createEntry } from '@spotting/core/sync/edit';
import { randomUUID } from 'expo-crypto';
import { startDraft, type Choices, type Draft } from '../draft';
import type { AircraftSources } from '../knownAircraft';

export const NOW = Date.parse('2024-09-10T13:05:30Z');

const LISTED: ListedAircraft[] = [
  ['G-EUOA', 'BAW', 'A319'],
  ['G-EUUA', 'BAW', 'A320'],
  ['D-AIMA', 'DLH', 'A388'],
  ['D-ABYA', 'DLH', 'B748'],
  ['G-EUPD', 'EZY', 'A319'],
  ['PH-BXV', 'KLM', 'B738'],
  ['PH-BXW', 'KLM', 'B738'],
  ['N504DN', 'DAL', 'A359'],
  ['N4122D', undefined, 'P28A'],
  ['OO-ABC', undefined, 'C172', '17201'],
  ['301', 'IAF', 'F16'],
  ['301', 'HAF', 'MIR2'],
].map(([registrationDisplay, airlineId, aircraftTypeCode, constructionNumber]: any) => ({
  registrationDisplay,
  registrationKey: registrationDisplay.replace('-', ''),
  airlineId,
  aircraftTypeCode,
  constructionNumber,
  source: 'loaded',
}));

const matching = (pattern: string) =>
  LISTED.filter(({ registrationKey }) => registrationKey.match(pattern.replaceAll('?', '.')));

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

/** A few listed aircraft, and the user's entries, newest first. */
export function sources(...entries: Entry[]): AircraftSources {
  const sightings = new Map<string, Entry[]>();
  for (const one of entries) {
    sightings.set(one.registrationKey, [...(sightings.get(one.registrationKey) ?? []), one]);
  }
  return {
    sightings,
    lookup: {
      find: (key) => LISTED.filter(({ registrationKey }) => registrationKey === key),
      suggest: (typed) => matching(typed),
      neighbours: (key) => matching(`^${key.slice(0, -2)}..$`),
    },
  };
}

export const draft = (chosen: Choices, start: Partial<Draft> = {}): Draft => ({
  ...startDraft({ id: randomUUID(), carried: { airportIcao: 'EGLL' }, ...start }),
  ...start,
  chosen,
});
