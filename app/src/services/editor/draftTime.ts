import type { EntryFields } from '@spotting/core/entry/fields';
import {
  observedAtInstant,
  toObservedAt,
  wallClockAt,
  type WallClock,
} from '@spotting/core/time/observedAt';
import { catalog } from '@spotting/data/catalog';
import { baseOf, openingWhen, sameWhen, whenOf, type Draft, type When } from './draft';

const STILL_NOW_MS = 3 * 60_000;
const HAS_OFFSET = /[+-]\d\d:\d\d$/;

/** Undefined for an unlisted place, which goes by the phone's clock. */
export const zoneOf = (airportIcao = '') => catalog.airport(airportIcao)?.timeZone;

/** What the clocks at an airport show at an instant. */
export const clockAt = (instant: number, airportIcao?: string): Required<WallClock> =>
  wallClockAt(instant, zoneOf(airportIcao));

export function draftTime(
  draft: Draft,
  airportIcao: string | undefined,
  now: number,
): Pick<EntryFields, 'observedAt' | 'dateOnly'> {
  const { observedAt, dateOnly, airportIcao: openedAt = airportIcao } = baseOf(draft);
  const when = whenOf(draft);
  if (observedAt && openedAt === airportIcao && sameWhen(when, openingWhen(draft))) {
    return { observedAt, dateOnly };
  }
  if (when === 'now') {
    return { observedAt: observedAtInstant(draft.begunAt ?? now, zoneOf(airportIcao)) };
  }
  return {
    observedAt: toObservedAt(when, zoneOf(airportIcao)),
    dateOnly: when.time ? undefined : true,
  };
}

/** When a draft dated "now" was begun, once that is long enough ago to be worth saying. */
export function heldSince(draft: Draft, now: number): number | undefined {
  const { begunAt = now } = draft;
  return whenOf(draft) === 'now' && now - begunAt >= STILL_NOW_MS ? begunAt : undefined;
}

/** Moving from "now" to another day leaves the time unknown, since the present one would be false. */
export function withDate(when: When, date: string, today: string): When {
  if (when !== 'now') return { ...when, date };
  return date === today ? 'now' : { date };
}

/** The airport's time when a photo was taken. A camera that gave no offset is taken at its word. */
const photoClock = (takenAt: string, airportIcao?: string): Required<WallClock> =>
  HAS_OFFSET.test(takenAt)
    ? clockAt(Date.parse(takenAt), airportIcao)
    : { date: takenAt.slice(0, 10), time: takenAt.slice(11, 16) };

/** The time of the first photo that has one, unless the entry already has a photo's time. */
export function offeredPhotoTime(
  draft: Draft,
  airportIcao: string | undefined,
): Required<WallClock> | undefined {
  const clocks = draft.photoIds
    .flatMap((id) => draft.photoTimes[id] ?? [])
    .map((takenAt) => photoClock(takenAt, airportIcao));
  return clocks.some((clock) => sameWhen(clock, whenOf(draft))) ? undefined : clocks[0];
}
