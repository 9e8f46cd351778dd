import { registrationKey } from '../entry/registration';

// Nationality marks and the forms of serials, model-compiled. A table's column says that its cells
// are registrations; in plain text, only their shape does.

const TWO_CHARACTER_MARK = [
  'AP|C[CFNRSX]|D[MQ]|E[CIJLPRSTYZ]|H[ABCHRSZ]|JY|L[NQVXYZ]|O[DEHKMOY]|P[HJKPRSTUZ]|S[EPTUX]',
  'T[CFGIJLNRSTUYZ]|U[NPR]|V[HNPQRT]|X[ABCTUVY]|Y[AIJKLNRSUV]|Z[AJKLMPSTU]',
  '[ACDEHJPSTVZ][2-9]|[3-9][A-Z]|A9C|A4O|DDR',
].join('|');
const LETTERED = `(?:${TWO_CHARACTER_MARK})-[A-Z]{3}|[GFIM2]-[A-Z]{4}|D-[A-O][A-Z]{3}|C-[FGI][A-Z]{3}|B-[HKLM][A-Z]{2}|Z-[A-Z]{3}`;
const NUMBERED = [
  `(?:${TWO_CHARACTER_MARK}|CU|RP)-(?:[A-Z][A-Z\\d]{2,4}|\\d[A-Z]\\d)`,
  '(?:C[CP]|CCCP|E[KWXY]|H[BIKLP]|J[AU]|O[BEKM]|PH|R[AF]|RDPL|SP|U[KNR]|YV|4[KL]|[DGI])-\\d{4,5}[A-Z]{0,3}',
  'B-\\d{2}[A-Z\\d]{2,3}|EW-\\d{3}[A-Z]{2}|[FI]-[A-Z]\\d{3}',
].join('|');
const UNHYPHENATED =
  'N-?[1-9](?:\\d{2,4}|\\d{0,3}[A-HJ-NP-Z]|\\d{0,2}[A-HJ-NP-Z]{2})|JA\\d[A-Z\\d]{3}|HL\\d{4}';
const UNMISTAKABLE_SERIAL = '\\d\\d\\+\\d\\d|[A-Z]{2}\\+\\d{3}|\\d\\d-\\d{4,5}|MM\\d{4,5}';

const SURE = new RegExp(`^(?:${LETTERED}|${NUMBERED}|${UNHYPHENATED}|${UNMISTAKABLE_SERIAL})$`);
const MILITARY = new RegExp(`^(?:${UNMISTAKABLE_SERIAL})$`, 'i');
const WITHOUT_HYPHEN = new RegExp(`^(?:${LETTERED.replace(/-(?=\[)/g, '')})$`);
const SERIAL =
  /^(?:[A-Z]{1,2}\d{3,5}[A-Z]?|\d{3,6}|(?:[A-Z\d]{1,4}[-+]|[A-Z]{1,2}\.)[A-Z]{0,2}\d{1,5}[A-Z]?|[A-Z]{1,2}\.\d{1,2}[A-Z]?-\d{1,3}|N\d\d?)$/;
const DASHES = /[\u2010-\u2015\u2212]/g;

/**
 * Whether a word is a registration: `sure` for G-EUOA or N801AC, and `maybe` for GEUOA or ZK355,
 * which could as well be a word, a type or a flight number.
 */
export function registrationShape(word: string): 'sure' | 'maybe' | undefined {
  const plain = word.normalize('NFKC').replace(DASHES, '-').toUpperCase();
  if (SURE.test(plain)) return 'sure';
  return SERIAL.test(plain) || WITHOUT_HYPHEN.test(registrationKey(plain)) ? 'maybe' : undefined;
}

export const holdsRegistration = (text: string): boolean =>
  text.split(/[\s,;/()]+/).some((word) => registrationShape(word) === 'sure');

/** Where a text has letters and where digits. */
export const outlineOf = (text: string): string => text.replace(/[a-z]/gi, 'A').replace(/\d/g, '0');

export function isSerial(registration: string): boolean {
  return registrationShape(registration) === 'sure'
    ? MILITARY.test(registration)
    : /\d/.test(registration);
}

/** `G-EUPD/G/J` as three registrations, and `ZK355/FA` as one with its code. */
export function expandRun(word: string): { registrations: string[]; code?: string } {
  const [first = '', ...parts] = word.split('/').filter(Boolean);
  const registrations = [first];
  const codes: string[] = [];
  for (const part of parts) {
    const last = registrations.at(-1) ?? first;
    const endsAlike = part.length < last.length && outlineOf(last).endsWith(outlineOf(part));
    // A serial's code is often a number too, so it takes two of them to make a run.
    if (endsAlike && codes.length === 0 && (parts.length > 1 || !isSerial(first))) {
      registrations.push(last.slice(0, -part.length) + part);
    } else if (registrationShape(part) === 'sure' || outlineOf(part) === outlineOf(first)) {
      registrations.push(part);
    } else codes.push(part);
  }
  return { registrations, code: codes.join('/') || undefined };
}
