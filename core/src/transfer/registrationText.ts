import { registrationKey } from '../entry/registration';

// "G EUOA" and "N123 AB" are one registration; "PH-BVA De Hoge Veluwe" is one and a name.
const SHORTEST_KEY_BEFORE_NAME = 5;
const SHORTEST_NAME = 3;
const MAX_WORDS_IN_REGISTRATION = 3;
// A serial that a spreadsheet has shown as a decimal number.
const DECIMAL_ZEROS = /^(\d{3,})\.0+$/;

/** A registration cell as the registration, and the aircraft's name if one follows it. */
export function splitRegistration(text: string): [registration: string, name: string] {
  if (!/\s/.test(text)) return [text.replace(DECIMAL_ZEROS, '$1'), ''];
  const words = text.split(/\s+/);
  for (let count = 1; count <= MAX_WORDS_IN_REGISTRATION; count++) {
    const registration = words.slice(0, count).join(' ');
    const name = words.slice(count).join(' ');
    const isWhole =
      registrationKey(registration).length >= SHORTEST_KEY_BEFORE_NAME ||
      (/\d/.test(registration) && /[a-z]{2}/.test(name));
    if (isWhole && name.length >= SHORTEST_NAME) return [registration, name];
  }
  return [text, ''];
}
