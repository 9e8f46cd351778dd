import {
  aircraftKeyOf,
  airframeKeyOf,
  isServiceSerial,
  isUnidentified,
  type Identified,
} from '@spotting/core/entry/aircraft';
import type { Entry } from '@spotting/core/entry/entry';
import { LogbookTally } from '@spotting/core/tally/logbookTally';
import { EntryGroups } from './entryGroups';
import { newestFirst, reorder } from './entryOrder';
import type { LocalEntry } from './localEntry';
import type { EntryChange, Logbook } from './logbook';

const REBUILD_PAST_CHANGES = 200;

const identifiedKey = (entry: Entry) => (isUnidentified(entry) ? undefined : entry.registrationKey);

/** What screens read from a logbook. Each part is built on first use, then follows the changes. */
export class LogbookIndex {
  /** The entries that are not deleted, newest first. A new array after each change. */
  entries: readonly LocalEntry[];
  private builtTally?: LogbookTally;
  private registrations?: EntryGroups;
  private airframes?: EntryGroups;

  constructor(logbook: Pick<Logbook, 'filter' | 'subscribe'>) {
    this.entries = logbook.filter((entry) => !entry.deletedAt).sort(newestFirst);
    logbook.subscribe((changes) => this.follow(changes));
  }

  get tally(): LogbookTally {
    return (this.builtTally ??= new LogbookTally(this.entries));
  }

  /** The entries of each registration, by its key, newest first. `UNKNOWN` has none. */
  get sightings(): ReadonlyMap<string, readonly LocalEntry[]> {
    return (this.registrations ??= new EntryGroups(this.entries, identifiedKey)).byKey;
  }

  /** The entries of one aircraft, newest first. */
  sightingsOf(aircraft: Identified): readonly LocalEntry[] {
    const alike = this.sightings.get(aircraft.registrationKey) ?? [];
    if (!isServiceSerial(aircraft.registrationKey)) return alike;
    const key = aircraftKeyOf(aircraft);
    return alike.filter((entry) => aircraftKeyOf(entry) === key);
  }

  /** Whether no entry of this aircraft is dated earlier. */
  isFirstSighting(entry: Entry): boolean {
    return this.sightingsOf(entry).at(-1)?.id === entry.id;
  }

  /** The aircraft's other entries, and those of its airframe under other registrations. */
  otherSightings(entry: Entry): LocalEntry[] {
    const own = this.sightingsOf(entry);
    const isSameType = (other: Entry) => other.aircraftTypeCode === entry.aircraftTypeCode;
    // A spotter notes the construction number once, not at every sighting.
    const airframe = [entry, ...own.filter(isSameType)].map(airframeKeyOf).find(Boolean);
    const found = new Set(own);
    for (const twin of airframe ? this.entriesOfAirframe(airframe) : []) {
      if (found.has(twin)) continue;
      for (const other of this.sightingsOf(twin).filter(isSameType)) {
        if ((airframeKeyOf(other) ?? airframe) === airframe) found.add(other);
      }
    }
    return [...found].filter(({ id }) => id !== entry.id).sort(newestFirst);
  }

  private entriesOfAirframe(key: string): readonly LocalEntry[] {
    return (this.airframes ??= new EntryGroups(this.entries, airframeKeyOf)).byKey.get(key) ?? [];
  }

  private follow(changes: EntryChange[]): void {
    this.entries = reorder(this.entries, changes);
    if (changes.length > REBUILD_PAST_CHANGES) this.registrations = this.airframes = undefined;
    for (const change of changes) {
      if (change.before) this.builtTally?.remove(change.before);
      this.builtTally?.add(change.after);
      this.registrations?.follow(change);
      this.airframes?.follow(change);
    }
  }
}
