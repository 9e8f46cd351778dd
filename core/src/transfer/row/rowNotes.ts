import { checkEntryFields, MAX_NOTES_LENGTH } from '../../entry/fields';
import type { Draft } from './draft';

// Text that was once read in the wrong encoding, and then saved: "KÃ¶ln".
const GARBLED = /\ufffd|[ÂÃ][\u0080-\u00bf]|â€/;
const GARBLED_PROBLEM =
  'The row has garbled letters, from once being opened in the wrong encoding. Retype them.';

// With no JIT, a search for one letter is far quicker than the pattern.
const isGarbled = (text: string) =>
  (text.includes('Ã') || text.includes('Â') || text.includes('â') || text.includes('\ufffd')) &&
  GARBLED.test(text);

/** Text that is too long for its own field goes to the notes under this label. */
const SPARE_FIELDS = [
  ['operatorName', 'Airline'],
  ['flightNumber', 'Flight'],
  ['constructionNumber', 'C/N'],
  ['markings', 'Markings'],
  ['placeName', 'Place'],
] as const;

function writeNotes({ words, fields, keptWords, guesses }: Draft): void {
  let notes = words.notes ?? '';
  if (!words.isExact && notes.includes('\r')) notes = notes.replace(/\r\n?/g, '\n');
  // Notes that are too long by themselves get the row listed, so that none of them is lost.
  if (keptWords.length + words.remarks.length > 0 && notes.length <= MAX_NOTES_LENGTH) {
    const all = (notes ? [notes] : []).concat(keptWords, words.remarks).join('\n');
    notes = all.slice(0, MAX_NOTES_LENGTH);
    if (all !== notes) guesses.push({ field: 'notes', text: all.slice(MAX_NOTES_LENGTH) });
  }
  if (notes) fields.notes = notes;
}

/** Writes the notes, and says why the fields are no entry, if they are not. */
export function finishDraft(draft: Draft, now: number): string | undefined {
  const { fields, words, keptWords } = draft;
  writeNotes(draft);
  const { notes = '', operatorName = '' } = fields;
  if (!words.isExact && (isGarbled(notes) || isGarbled(operatorName))) return GARBLED_PROBLEM;
  const { problems } = checkEntryFields(fields, now);
  if (!problems) return undefined;

  const tooLong = SPARE_FIELDS.filter(([name]) => problems[name]);
  if (tooLong.length === 0) return Object.values(problems).join(' ');
  for (const [name, label] of tooLong) {
    const line = `${label}: ${fields[name]}`;
    if (!keptWords.includes(line)) keptWords.push(line);
    fields[name] = undefined;
  }
  draft.guesses = draft.guesses.filter(({ field }) => field !== 'notes');
  return finishDraft(draft, now);
}
