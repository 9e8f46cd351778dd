const SEPARATORS = /[\s.\-\u00ad\u058a\u200b-\u2015\u2043\u2060\u2212\u2e3a\u2e3b\u30fc]/g;
// German military serials are written 10+27 or BB+237.
const PLUS_BETWEEN_GROUPS = /([A-Z\d])\+(?=[A-Z\d])/gi;
const PLAIN = /^[A-Z0-9]+(?:-[A-Z0-9]+)?$/;
const PARTIAL = /^[A-Z0-9?]{1,10}$/;
const ALPHANUMERIC = /^[A-Z0-9]*$/;

/** The registration of an aircraft that was not identified: an entry, but never an aircraft. */
export const UNKNOWN = 'UNKNOWN';

/** The form in which registrations are compared, however they were typed. */
export function registrationKey(raw: string): string {
  // Nearly every registration is this plain, and an import reads thousands.
  if (PLAIN.test(raw)) return raw.replace('-', '');
  return raw
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(PLUS_BETWEEN_GROUPS, '$1')
    .toUpperCase();
}

/** Whether a key has a `?` for each character that could not be read, as in `PHBX?`. */
export const isPartialKey = (key: string): boolean => key.includes('?') && PARTIAL.test(key);

/** Why `raw` is not a registration, or undefined when it is one. */
export function registrationProblem(raw: string): string | undefined {
  const key = registrationKey(raw);
  if (key === '') return 'Enter the registration, such as G-EUOA.';
  if (!ALPHANUMERIC.test(key)) return 'A registration has only the letters A to Z and digits.';
  if (key.length < 2) return 'A registration has at least 2 letters or digits.';
  if (key.length > 10) return 'A registration has at most 10 letters or digits.';
  return undefined;
}
