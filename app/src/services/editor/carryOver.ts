import { dayOf, type Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import type { Carried, Draft } from './draft';
import { clockAt } from './draftTime';

const HOUR = 3_600_000;
/** Older than this, an entry is being copied from notes or photos, and is not a late one. */
const CATCHING_UP_AFTER = 12 * HOUR;

/** Of the entries (newest first) dated today at their own place, the one that was logged last. */
function lastOfToday(entries: readonly Entry[], now: number): Entry | undefined {
  const earliestToday = new Date(now - 12 * HOUR).toISOString().slice(0, 10);
  const todayAt = new Map<string, string>();
  let last: Entry | undefined;
  for (const entry of entries) {
    if (dayOf(entry) < earliestToday) break;
    const today = todayAt.get(entry.airportIcao) ?? clockAt(now, entry.airportIcao).date;
    todayAt.set(entry.airportIcao, today);
    if (dayOf(entry) === today && entry.createdAt > (last?.createdAt ?? '')) last = entry;
  }
  return last;
}

/** What a new entry starts with when the editor opens. */
export function carriedToday(
  entries: readonly Entry[],
  homeAirportIcao: string | undefined,
  now: number,
): Carried {
  const last = lastOfToday(entries, now);
  return { kind: last?.kind ?? 'spotted', airportIcao: last?.airportIcao ?? homeAirportIcao };
}

/** What "Save and next" hands on. A past day stays, so that a day's notes are dated only once. */
export function carriedAfter(draft: Draft, saved: EntryFields, now: number): Carried {
  const isUsersDate = draft.chosen.when !== undefined || draft.carried.date !== undefined;
  const isPast = now - Date.parse(saved.observedAt) > CATCHING_UP_AFTER;
  return {
    kind: saved.kind,
    airportIcao: saved.airportIcao,
    date: isUsersDate && isPast ? dayOf(saved) : undefined,
  };
}
