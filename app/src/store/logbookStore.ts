import type { Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import { roomForEntries } from '@spotting/core/entry/freeLimit';
import type { NewEntry } from '@spotting/core/sync/edit';
import type { PhotoSize } from '@spotting/core/wire/photos';
import { create } from 'zustand';
import type { Change } from '../services/logbook/entryWriter';
import { isPastRestoring, type LocalEntry } from '../services/logbook/localEntry';
import type { OpenLogbook } from '../services/logbook/openLogbook';
import { getIsPro } from './sessionStore';

interface LogbookState {
  /** `switching` is between two accounts, while the screens stay up. */
  phase: 'loading' | 'openElsewhere' | 'failed' | 'switching' | 'ready';
  /** Why the phase is `failed`. */
  error?: string;
  open?: OpenLogbook;
  /** The entries that are not deleted, newest first. A new array after every change of any kind. */
  entries: readonly LocalEntry[];
  /** Signed out only: a free account's entries on this phone, which share the free limit. */
  leftBehind: number;
}

export const useLogbook = create<LogbookState>(() => ({
  phase: 'loading',
  entries: [],
  leftBehind: 0,
}));

/** Calls `listener` with each logbook that opens, starting with the one that is open now. */
export function onLogbookOpened(listener: (open: OpenLogbook, before?: OpenLogbook) => void): void {
  useLogbook.subscribe(
    ({ open }, before) => open && open !== before.open && listener(open, before.open),
  );
  const { open } = useLogbook.getState();
  if (open) listener(open);
}

type OnProgress = (share: number) => void;

export class FreeLimitError extends Error {}

function opened(): OpenLogbook {
  const { open } = useLogbook.getState();
  if (!open) throw new Error('The logbook is not open yet.');
  return open;
}

export const getEntry = (id: string): LocalEntry | undefined =>
  useLogbook.getState().open?.logbook.get(id);

/** Deleted entries are found too. */
export const useEntry = (id: string): LocalEntry | undefined => useLogbook(() => getEntry(id));

/** The entries of each aircraft, by registration key, newest first. */
export const getSightings = () => opened().index.sightings;

/** Whether the entry is the earliest of its aircraft. */
export const isFirstSighting = (entry: Entry): boolean =>
  useLogbook.getState().open?.index.isFirstSighting(entry) ?? false;

export function getRecentlyDeleted(): LocalEntry[] {
  const now = Date.now();
  return opened()
    .logbook.filter((entry) => entry.deletedAt && !isPastRestoring(entry, now))
    .sort((a, b) => Date.parse(b.deletedAt ?? '') - Date.parse(a.deletedAt ?? ''));
}

/** Entries, deleted or not, that were changed on two phones. */
export const getConflicts = (): LocalEntry[] =>
  [...opened().outbox.conflicted].flatMap((id) => getEntry(id) ?? []);

/** How many entries count toward the free limit. */
export function getCountedEntries(): number {
  const { entries, leftBehind } = useLogbook.getState();
  return entries.length + leftBehind;
}

export const getRoomForEntries = (): number => roomForEntries(getCountedEntries(), getIsPro());

function claimRoom(count: number): void {
  if (count > getRoomForEntries()) throw new FreeLimitError('The free logbook is full.');
}

// Each of these resolves once the change is stored, and rejects if it was not.

/** The photos' files must be stored first. An id that is already there is left alone. */
export async function addEntries(entries: readonly NewEntry[], onProgress?: OnProgress) {
  claimRoom(entries.filter(({ id }) => !getEntry(id)).length);
  await opened().writer.add(entries, onProgress);
}

/** `original` is the version that the editor opened. */
export const editEntry = async (original: Entry, fields: EntryFields, photoIds: string[]) =>
  opened().writer.edit(original, fields, photoIds);

export const deleteEntries = async (ids: readonly string[]) =>
  opened().writer.setDeleted(ids, true);

/** The caller checks the changed fields, and stores the files of added photos, first. */
export async function changeEntries(changes: readonly Change[], onProgress?: OnProgress) {
  claimRoom(
    changes.filter(({ id, deleted }) => deleted === false && getEntry(id)?.deletedAt).length,
  );
  await opened().writer.change(changes, onProgress);
}

export const eraseEntries = async (shown: readonly LocalEntry[]) => opened().writer.erase(shown);

export const restoreEntry = (id: string) => changeEntries([{ id, deleted: false }]);

/** Resolves to a function that brings the conflict back. */
export async function resolveConflict(entry: LocalEntry, chosen: Entry) {
  if (entry.deletedAt && !chosen.deletedAt) claimRoom(1);
  return opened().writer.resolveConflict(entry, chosen);
}

/** The photo's address on this phone, downloading it first if need be. */
export const loadPhoto = async (id: string, size: PhotoSize) => opened().loadPhoto(id, size);
