import type { EntryFields } from '../../entry/fields';
import type { NameField, RowWords } from '../source';

/** Something in a row that was unknown or unclear, in the row's own words. */
export interface Guess {
  field: NameField | 'registration' | 'date' | 'time' | 'kind' | 'notes';
  text: string;
  /** What a name was taken for. Absent for one that is not known at all. */
  code?: string;
}

/** One row on its way to being an entry. */
export interface Draft {
  words: RowWords;
  key: string;
  date: string;
  fields: Partial<EntryFields>;
  guesses: Guess[];
  /** The row's own words for each guess, as lines for the notes. */
  keptWords: string[];
  isFilled: boolean;
}

/** Marks the row, and keeps its words. */
export function markGuess(draft: Draft, label: string, guess: Guess): void {
  draft.guesses.push(guess);
  draft.keptWords.push(`${label}: ${guess.text}`);
}
