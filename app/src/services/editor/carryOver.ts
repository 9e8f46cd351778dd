import { dayOf, type Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import { offsetAtInstant } from '@spotting/core/time/zoneOffset';
import type { Carried, Draft } from './draft';
import { clockAt, zoneOf } from './draftTime';

const HOUR = 3_600_000;
/** Older than this, an entry is being copied from notes or photos, and is not a late one. */
const CATCHING_UP_AFTER = 12 * HOUR;
const LONGEST_TRIP = 14 * 24 * HOUR;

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

/** The last place of the past two weeks that `isHere`. A flight leaves you where it landed. */
function lastPlace(entries: readonly Entry[], now: number, isHere: (icao: string) => boolean) {
  for (const { observedAt, kind, airportIcao, destIcao } of entries) {
    if (now - Date.parse(observedAt) > LONGEST_TRIP) break;
    const place = (kind === 'flown' && destIcao) || airportIcao;
    if (zoneOf(place) && isHere(place)) return place;
  }
  return undefined;
}

/** What a new entry starts with. A phone that is not on home time is probably away from home. */
export function carriedToday(
  entries: readonly Entry[],
  home: string | undefined,
  now: number,
  phoneZone?: string,
): Carried {
  const last = lastOfToday(entries, now);
  if (last) return { kind: last.kind, airportIcao: last.airportIcao, placeName: last.placeName };

  const phoneOffset = offsetAtInstant(now, phoneZone);
  const isHere = (icao: string) => offsetAtInstant(now, zoneOf(icao)) === phoneOffset;
  if (!home || isHere(home)) return { kind: 'spotted', airportIcao: home };
  const away = lastPlace(entries, now, isHere);
  return { kind: 'spotted', airportIcao: away ?? home, isDoubtful: away ? undefined : true };
}

/** What "Save and next" hands on. A past day stays, so that a day's notes are dated only once. */
export function carriedAfter(draft: Draft, saved: EntryFields, now: number): Carried {
  const isUsersDate = draft.chosen.when !== undefined || draft.carried.date !== undefined;
  const isPast = now - Date.parse(saved.observedAt) > CATCHING_UP_AFTER;
  return {
    kind: saved.kind,
    airportIcao: saved.airportIcao,
    placeName: saved.placeName,
    date: isUsersDate && isPast ? dayOf(saved) : undefined,
  };
}
