import { entryOf, unlessEmpty } from '@spotting/core/entry/entry';
import { mergeEntries } from '@spotting/core/sync/merge';
import { lostEditsAmong } from '@spotting/core/sync/lostEdits';
import { queued, type LocalEntry } from './localEntry';
import type { Logbook } from './logbook';

/** Queues the entries in another logbook, merged with any that it has already. */
export async function copyEntries(entries: readonly LocalEntry[], to: Logbook): Promise<void> {
  await to.update(entries, (current, moved) => {
    if (!current) return { ...queued(moved, moved), baseUpdatedAt: undefined };
    const versions = [entryOf(current), entryOf(moved)] as const;
    const merged = mergeEntries(...versions);
    const lost = [...(current.lostEdits ?? []), ...(moved.lostEdits ?? []), ...versions];
    return {
      ...queued(merged, current, moved.unsentPhotoIds),
      lostEdits: unlessEmpty(lostEditsAmong(lost, merged)),
    };
  });
}
