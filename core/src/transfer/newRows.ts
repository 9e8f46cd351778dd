import type { EntryFields } from '../entry/fields';
import type { ReadRow } from './rowReader';

const ROWS_PER_STEP = 256;

type Logged = EntryFields & { registrationKey: string };

// The wall clock stands for the time, since an unlisted place takes the offset of whichever
// phone imports it.
const sightingOf = (entry: EntryFields, key: string) =>
  `${key} ${entry.kind} ${entry.observedAt.slice(0, 16)} ${entry.airportIcao} ${entry.originIcao} ${entry.destIcao}`;

const detailsOf = (entry: EntryFields, sighting: string) =>
  `${sighting} ${entry.aircraftTypeCode} ${entry.airlineId} ${entry.flightNumber} ${entry.notes}`;

function add(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function take(counts: Map<string, number>, key: string): boolean {
  const count = counts.get(key);
  if (count) counts.set(key, count - 1);
  return Boolean(count);
}

/** The rows that the logbook lacks. Each of its entries accounts for one row at most. */
export function* findNewRows(
  rows: readonly ReadRow[],
  logged: readonly Logged[],
): Generator<number, ReadRow[]> {
  if (logged.length === 0) return [...rows];
  const sightings = new Map<string, number>();
  const details = new Map<string, number>();
  let count = 0;
  for (const entry of logged) {
    const sighting = sightingOf(entry, entry.registrationKey);
    add(sightings, sighting);
    add(details, detailsOf(entry, sighting));
    if (++count % ROWS_PER_STEP === 0) yield 1;
  }

  // Rows that match in every detail go first, so that after an interrupted import it is the
  // missing one of two repeats that is added.
  const unmatched: [ReadRow, string][] = [];
  for (const row of rows) {
    const sighting = sightingOf(row.fields, row.registrationKey);
    if (take(details, detailsOf(row.fields, sighting))) take(sightings, sighting);
    else unmatched.push([row, sighting]);
    if (++count % ROWS_PER_STEP === 0) yield 1;
  }
  return unmatched.filter(([, sighting]) => !take(sightings, sighting)).map(([row]) => row);
}
