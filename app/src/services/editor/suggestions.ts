import { isServiceSerial } from '@spotting/core/entry/aircraft';
import { isPartialKey } from '@spotting/core/entry/registration';
import { versionsOf, type AircraftSources, type KnownAircraft } from './knownAircraft';

const SUGGESTION_LIMIT = 6;
/** Enough for every letter that one `?` may stand for. */
const WILDCARD_LIMIT = 26;
const SHORTEST_TAIL = 3;
const SHORTEST_MISREAD = 4;
const LOOK_ALIKES = ['O0', 'I1', 'S5', 'B8', 'Z2'];

function ownKeys(typedKey: string, { sightings }: AircraftSources, limit: number) {
  const starting: string[] = [];
  const ending: string[] = [];
  const pattern = isPartialKey(typedKey) ? new RegExp(typedKey.replaceAll('?', '.')) : undefined;
  for (const key of sightings.keys()) {
    const at = pattern ? key.search(pattern) : key.indexOf(typedKey);
    if (at === 0 && starting.push(key) >= limit) break;
    if (at > 0 && typedKey.length >= SHORTEST_TAIL && at + typedKey.length === key.length) {
      ending.push(key);
    }
  }
  return { starting, ending: ending.slice(0, limit) };
}

/** The keys that differ by a letter read as a digit or the reverse, once or twice over. */
function lookAlikesOf(key: string): string[] {
  if (key.length < SHORTEST_MISREAD || isPartialKey(key)) return [];
  const swapsOf = (text: string) =>
    [...text].flatMap((character, at) => {
      const other = LOOK_ALIKES.find((pair) => pair.includes(character))?.replace(character, '');
      return other ? text.slice(0, at) + other + text.slice(at + 1) : [];
    });
  const once = swapsOf(key);
  return [...once, ...once.flatMap(swapsOf)];
}

/**
 * An exact match, the user's own aircraft that start so, listed ones, then own ones that end so.
 * When nothing fits, those that look alike. A `?` stands for any one character.
 */
export function suggestAircraft(typedKey: string, sources: AircraftSources): KnownAircraft[] {
  if (!typedKey) return [];
  const limit = isPartialKey(typedKey) ? WILDCARD_LIMIT : SUGGESTION_LIMIT;
  const { starting, ending } = ownKeys(typedKey, sources, limit);
  const listed = sources.lookup.suggest(typedKey, limit).map((one) => one.registrationKey);
  // Half the places are left for aircraft not seen yet.
  const keys = [...starting.slice(0, limit / 2), ...listed, ...starting, ...ending];

  const found: KnownAircraft[] = [];
  for (const key of new Set(keys.length > 0 ? [typedKey, ...keys] : lookAlikesOf(typedKey))) {
    const [best] = versionsOf(key, sources);
    if (best && found.push(best) >= limit) break;
  }
  return found;
}

/**
 * The registration that a typed end stands for: the only suggestion, or the first if no other is in
 * the logbook or a fleet list. A register has some aircraft, somewhere, for most endings.
 */
export function soleCompletion(typedKey: string, sources: AircraftSources): string | undefined {
  if (isServiceSerial(typedKey)) return undefined;
  const suggestions = suggestAircraft(typedKey, sources);
  const familiar = suggestions.filter((one) => one.timesSeen > 0 || one.source === 'fleet');
  const [only, rival] = familiar.length > 0 ? familiar : suggestions;
  const isItsEnd = only && only.key !== typedKey && only.key.endsWith(typedKey);
  return isItsEnd && !rival && only === suggestions[0] ? only.registration : undefined;
}
