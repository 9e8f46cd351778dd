import type { Catalog } from '../reference/catalog';
import { observedAtInstant, toObservedAt, utcOffsetOf } from '../time/observedAt';
import {
  checkEntryFields,
  type EntryFields,
  type EntryKind,
  type EveryField,
  type FieldProblems,
} from './fields';

/** One change to many entries. */
export type BulkChange =
  /** Where the offset differs, `keep` says whether the clock time or the moment stays the same. */
  | { of: 'airport'; airportIcao: string; keep: 'clock' | 'moment' }
  | { of: 'date'; date: string }
  | { of: 'times'; minutes: number }
  | { of: 'kind'; kind: EntryKind }
  | { of: 'operator'; airlineId?: string; operatorName?: string }
  | { of: 'type'; aircraftTypeCode: string };

type Airports = Pick<Catalog, 'airport'>;

// An `observedAt` is its date and minute, then any seconds, then its offset.
const MINUTE_END = 16;
const OFFSET = /Z$|[+-]\d\d:\d\d$/;

const clockOf = (observedAt: string) => observedAt.replace(OFFSET, '');

function offsetAt(clock: string, timeZone: string | undefined): string {
  const time = clock.slice(11, MINUTE_END);
  return utcOffsetOf(toObservedAt({ date: clock.slice(0, 10), time }, timeZone));
}

/** The entry's time with its date and minute replaced. An unlisted place keeps its own offset. */
function retimed({ observedAt, airportIcao }: EntryFields, minute: string, airports: Airports) {
  if (observedAt.startsWith(minute)) return observedAt;
  const clock = minute + clockOf(observedAt).slice(MINUTE_END);
  const zone = airports.airport(airportIcao)?.timeZone;
  return clock + (zone ? offsetAt(clock, zone) : utcOffsetOf(observedAt));
}

function movedTime(entry: EntryFields, zone: string | undefined, keep: 'clock' | 'moment') {
  const clock = clockOf(entry.observedAt);
  const offset = offsetAt(clock, zone);
  if (offset === utcOffsetOf(entry.observedAt)) return entry.observedAt;
  if (keep === 'clock' || entry.dateOnly) return clock + offset;
  const there = observedAtInstant(Date.parse(entry.observedAt), zone);
  return there.slice(0, MINUTE_END) + clock.slice(MINUTE_END) + utcOffsetOf(there);
}

/** The fields that `change` gives one entry. */
export function changedFields(
  entry: EntryFields,
  change: BulkChange,
  airports: Airports,
): Partial<EveryField> {
  switch (change.of) {
    case 'airport': {
      const { airportIcao, keep } = change;
      if (airportIcao === entry.airportIcao) return {};
      const zone = airports.airport(airportIcao)?.timeZone;
      return { airportIcao, observedAt: movedTime(entry, zone, keep) };
    }
    case 'date': {
      const minute = change.date + entry.observedAt.slice(10, MINUTE_END);
      return { observedAt: retimed(entry, minute, airports) };
    }
    case 'times': {
      if (entry.dateOnly) return {};
      const shown = Date.parse(`${entry.observedAt.slice(0, MINUTE_END)}:00Z`);
      const minute = new Date(shown + change.minutes * 60_000).toISOString().slice(0, MINUTE_END);
      return { observedAt: retimed(entry, minute, airports) };
    }
    case 'kind':
      return { kind: change.kind };
    case 'operator':
      return { airlineId: change.airlineId, operatorName: change.operatorName };
    case 'type':
      return { aircraftTypeCode: change.aircraftTypeCode };
  }
}

/** The first entry whose time would depend on `keep`, with its time if the moment is kept. */
export function firstAcrossZones<Entry extends EntryFields>(
  entries: readonly Entry[],
  airportIcao: string,
  airports: Airports,
): { entry: Entry; sameMoment: string } | undefined {
  const zone = airports.airport(airportIcao)?.timeZone;
  const entry = entries.find(
    (it) =>
      !it.dateOnly &&
      it.airportIcao !== airportIcao &&
      movedTime(it, zone, 'clock') !== it.observedAt,
  );
  return entry && { entry, sameMoment: movedTime(entry, zone, 'moment') };
}

export interface BulkPlan<Entry> {
  /** Only for the entries that would change. */
  changes: { id: string; fields: Partial<EveryField> }[];
  /** The entries that the change would make invalid. If there are any, nothing should be written. */
  refused: { entry: Entry; problems: FieldProblems }[];
}

/** Checks the change against every entry, yielding its progress. */
export function* planBulkChange<Entry extends EntryFields & { id: string }>(
  entries: readonly Entry[],
  change: BulkChange,
  airports: Airports,
  now: number,
): Generator<number, BulkPlan<Entry>> {
  const plan: BulkPlan<Entry> = { changes: [], refused: [] };
  for (const [at, entry] of entries.entries()) {
    yield at / entries.length;
    const fields = changedFields(entry, change, airports);
    const names = Object.keys(fields) as (keyof EveryField)[];
    if (names.every((name) => fields[name] === entry[name])) continue;
    const { problems } = checkEntryFields({ ...entry, ...fields }, now);
    if (problems) plan.refused.push({ entry, problems });
    else plan.changes.push({ id: entry.id, fields });
  }
  return plan;
}
