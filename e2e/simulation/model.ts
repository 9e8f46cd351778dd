import type { Entry } from '@spotting/core/entry/entry';

/** What a version says. Every simulated edit writes notes of its own. */
export const sayingOf = (entry: Entry) => (entry.deletedAt ? 'deleted' : entry.notes);

const labelOf = (entry: Entry) => entry.revisions?.at(-1) ?? 'original';

interface Save {
  label: string;
  saying: string | undefined;
  stamp: number;
}

/** What users were told was saved of one entry. It knows nothing of merging or the protocol. */
export class ModelEntry {
  readonly saves: Save[] = [];
  readonly photos = new Set<string>();
  /** Versions that a user had in front of them when they saved another. */
  private readonly replaced = new Set<string>();

  /** `owner` is an account id, or the name of the phone whose signed-out logbook holds it. */
  constructor(public owner: string) {}

  recordSave(saved: Entry, seen: Entry[] = []) {
    const label = labelOf(saved);
    this.saves.push({ label, saying: sayingOf(saved), stamp: Date.parse(saved.updatedAt) });
    for (const version of seen) if (labelOf(version) !== label) this.replaced.add(labelOf(version));
  }

  /** The latest save wins. With equal stamps, any one of them may. */
  get possibleWinners() {
    const latest = Math.max(...this.saves.map((save) => save.stamp));
    return this.saves.filter((save) => save.stamp === latest).map((save) => save.saying);
  }

  /** Each of these has to be the entry, or be on offer as a lost edit. */
  get unreplacedSayings() {
    const replaced = this.saves.filter((save) => this.replaced.has(save.label));
    // Two phones may save the same thing, as when both restore. Replacing the later replaces both.
    return this.saves
      .filter(
        ({ saying, stamp }) => !replaced.some((one) => one.saying === saying && one.stamp >= stamp),
      )
      .map((save) => save.saying);
  }
}
