import { LogbookTally } from '@spotting/core/tally/logbookTally';
import { newestFirst, reorder } from './entryOrder';
import type { LocalEntry } from './localEntry';
import type { EntryChange, Logbook } from './logbook';

const REBUILD_PAST_CHANGES = 200;

type Sightings = Map<string, LocalEntry[]>;

/** What screens read from a logbook. Each part is built on first use, then follows the changes. */
export class LogbookIndex {
  /** The entries that are not deleted, newest first. A new array after each change. */
  entries: readonly LocalEntry[];
  private builtTally?: LogbookTally;
  private builtSightings?: Sightings;

  constructor(logbook: Logbook) {
    this.entries = logbook.filter((entry) => !entry.deletedAt).sort(newestFirst);
    logbook.subscribe((changes) => this.follow(changes));
  }

  get tally(): LogbookTally {
    return (this.builtTally ??= new LogbookTally(this.entries));
  }

  /** The entries of each aircraft, by registration key, newest first. */
  get sightings(): ReadonlyMap<string, readonly LocalEntry[]> {
    if (!this.builtSightings) {
      this.builtSightings = new Map();
      for (const entry of this.entries) {
        const earlier = this.builtSightings.get(entry.registrationKey);
        if (earlier) earlier.push(entry);
        else this.builtSightings.set(entry.registrationKey, [entry]);
      }
    }
    return this.builtSightings;
  }

  private follow(changes: EntryChange[]): void {
    this.entries = reorder(this.entries, changes);
    if (changes.length > REBUILD_PAST_CHANGES) this.builtSightings = undefined;
    for (const change of changes) {
      if (change.before) this.builtTally?.remove(change.before);
      this.builtTally?.add(change.after);
      if (this.builtSightings) followSighting(this.builtSightings, change);
    }
  }
}

function followSighting(sightings: Sightings, { before, after }: EntryChange): void {
  for (const key of new Set([(before ?? after).registrationKey, after.registrationKey])) {
    const entries = (sightings.get(key) ?? []).filter((entry) => entry.id !== after.id);
    if (!after.deletedAt && after.registrationKey === key) entries.push(after);
    if (entries.length > 0) sightings.set(key, entries.sort(newestFirst));
    else sightings.delete(key);
  }
}
