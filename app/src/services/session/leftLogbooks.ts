import { z } from 'zod';
import { readDrafts } from '../editor/draftShelf';
import { Logbook, SIGNED_OUT_OWNER } from '../logbook/logbook';
import { keptBoard } from '../live/keptBoard';
import { contentsOf, type LogbookContents } from '../logbook/logbookContents';
import { deviceStorage, storedKeys } from '../storage/deviceStorage';
import { storedValue } from '../storage/storedValue';

// What accounts left on this phone when they signed out.

const departureSchema = z.object({ displayName: z.string(), wasPro: z.boolean() });

/** Absent for an account that signed out of 0.1.0. */
export const storedDeparture = (userId: string) =>
  storedValue(`session/left/${userId}`, departureSchema);

export interface LeftLogbook extends LogbookContents {
  userId: string;
  displayName?: string;
}

const OWNER_IN_KEY = /^logbook\/([^/]+)\/entries\/|^drafts\/([^/]+)$/;

/** The accounts with entries or drafts on this phone, but for the one that is signed in. */
export async function leftOwnerIds(currentId: string | undefined): Promise<string[]> {
  const owners = (await storedKeys()).flatMap((key) => {
    const found = OWNER_IN_KEY.exec(key);
    return found?.[1] ?? found?.[2] ?? [];
  });
  return [...new Set(owners)].filter((id) => id !== SIGNED_OUT_OWNER && id !== currentId);
}

export async function readLeftLogbook(userId: string): Promise<LeftLogbook> {
  const logbook = await Logbook.open(deviceStorage, userId);
  return {
    ...contentsOf(logbook, await readDrafts(userId), Date.now()),
    userId,
    displayName: (await storedDeparture(userId).read())?.displayName,
  };
}

/**
 * The entries of the fullest free account that has signed out. The signed-out logbook may be
 * adopted by it, so the two share one free limit.
 */
export async function countLeftByFreeAccount(): Promise<number> {
  let most = 0;
  for (const userId of await leftOwnerIds(undefined)) {
    if ((await storedDeparture(userId).read())?.wasPro !== false) continue;
    most = Math.max(most, (await readLeftLogbook(userId)).entries);
  }
  return most;
}

/** Removes every value that is stored for an account, once its logbook has been released. */
export async function forgetAccount(userId: string, { keepEntries }: { keepEntries: boolean }) {
  const isKept = (key: string) => keepEntries && key.startsWith('damaged/');
  const keys = (await storedKeys()).filter((key) => key.includes(userId) && !isKept(key));
  if (keys.length > 0) await deviceStorage.removeMany(keys);
  if ((await keptBoard.read())?.userId === userId) await keptBoard.erase();
}
