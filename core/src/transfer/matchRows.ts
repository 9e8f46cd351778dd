import type { Entry } from '../entry/entry';
import type { EntryFields } from '../entry/fields';
import { UNKNOWN } from '../entry/registration';
import { UNLISTED } from '../reference/records';
import type { ReadRow } from './row/rowReader';
import { differenceOf, type RowDifference } from './rowDifference';

const ROWS_PER_STEP = 256;
const PLACE_WORDS = /^(?:Place|From|To): .*/gm;

type Logged = EntryFields & Pick<Entry, 'id' | 'registrationKey' | 'createdAt' | 'updatedAt'>;

export interface RowMatch {
  /** The rows that the logbook lacks. */
  newRows: ReadRow[];
  /** The entry that each other row already is. */
  entryIds: Map<ReadRow, string>;
  /** Those of them that say something else than their entry. */
  differences: RowDifference[];
}

// The wall clock stands for the time, since an unlisted place takes the offset of whichever
// phone imports it.
const clockOf = (entry: EntryFields) => `${entry.kind} ${entry.observedAt.slice(0, 16)}`;
const placesOf = ({ airportIcao, placeName, originIcao, destIcao }: EntryFields) =>
  `${airportIcao === UNLISTED ? placeName : airportIcao} ${originIcao} ${destIcao}`;
const sightingOf = (entry: EntryFields, key: string) =>
  `${key} ${clockOf(entry)} ${placesOf(entry)}`;

interface Pass {
  /** What a row and its entry have in common. */
  sign: (fields: EntryFields, key: string) => string | undefined;
  /** It looks for an entry that was corrected after it was imported. */
  editedOnly?: boolean;
  /** It looks for an aircraft that was identified after it was imported. */
  unknownOnly?: boolean;
}

/** Closest first, so that after an interrupted import it is the missing one of two repeats that is added. */
const PASSES: Pass[] = [
  {
    sign: (entry, key) =>
      `${sightingOf(entry, key)} ${entry.aircraftTypeCode} ${entry.airlineId} ${entry.flightNumber} ${entry.notes}`,
  },
  { sign: sightingOf },
  // A place that was unclear has the row's own words in the notes, whatever it was taken for.
  {
    sign(entry, key) {
      const words = entry.notes?.match(PLACE_WORDS);
      return words ? `${key} ${clockOf(entry)} ${words.join()}` : undefined;
    },
  },
  { sign: (entry, key) => `${key} ${clockOf(entry)}`, editedOnly: true },
  {
    sign: (entry, key) => `${key} ${entry.kind} ${Date.parse(entry.observedAt)}`,
    editedOnly: true,
  },
  { sign: (entry) => `${clockOf(entry)} ${placesOf(entry)}`, editedOnly: true, unknownOnly: true },
];

const isEdited = (entry: Logged) => entry.updatedAt !== entry.createdAt;

/** Finds the entry that each row already is. An entry accounts for one row at most. */
export function* matchRows(
  rows: readonly ReadRow[],
  logged: readonly Logged[],
): Generator<number, RowMatch> {
  const match: RowMatch = { newRows: [...rows], entryIds: new Map(), differences: [] };
  const keys = new Set(rows.map((row) => row.registrationKey));
  const free = new Set(
    logged.filter((entry) => keys.has(entry.registrationKey) || isEdited(entry)),
  );
  let count = 0;

  for (const { sign, editedOnly, unknownOnly } of PASSES) {
    if (match.newRows.length === 0 || free.size === 0) break;
    const alike = new Map<string | undefined, Logged[]>();
    for (const entry of free) {
      const signature =
        !editedOnly || isEdited(entry) ? sign(entry, entry.registrationKey) : undefined;
      if (signature && !alike.get(signature)?.push(entry)) alike.set(signature, [entry]);
      if (++count % ROWS_PER_STEP === 0) yield 1;
    }
    if (alike.size === 0) continue;

    const unmatched: ReadRow[] = [];
    for (const row of match.newRows) {
      const isSought = !unknownOnly || row.registrationKey === UNKNOWN;
      const entry = isSought ? alike.get(sign(row.fields, row.registrationKey))?.pop() : undefined;
      if (entry) {
        free.delete(entry);
        match.entryIds.set(row, entry.id);
        const difference = differenceOf(row, entry);
        if (difference) match.differences.push(difference);
      } else unmatched.push(row);
      if (++count % ROWS_PER_STEP === 0) yield 1;
    }
    match.newRows = unmatched;
  }
  match.differences.sort((a, b) => a.row.row - b.row.row);
  return match;
}
