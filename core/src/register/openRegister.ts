import type { AircraftLookup, AircraftSource, ListedAircraft } from './aircraftLookup';
import { characterPatterns, COUNTRY_PREFIX, isTypedKey, nearestKeys } from './keyPatterns';
import { KIND_RADIX, TAIL_LENGTH, withoutSeparators, type PackedRegister } from './packedRegister';

export interface Register extends AircraftLookup {
  source: AircraftSource;
  typeCodes(): string[];
  /** Aircraft from all over the register, for a preview. */
  sample(size: number): ListedAircraft[];
  /** Every aircraft of one airline. It reads the whole register, so it is not for a phone. */
  ofAirline(airlineId: string): ListedAircraft[];
}

/** Bounds the work for a pattern that is mostly wildcards. */
const MAX_BLOCKS_SEARCHED = 400;
const SHORTEST_WITHOUT_PREFIX = 3;

/** The stems of the registrations that start with `typedKey`, which may reach into their tails. */
function stemPattern(typedKey: string): string {
  const patterns = characterPatterns(typedKey);
  const mayBeInTail = patterns
    .slice(-TAIL_LENGTH)
    .reduceRight((rest, pattern) => `(?:${pattern}${rest})?`, '.*');
  return patterns.slice(0, -TAIL_LENGTH).join('') + mayBeInTail;
}

export function openRegister(packed: PackedRegister, source: AircraftSource): Register {
  const stemText = `\n${packed.stems}\n`;
  const stems = packed.stems.split('\n');
  const stemKeys = withoutSeparators(packed.stems).split('\n');
  const tails = packed.tails.split('\n');
  const details = packed.details.split('\n');
  const kinds = packed.kinds.split('\n');

  /** More than one where a key is spelt in two ways. */
  function blocksOf(stemKey: string): number[] {
    let low = 0;
    for (let high = stemKeys.length; low < high;) {
      const middle = (low + high) >> 1;
      if ((stemKeys[middle] ?? '') < stemKey) low = middle + 1;
      else high = middle;
    }
    const blocks: number[] = [];
    while (stemKeys[low] === stemKey) blocks.push(low++);
    return blocks;
  }

  const tailsOf = (block: number): string[] => tails[block]?.match(/../g) ?? [];

  function aircraftAt(block: number, tail: string, detail = ''): ListedAircraft {
    const [kind = '', constructionNumber] = detail.split('|');
    const [aircraftTypeCode = '', airlineId, operatorName] =
      kinds[parseInt(kind, KIND_RADIX)]?.split('|') ?? [];
    return {
      registrationKey: `${stemKeys[block]}${tail}`,
      registrationDisplay: `${stems[block]}${tail}`,
      aircraftTypeCode,
      ...(airlineId && { airlineId }),
      ...(operatorName && { operatorName }),
      ...(constructionNumber && { constructionNumber }),
      source,
    };
  }

  /** The aircraft of a block whose tails start with `typed`. */
  function inBlock(block: number, typed: string, limit = Infinity): ListedAircraft[] {
    const first = typed[0] ?? '?';
    const second = typed[1] ?? '?';
    const line = tails[block] ?? '';
    const known = typed.replaceAll('?', '');
    const start = line.indexOf(known);
    if (start < 0) return [];
    const end = Math.min(line.lastIndexOf(known) + 1, line.length);
    const found: ListedAircraft[] = [];
    let cells: string[] | undefined;
    for (
      let at = start - (start % TAIL_LENGTH);
      at < end && found.length < limit;
      at += TAIL_LENGTH
    ) {
      if (first !== '?' && line[at] !== first) continue;
      if (second !== '?' && line[at + 1] !== second) continue;
      cells ??= details[block]?.split(';');
      found.push(aircraftAt(block, line.slice(at, at + TAIL_LENGTH), cells?.[at / TAIL_LENGTH]));
    }
    return found;
  }

  function find(key: string): ListedAircraft[] {
    if (key.length < TAIL_LENGTH || key.includes('?')) return [];
    const blocks = blocksOf(key.slice(0, -TAIL_LENGTH));
    return blocks.flatMap((block) => inBlock(block, key.slice(-TAIL_LENGTH)));
  }

  /** Shortest first, so that a registration typed in full comes before the longer ones. */
  function startingWith(prefix: string, typedKey: string, limit: number): ListedAircraft[] {
    const pattern = new RegExp(`\n(${prefix})(${stemPattern(typedKey)})(?=\n)`, 'g');
    const byLength: string[][][] = [];
    for (let count = 0, match; count < MAX_BLOCKS_SEARCHED; count++) {
      if (!(match = pattern.exec(stemText))) break;
      (byLength[match[2]?.length ?? 0] ??= []).push(match);
    }
    const found: ListedAircraft[] = [];
    for (const [, start = '', rest = ''] of byLength.flat()) {
      const typedTail = typedKey.slice(withoutSeparators(rest).length);
      for (const block of blocksOf(withoutSeparators(start + rest))) {
        if (stems[block] !== start + rest) continue;
        if (found.push(...inBlock(block, typedTail, limit - found.length)) >= limit) return found;
      }
    }
    return found;
  }

  function suggest(typedKey: string, limit: number): ListedAircraft[] {
    if (!isTypedKey(typedKey)) return [];
    const found = startingWith('', typedKey, limit);
    if (found.length >= limit || typedKey.length < SHORTEST_WITHOUT_PREFIX) return found;
    const isNew = ({ registrationKey }: ListedAircraft) =>
      !found.some((one) => one.registrationKey === registrationKey);
    return [...found, ...startingWith(COUNTRY_PREFIX, typedKey, limit).filter(isNew)].slice(
      0,
      limit,
    );
  }

  function neighbours(key: string, limit: number): ListedAircraft[] {
    // An owner picks any free N-number, so the one beside it says nothing.
    if (/^N\d/.test(key)) return [];
    const stemKey = key.slice(0, -TAIL_LENGTH);
    const series = new Set(blocksOf(stemKey).flatMap(tailsOf));
    const keys = [...series].map((tail) => stemKey + tail);
    return nearestKeys(key, keys, limit).flatMap(find).slice(0, limit);
  }

  function ofAirline(airlineId: string): ListedAircraft[] {
    const numbers = new Set(
      kinds.flatMap((kind, at) =>
        kind.split('|')[1] === airlineId ? at.toString(KIND_RADIX) : [],
      ),
    );
    if (numbers.size === 0) return [];
    return details.flatMap((line, block) =>
      line.split(';').some((detail) => numbers.has(detail.split('|', 1).join()))
        ? inBlock(block, '').filter((aircraft) => aircraft.airlineId === airlineId)
        : [],
    );
  }

  function sample(size: number): ListedAircraft[] {
    const step = Math.ceil(stems.length / size);
    return stems.flatMap((_stem, block) => (block % step === 0 ? inBlock(block, '', 1) : []));
  }

  const typeNames = new Map(Object.entries(packed.typeNames));
  return {
    source,
    find,
    suggest,
    neighbours,
    ofAirline,
    sample,
    typeName: (code) => typeNames.get(code),
    typeCodes: () => kinds.map((kind) => kind.slice(0, kind.indexOf('|'))),
  };
}
