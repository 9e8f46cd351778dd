import type { ListNames } from '../list/listNames';
import { registrationShape } from '../registrationShapes';
import type { RowWords } from '../source';

const BETWEEN_WORDS = /[\s,;/()]+/;
// After a registration, a bare number is its construction number and plain words are its name.
const MODEL = /^(?=.*[a-z]).*\d/i;
// A serial such as 205 or J-015 may look like a type, but not like one of these.
const AIRLINER = /^(?:A3\d\d|B?7\d7-|B7\d\d$)/;

/** Parts `747-400 G-CIVA` or `G-YMMB (777-200)`, where one column holds the type and the registration. */
export function splitAircraftCell(words: RowWords, names: ListNames): void {
  const cell = words.registration ?? words.type ?? '';
  const parts = cell.split(BETWEEN_WORDS).filter(Boolean);
  if (parts.length < 2 && !AIRLINER.test(cell)) return;
  const [registration, another] = parts.filter(
    (part) => registrationShape(part) === 'sure' && !names.isExactType(part),
  );
  const type = parts.filter((part) => part !== registration).join(' ');
  const isType = AIRLINER.test(type) || (registration ? MODEL.test(type) : names.isExactType(type));
  if (another || !isType || !names.isType(type)) return;
  if (registration ?? words.registration) Object.assign(words, { registration, type });
}
