import {
  ENTRY_FIELD_NAMES,
  type EntryFields,
  type EveryField,
  type FieldName,
} from '../entry/fields';
import { UNLISTED } from '../reference/records';
import type { ReadRow } from './row/rowReader';

/** A row that is already in the logbook, but says something else than its entry. */
export interface RowDifference {
  row: ReadRow;
  entryId: string;
  /** What updating the entry from the row would change. Undefined empties a field. */
  changes: Partial<EveryField>;
}

const OPERATOR: FieldName[] = ['airlineId', 'operatorName'];
const FILLED: FieldName[] = ['aircraftTypeCode', ...OPERATOR];

/** Whether the file itself gives the field. */
function isStated({ fields, emptied, isFilled }: ReadRow, name: FieldName): boolean {
  if (emptied?.includes(name)) return true;
  if (name === 'registrationRaw' || (isFilled && FILLED.includes(name))) return false;
  if (OPERATOR.includes(name)) return OPERATOR.some((either) => fields[either]);
  return fields[name] !== undefined && fields[name] !== UNLISTED;
}

export function differenceOf(
  row: ReadRow,
  entry: EntryFields & { id: string },
): RowDifference | undefined {
  const { fields } = row;
  const isElsewhere = fields.airportIcao !== entry.airportIcao && isStated(row, 'airportIcao');
  const changed = ENTRY_FIELD_NAMES.filter(
    (name) =>
      (fields[name] || undefined) !== (entry[name] || undefined) &&
      // An offset follows its place, and a row that gives no time says nothing of the entry's.
      (name === 'observedAt' ? isElsewhere : name !== 'dateOnly' && isStated(row, name)),
  );
  if (changed.length === 0) return undefined;
  const changes = Object.fromEntries(changed.map((name) => [name, fields[name]]));
  return { row, entryId: entry.id, changes };
}
