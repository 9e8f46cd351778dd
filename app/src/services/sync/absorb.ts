import { entryOf, unlessEmpty, type Entry } from '@spotting/core/entry/entry';
import { lostEditsAmong } from '@spotting/core/sync/lostEdits';
import { mergeEntries } from '@spotting/core/sync/merge';
import { sameVersion } from '@spotting/core/sync/versions';
import type { PushResult } from '@spotting/core/wire/sync';
import type { LocalEntry } from '../logbook/localEntry';

// How a record changes when the server says what it holds.

function absorb(current: LocalEntry, held: Entry, conflict?: Entry): LocalEntry {
  const own = entryOf(current);
  const merged = mergeEntries(held, own);
  const rivals = [...(current.lostEdits ?? []), own, held, ...(conflict ? [conflict] : [])];
  const isKept = (photoId: string) => merged.photoIds.includes(photoId);
  const refused = Object.entries(current.refusedPhotos ?? {}).filter(([id]) => isKept(id));
  const synced = sameVersion(merged, held);
  return {
    ...merged,
    syncState: synced ? 'synced' : 'pending',
    baseUpdatedAt: synced ? undefined : held.updatedAt,
    unsentPhotoIds: unlessEmpty(current.unsentPhotoIds?.filter(isKept) ?? []),
    refusedPhotos: refused.length > 0 ? Object.fromEntries(refused) : undefined,
    lostEdits: unlessEmpty(lostEditsAmong(rivals, merged)),
  };
}

export function afterPull(current: LocalEntry | undefined, held: Entry): LocalEntry {
  if (!current) return Object.assign(held, { syncState: 'synced' as const });
  if (sameVersion(current, held)) return current;
  const absorbed = absorb(current, held);
  if (current.syncState === 'synced') return absorbed;
  // Only the answer to a push ends the wait, because only it names the photos that are missing.
  return { ...absorbed, syncState: 'pending', baseUpdatedAt: current.baseUpdatedAt };
}

/** `current` is later than `sent` when the user edited during the push; it then stays pending. */
export function afterPush(current: LocalEntry, sent: LocalEntry, result: PushResult): LocalEntry {
  if (result.status === 'refused') {
    return sameVersion(current, sent)
      ? { ...current, syncState: 'failed', syncError: result.reason }
      : current;
  }
  if (current === sent && !result.entry && !result.conflict) {
    return { ...current, syncState: 'synced', baseUpdatedAt: undefined };
  }
  return absorb(current, result.entry ?? entryOf(sent), result.conflict);
}
