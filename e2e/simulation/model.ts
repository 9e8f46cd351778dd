import type { Entry } from '@spotting/core/entry/entry';

/** Something that a user said of an entry, and the stamp of the save that said it. */
interface Saying<Value> {
  value: Value;
  stamp: number;
}

const stampOf = (entry: Entry) => Date.parse(entry.updatedAt);

function latestOf<Value>(sayings: Saying<Value>[]) {
  const latest = Math.max(...sayings.map(({ stamp }) => stamp));
  return sayings.filter(({ stamp }) => stamp === latest).map(({ value }) => value);
}

/** One thing about an entry that users decide, such as its notes. */
class Decision<Value> {
  readonly said: Saying<Value>[] = [];
  /** What a user had in front of them when they said something else. */
  private readonly replaced: Saying<Value>[] = [];

  constructor(readonly valueIn: (version: Entry) => Value) {}

  record(saved: Entry, seen: Entry[]) {
    const value = this.valueIn(saved);
    this.said.push({ value, stamp: stampOf(saved) });
    for (const version of seen) {
      const old = this.valueIn(version);
      if (old !== value) this.replaced.push({ value: old, stamp: stampOf(version) });
    }
  }

  /** With equal stamps, any one of them may win. */
  get latest() {
    return latestOf(this.said);
  }

  /** Each of these has to hold, or be on offer. Replacing a value replaces its earlier sayings. */
  get unreplaced() {
    return this.said
      .filter(
        ({ value, stamp }) =>
          !this.replaced.some((one) => one.value === value && one.stamp >= stamp),
      )
      .map(({ value }) => value);
  }
}

export type Decided = 'notes' | 'deleted' | 'cover';

/** What users were told was saved of one entry. It knows nothing of merging or the protocol. */
export class ModelEntry {
  /** Every simulated edit of the fields writes notes of its own. */
  readonly notes = new Decision((version) => version.notes);
  readonly deleted = new Decision((version) => Boolean(version.deletedAt));
  readonly cover = new Decision((version) => version.photoIds[0]);
  readonly photos = new Set<string>();
  /** The versions that somebody had in front of them when they deleted the entry. */
  readonly knowinglyDeleted: Entry[] = [];
  wasErased = false;
  private readonly saves: Saying<{ version: Entry; decided: Decided[] }>[] = [];

  /** `owner` is an account id, or the name of the phone whose signed-out logbook holds it. */
  constructor(public owner: string) {}

  recordSave(saved: Entry, seen: Entry[], decided: Decided[]) {
    this.saves.push({ value: { version: saved, decided }, stamp: stampOf(saved) });
    for (const name of decided) this[name].record(saved, seen);
    if (saved.deletedAt) this.knowinglyDeleted.push(...seen);
    this.wasErased ||= Boolean(saved.erased);
  }

  hasSaveJustBefore(saved: Entry) {
    return this.saves.some(({ stamp }) => [1, 2].includes(stampOf(saved) - stamp));
  }

  get latestSaves() {
    return latestOf(this.saves);
  }
}
