import { isUnidentified } from '../entry/aircraft';
import { dayOf, type Entry } from '../entry/entry';
import type { EntryKind } from '../entry/fields';

export type KindCounts = Record<EntryKind, number>;

function count(counts: Map<string, number>, key: string | undefined, step: number): void {
  if (key === undefined) return;
  const total = (counts.get(key) ?? 0) + step;
  if (total > 0) counts.set(key, total);
  else counts.delete(key);
}

/** Running totals of the entries that are not deleted, so that a save never rereads the logbook. */
export class LogbookTally {
  readonly entries: KindCounts = { spotted: 0, flown: 0 };
  /** By registration key, without the aircraft that were not identified. */
  readonly registrations = new Map<string, KindCounts>();
  readonly airlines = new Map<string, number>();
  readonly aircraftTypes = new Map<string, number>();
  readonly airports = new Map<string, number>();
  readonly days = new Map<string, number>();

  constructor(entries: Iterable<Entry> = []) {
    for (const entry of entries) this.add(entry);
  }

  get entryCount(): number {
    return this.entries.spotted + this.entries.flown;
  }

  add(entry: Entry): void {
    this.apply(entry, 1);
  }

  remove(entry: Entry): void {
    this.apply(entry, -1);
  }

  private apply(entry: Entry, step: 1 | -1): void {
    if (entry.deletedAt) return;
    this.entries[entry.kind] += step;
    if (!isUnidentified(entry)) this.countSighting(entry, step);
    count(this.airlines, entry.airlineId, step);
    count(this.aircraftTypes, entry.aircraftTypeCode, step);
    count(this.airports, entry.airportIcao, step);
    count(this.days, dayOf(entry), step);
  }

  private countSighting({ registrationKey, kind }: Entry, step: 1 | -1): void {
    const sightings = this.registrations.get(registrationKey) ?? { spotted: 0, flown: 0 };
    sightings[kind] += step;
    if (sightings.spotted + sightings.flown > 0) this.registrations.set(registrationKey, sightings);
    else this.registrations.delete(registrationKey);
  }
}
