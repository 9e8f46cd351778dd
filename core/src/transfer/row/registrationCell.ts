import { registrationKey } from '../../entry/registration';
import { expandRun, registrationShape } from '../registrationShapes';

export interface RegistrationCell {
  /** Empty when the cell names no aircraft, as with "not read" or "PH-BX?". */
  registrations: string[];
  /** The aircraft's name, or whatever else follows the registration. */
  name?: string;
  code?: string;
}

// "G EUOA" and "N123 AB" are one registration; "PH-BVA De Hoge Veluwe" is one and a name.
const SHORTEST_KEY_BEFORE_NAME = 5;
const SHORTEST_NAME = 3;
const MAX_WORDS_IN_REGISTRATION = 3;
const PLAIN = /^(?:[A-Z\d]{1,2}-[A-Z\d]+|[A-Z]{0,2}\d[A-Z\d]*)$/;
// A serial that a spreadsheet has shown as a decimal number.
const DECIMAL_ZEROS = /^(\d{3,})\.0+$/;
// Spotters bracket a registration that was not worn, and quote one that was false.
const NOT_WORN = /^[(["']([^\s()]+)[)\]"']$/;
const PARTLY_READ = /[?*_]|\.\.|\u2026|^(?:not?|un)[ -]|^n\/[a-z]$|^x+(?:-x+)?$|[A-Z]-[A-Z]*x{2,}$/;
const BETWEEN_SEVERAL = /\s*(?:[,;&\n]|\s\/\s|\s\+\s|\band\b)\s*|\s+/;
const ONLY_WORDS = /^[a-z\s.']+$/i;

export const isTotal = (text: string): boolean =>
  /^(?:(?:grand |sub ?)?totals?|sum(?:me)?|count|gesamt|totaal)\b/i.test(text);

function splitName(text: string): [registration: string, name?: string] {
  const words = text.split(/\s+/);
  for (let count = 1; count < words.length && count <= MAX_WORDS_IN_REGISTRATION; count++) {
    const registration = words.slice(0, count).join(' ');
    const name = words.slice(count).join(' ');
    const isWhole =
      registrationKey(registration).length >= SHORTEST_KEY_BEFORE_NAME ||
      (/\d/.test(registration) && /[a-z]{2}|^[("']/.test(name));
    if (isWhole && name.length >= SHORTEST_NAME) return [registration.replace(/[,;]$/, ''), name];
  }
  return [text];
}

/** Reads what is written under a Registration heading. */
export function readRegistrationCell(cell: string): RegistrationCell {
  if (PLAIN.test(cell)) return { registrations: [cell] };
  const text = cell.replace(DECIMAL_ZEROS, '$1').replace(NOT_WORN, '$1');
  const runs = text.split(BETWEEN_SEVERAL).filter(Boolean).map(expandRun);
  const registrations = runs.flatMap((run) => run.registrations);
  const isWhole = (one: string) =>
    registrationShape(one) === 'sure' ||
    (registrationShape(one) && /^[A-Z\d]{5,}$/.test(registrationKey(one)) && !/[a-z]/.test(one));
  if (registrations.length > 1 && registrations.every(isWhole)) return { registrations };

  const [written, name] = splitName(text);
  const run = expandRun(written);
  const [first = ''] = run.registrations;
  const isWord = ONLY_WORDS.test(first) && !registrationShape(first);
  if (isWord || PARTLY_READ.test(written) || /^not?[ -]/i.test(text)) return { registrations: [] };
  return { ...run, name };
}
