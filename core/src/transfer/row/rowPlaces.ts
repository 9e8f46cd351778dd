import { UNLISTED } from '../../reference/records';
import { codeOnDate, MOVED_AIRPORT_CODES } from '../../reference/resolve/movedCodes';
import { markGuess, type Draft } from './draft';
import type { Names } from './names';

function placeOf(draft: Draft, text: string | undefined, label: string, names: Names) {
  if (!text) return undefined;
  const place = names.airport(text, draft.words.isExact);
  const code = place && codeOnDate(place, draft.date, MOVED_AIRPORT_CODES);
  if (!place || place.isGuess) markGuess(draft, label, { field: 'airport', text, code });
  return code ?? UNLISTED;
}

/** Sets the airport and the route. `fallback` is the airport of a row that names none. */
export function readPlaces(draft: Draft, names: Names, fallback = UNLISTED): void {
  const { words, fields, keptWords } = draft;
  const airport = placeOf(draft, words.airport, 'Place', names);
  if (airport === UNLISTED && words.airport !== UNLISTED) fields.placeName ??= words.airport;

  if (fields.kind === 'flown' || words.isExact) {
    const origin = placeOf(draft, words.origin, 'From', names);
    const destination = placeOf(draft, words.destination, 'To', names);
    if (origin) fields.originIcao = origin;
    if (destination) fields.destIcao = destination;
  } else {
    // A sighting may note where the aircraft was bound, which is no route of the user's.
    if (words.origin) keptWords.push(`From: ${words.origin}`);
    if (words.destination) keptWords.push(`To: ${words.destination}`);
  }
  fields.airportIcao = airport ?? fields.originIcao ?? fallback;
}
