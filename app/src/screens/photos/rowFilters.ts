import type { ReviewRow } from '../../services/photos/review';

/** What may need a look, as the number of a row's photos that it applies to. */
export const ROW_FILTERS = {
  doubtful: ({ doubtful }: ReviewRow) => doubtful.length,
  unmatched: ({ entry, photos }: ReviewRow) => (entry ? 0 : photos.length),
  leftOut: ({ entry, photos, chosen }: ReviewRow) => (entry ? photos.length - chosen.length : 0),
};

export type RowFilter = keyof typeof ROW_FILTERS;

export const countIn = (rows: readonly ReviewRow[], count: (row: ReviewRow) => number): number =>
  rows.reduce((sum, row) => sum + count(row), 0);
