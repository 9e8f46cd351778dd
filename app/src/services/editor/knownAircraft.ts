import { aircraftKeyOf, isServiceSerial, OWN_ENTRY_HOLDS_MS } from '@spotting/core/entry/aircraft';
import type { Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import { UNLISTED } from '@spotting/core/reference/records';
import type { AircraftLookup, ListedAircraft } from '@spotting/core/register/aircraftLookup';

/** Where the editor learns about a registration. */
export interface AircraftSources {
  /** The user's entries of each registration, by its key, newest first. */
  sightings: ReadonlyMap<string, readonly Entry[]>;
  lookup: Pick<AircraftLookup, 'find' | 'suggest' | 'neighbours'>;
}

export type Identity = Pick<EntryFields, 'airlineId' | 'operatorName' | 'aircraftTypeCode'>;

/** What one source says of a registration. */
export interface KnownAircraft extends Identity, Pick<EntryFields, 'constructionNumber'> {
  key: string;
  /** The lists' spelling, else the user's own. */
  registration: string;
  timesSeen: number;
  /** When the user logged it so. What the lists say has none. */
  loggedAt?: string;
  source?: ListedAircraft['source'];
}

/** The moments that count: now, and the day that the draft is about if that is another. */
export interface Moment {
  now: number;
  date?: string;
}

export const operatorOf = (one: Partial<Identity>): string =>
  one.airlineId || one.operatorName || '';

export const isSameIdentity = (a: Partial<Identity>, b: Partial<Identity>): boolean =>
  a.aircraftTypeCode === b.aircraftTypeCode && operatorOf(a) === operatorOf(b);

const gapBetween = (entry: Entry, instant: number) =>
  Math.abs(Date.parse(entry.observedAt) - instant);

/** Of each aircraft that has had the registration, the entry nearest to `instant`. */
function nearestEntries(entries: readonly Entry[], instant: number): Entry[] {
  const nearest = new Map<string | undefined, Entry>();
  const isTyped = (entry: Entry) => entry.aircraftTypeCode !== UNLISTED;
  for (const entry of entries.some(isTyped) ? entries.filter(isTyped) : entries) {
    const key = aircraftKeyOf(entry);
    const rival = nearest.get(key);
    if (!rival || gapBetween(entry, instant) < gapBetween(rival, instant)) nearest.set(key, entry);
  }
  return [...nearest.values()];
}

/** The user's entry, with the gaps that a list can fill filled. "No airline" is no gap. */
function completed(own: Entry, listed: ListedAircraft | undefined) {
  const { airlineId, operatorName, aircraftTypeCode, constructionNumber } = own;
  if (listed && aircraftTypeCode === UNLISTED) {
    return operatorOf(own) ? { ...listed, airlineId, operatorName } : listed;
  }
  const twin = listed?.aircraftTypeCode === aircraftTypeCode ? listed : undefined;
  return {
    airlineId,
    operatorName,
    aircraftTypeCode,
    constructionNumber: constructionNumber || twin?.constructionNumber,
  };
}

/** Each different thing that the logbook and the lists say of a registration, most trusted first. */
export function versionsOf(
  key: string,
  sources: AircraftSources,
  { now, date }: Moment = { now: Date.now() },
): KnownAircraft[] {
  const entries = sources.sightings.get(key) ?? [];
  const listed = sources.lookup.find(key);
  const registration = listed[0]?.registrationDisplay ?? entries[0]?.registrationRaw ?? key;
  const about = { key, registration, timesSeen: entries.length };
  if (entries.length === 0) return listed.map((one) => ({ ...one, ...about }));

  const instant = Date.parse(date ?? '') || now;
  const holding: KnownAircraft[] = [];
  const outdated: KnownAircraft[] = [];
  for (const entry of nearestEntries(entries, instant)) {
    const isRecent =
      Math.min(gapBetween(entry, now), gapBetween(entry, instant)) < OWN_ENTRY_HOLDS_MS;
    const own = { ...completed(entry, listed[0]), ...about, loggedAt: entry.observedAt };
    (isRecent ? holding : outdated).push(own);
  }
  // A register that names no operator does not contradict an entry that does.
  const addsNothing = (one: ListedAircraft) =>
    !operatorOf(one) &&
    [...holding, ...outdated].some((own) => own.aircraftTypeCode === one.aircraftTypeCode);
  const others = listed.filter((one) => !addsNothing(one)).map((one) => ({ ...one, ...about }));
  return [...holding, ...others, ...outdated].filter(
    (one, at, all) => all.findIndex((other) => isSameIdentity(one, other)) === at,
  );
}

/** The version to fill a form with. A serial is no fact until it is clear whose it is. */
export function factAmong(
  versions: KnownAircraft[],
  chosen: Partial<Identity> = {},
): KnownAircraft | undefined {
  const [best] = versions;
  if (!best || !isServiceSerial(best.key)) return best;
  const operator = operatorOf(chosen) || operatorOf(best);
  const fitting = versions.filter((one) => [operator, ''].includes(operatorOf(one)));
  return operatorOf(chosen) || fitting.length === versions.length ? fitting[0] : undefined;
}

export const knownAircraft = (key: string, sources: AircraftSources): KnownAircraft | undefined =>
  factAmong(versionsOf(key, sources));
