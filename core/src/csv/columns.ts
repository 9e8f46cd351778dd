import { foldText } from '../text/foldText';

/** The headings that each field goes by, best first. Case, accents and punctuation don't count. */
export type ColumnNames<Field extends string> = Record<Field, readonly string[]>;

/** Which column holds each field. */
export type Columns<Field extends string> = Partial<Record<Field, number>>;

const REMARK_IN_BRACKETS = /[([].*[)\]]/;

export const headingKey = (heading: string): string => foldText(heading).replace(/[^a-z0-9]/g, '');

/** A function that finds the fields among a row of headings. */
export function columnMatcher<Field extends string>(names: ColumnNames<Field>) {
  const fields = (Object.keys(names) as Field[]).map((field) => ({
    field,
    keys: names[field].map(headingKey),
  }));
  const known = new Set(fields.flatMap(({ keys }) => keys));
  return (headings: string[]): Columns<Field> => {
    const columns: Columns<Field> = {};
    // "Date (local)" is a date, unless another heading says so more plainly.
    const unremarked = headings.map((text) => text.slice(0, 100).replace(REMARK_IN_BRACKETS, ''));
    for (const found of [headings.map(headingKey), unremarked.map(headingKey)]) {
      if (!found.some((key) => known.has(key))) continue;
      for (const { field, keys } of fields) {
        if (columns[field] !== undefined) continue;
        const taken = Object.values(columns);
        const at = keys.map((key) => found.indexOf(key)).find((i) => i >= 0 && !taken.includes(i));
        if (at !== undefined) columns[field] = at;
      }
    }
    return columns;
  };
}
