import type { CsvRow } from '../csv/csvRows';
import type { EntryFields, EntryKind } from '../entry/fields';
import type { Catalog } from '../reference/catalog';
import type { AircraftLookup } from '../register/aircraftLookup';
import type { DateOrder } from './dateText';
import type { RowTime } from './row/rowTime';
import type { ColumnChoices } from './table/layout';

export interface ImportSources {
  catalog: Catalog;
  aircraft: Pick<AircraftLookup, 'find'>;
  /** The user's own entries of a registration key. */
  sightings?: (key: string) => readonly EntryFields[] | undefined;
  now: number;
}

export type NameField = 'airport' | 'airline' | 'type';

/** An airline may instead be any other operator, or none: then its code is empty. */
export interface Correction {
  code: string;
  operatorName?: string;
}

/** What the user has chosen in the preview. */
export interface ImportChoices {
  columns?: ColumnChoices;
  /** For a column that is no field, whether it goes to the notes. */
  kept?: Record<number, boolean>;
  dateOrder?: DateOrder;
  /** For rows that have none: YYYY-MM-DD, an ICAO code, and the kind of a bare route. */
  date?: string;
  airportIcao?: string;
  kind?: EntryKind;
  /** What each of the file's names stands for. */
  names?: Partial<Record<NameField, ReadonlyMap<string, Correction>>>;
}

export type WordName =
  | NameField
  | ('registration' | 'kind' | 'origin' | 'destination' | 'flightNumber' | 'notes')
  | ('operatorName' | 'constructionNumber' | 'markings' | 'placeName')
  | ('utcOffset' | 'cancelled' | 'photos');

/** What a table's row or a list's line says of one sighting, in its own words. */
export interface RowWords extends Partial<Record<WordName, string>> {
  when: RowTime;
  /** Other ways in which the row names its type. */
  otherTypes?: string[];
  /** Whatever else it says, for the notes. */
  remarks: string[];
  /** For a row that has a route, but no place and no kind: whose route it more likely is. */
  likelyKind?: EntryKind;
  /** This app wrote it, so its codes and text are taken exactly as they are. */
  isExact: boolean;
}

/** A row has a `problem`, or `words`, or neither: then it is a title or a heading. */
export interface SourceRow extends CsvRow {
  words?: RowWords[];
}

/** Goes through a table or a list from its start, with the share of it that has been read. */
export type RowSource = () => Generator<{ rows: SourceRow[]; progress: number }>;
