import { entryOf, unlessEmpty, type Entry } from '@spotting/core/entry/entry';
import { isExpired } from '@spotting/core/sync/erase';

/**
 * An entry as this phone stores it. The queue is part of the record, because storage is atomic for
 * one key only: an entry can never be saved without being queued.
 */
export interface LocalEntry extends Entry {
  syncState: 'pending' | 'synced' | 'failed';
  /** Why the server refused it. */
  syncError?: string;
  /** While not synced: the server version that it was edited from. */
  baseUpdatedAt?: string;
  unsentPhotoIds?: string[];
  /** Photos that the server lacks and this phone cannot send, as they are on another. */
  missingPhotoIds?: string[];
  /** Why each of these photos could not be backed up, by id. */
  refusedPhotos?: Record<string, string>;
  /** Edits that lost a conflict, kept until the user chooses. */
  lostEdits?: Entry[];
}

export type BackupState = 'backedUp' | 'waiting' | 'photoMissing' | 'failed';

export const missingPhotoCountOf = (entry: LocalEntry): number =>
  entry.deletedAt ? 0 : (entry.missingPhotoIds?.length ?? 0);

/** An entry is backed up only when its photos are too. */
export function backupStateOf(entry: LocalEntry): BackupState {
  if (entry.syncState === 'failed' || entry.refusedPhotos) return 'failed';
  if (entry.syncState === 'pending' || entry.unsentPhotoIds) return 'waiting';
  return missingPhotoCountOf(entry) > 0 ? 'photoMissing' : 'backedUp';
}

export const backupErrorOf = (entry: LocalEntry): string | undefined =>
  entry.syncError ?? Object.values(entry.refusedPhotos ?? {})[0];

/** Whether the user has yet to choose between changes from two phones. */
export const hasConflict = (entry: LocalEntry): boolean =>
  Boolean(entry.lostEdits ?? entry.unseenPhotos);

/** The entry, then each edit that lost to it. */
export const versionsOf = (entry: LocalEntry): Entry[] => [
  entryOf(entry),
  ...(entry.lostEdits ?? []),
];

/** A deleted entry with a conflict stays restorable until the user has chosen. */
export const isPastRestoring = (entry: LocalEntry, now: number): boolean =>
  !hasConflict(entry) && (entry.erased ?? isExpired(entry, now));

/** The record of `version`, queued for upload, with what `previous` still had to send or show. */
export function queued(version: Entry, previous?: LocalEntry, newPhotoIds: string[] = []) {
  const toSend = new Set([
    ...(previous?.unsentPhotoIds ?? []),
    ...Object.keys(previous?.refusedPhotos ?? {}),
    ...newPhotoIds,
  ]);
  const record: LocalEntry = {
    ...version,
    syncState: 'pending',
    syncError: undefined,
    baseUpdatedAt: previous?.syncState === 'synced' ? previous.updatedAt : previous?.baseUpdatedAt,
    unsentPhotoIds: unlessEmpty(version.photoIds.filter((id) => toSend.has(id))),
    refusedPhotos: undefined,
    lostEdits: previous?.lostEdits,
  };
  return record;
}
