import { entryOf, unlessEmpty } from '@spotting/core/entry/entry';
import { mergeEntries } from '@spotting/core/sync/merge';
import { lostEditsAmong } from '@spotting/core/sync/lostEdits';
import { queued } from './localEntry';
import type { Logbook } from './logbook';

/** Copies first and erases after, so a move that is cut short loses nothing and can be rerun. */
export async function moveEntries(from: Logbook, to: Logbook): Promise<void> {
  if (from.size === 0) return;
  await to.update(from.filter(), (current, moved) => {
    if (!current) return { ...queued(moved, moved), baseUpdatedAt: undefined };
    const versions = [entryOf(current), entryOf(moved)] as const;
    const merged = mergeEntries(...versions);
    const lost = [...(current.lostEdits ?? []), ...(moved.lostEdits ?? []), ...versions];
    return {
      ...queued(merged, current, moved.unsentPhotoIds),
      lostEdits: unlessEmpty(lostEditsAmong(lost, merged)),
    };
  });
  await from.erase();
}
