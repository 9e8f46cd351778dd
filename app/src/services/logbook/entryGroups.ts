import { newestFirst } from './entryOrder';
import type { LocalEntry } from './localEntry';
import type { EntryChange } from './logbook';

/** Entries grouped by a key, each group newest first. An entry with no key is in no group. */
export class EntryGroups {
  readonly byKey = new Map<string, LocalEntry[]>();

  constructor(
    newestEntriesFirst: readonly LocalEntry[],
    private readonly keyOf: (entry: LocalEntry) => string | undefined,
  ) {
    for (const entry of newestEntriesFirst) {
      const key = keyOf(entry);
      if (key === undefined) continue;
      const later = this.byKey.get(key);
      if (later) later.push(entry);
      else this.byKey.set(key, [entry]);
    }
  }

  /** A group that changes becomes a new array, so that screens notice. */
  follow({ before, after }: EntryChange): void {
    const newKey = this.keyOf(after);
    for (const key of new Set([before && this.keyOf(before), newKey])) {
      if (key === undefined) continue;
      const entries = (this.byKey.get(key) ?? []).filter((entry) => entry.id !== after.id);
      if (!after.deletedAt && key === newKey) entries.push(after);
      if (entries.length > 0) this.byKey.set(key, entries.sort(newestFirst));
      else this.byKey.delete(key);
    }
  }
}
