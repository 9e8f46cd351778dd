import type { ListedAircraft } from './aircraftLookup';
import { KIND_RADIX, TAIL_LENGTH, withoutSeparators, type PackedRegister } from './packedRegister';

export type RegisterRow = Omit<ListedAircraft, 'source' | 'registrationKey'>;

interface Kind {
  line: string;
  count: number;
  number: string;
}

interface Member {
  tail: string;
  kind: Kind;
  constructionNumber: string;
}

const LAST_TWO = /[A-Z0-9][-+]?[A-Z0-9]$/;
const BLOCKS_PER_STEP = 500;

const cell = (text = '') => text.replace(/[\s|]+/g, ' ');
const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Collects aircraft in any order. Of rows with one spelling and type, it keeps the first. */
export function createRegisterPacker() {
  const kinds = new Map<string, Kind>();
  const blocks = new Map<string, Member[]>();
  const typeOf = ({ line }: Kind) => line.slice(0, line.indexOf('|'));

  /** False when the row repeats an earlier one. */
  function add(row: RegisterRow): boolean {
    const { registrationDisplay, aircraftTypeCode, airlineId = '' } = row;
    const stem = registrationDisplay.replace(LAST_TWO, '');
    const tail = withoutSeparators(registrationDisplay).slice(-TAIL_LENGTH);
    const members = blocks.get(stem) ?? [];
    if (members.some((one) => one.tail === tail && typeOf(one.kind) === aircraftTypeCode)) {
      return false;
    }

    const line = `${aircraftTypeCode}|${airlineId}|${cell(row.operatorName)}`;
    const kind = kinds.get(line) ?? { line, count: 0, number: '' };
    if (kind.count++ === 0) kinds.set(line, kind);
    const member = {
      tail,
      kind,
      constructionNumber: cell(row.constructionNumber).replaceAll(';', ','),
    };
    if (members.push(member) === 1) blocks.set(stem, members);
    return true;
  }

  /** Yields now and then, so that a server can go on serving. */
  function* pack(typeNames: Record<string, string> = {}): Generator<number, PackedRegister> {
    const commonestFirst = [...kinds.values()].sort((a, b) => b.count - a.count);
    commonestFirst.forEach((kind, at) => (kind.number = at.toString(KIND_RADIX)));
    const sorted = [...blocks]
      .map(([stem, members]) => ({ stem, members, key: withoutSeparators(stem) }))
      .sort((a, b) => compare(a.key, b.key));

    const tails: string[] = [];
    const details: string[] = [];
    for (const { members } of sorted) {
      members.sort((a, b) => compare(a.tail, b.tail));
      tails.push(members.map(({ tail }) => tail).join(''));
      details.push(
        members
          .map(({ kind, constructionNumber }) =>
            constructionNumber ? `${kind.number}|${constructionNumber}` : kind.number,
          )
          .join(';'),
      );
      if (tails.length % BLOCKS_PER_STEP === 0) yield tails.length / sorted.length;
    }
    return {
      stems: sorted.map(({ stem }) => stem).join('\n'),
      tails: tails.join('\n'),
      details: details.join('\n'),
      kinds: commonestFirst.map(({ line }) => line).join('\n'),
      typeNames,
    };
  }

  return { add, pack };
}
