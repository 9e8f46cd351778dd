const MAX_WORDS = 10;
const MAX_WORDS_IN_NAME = 5;
// The mission letters before a military designation: the K of KC-130, the TF of TF-104.
const ROLE_PREFIX = /^[a-z]{1,2}(?=[a-z]\d+[a-z]*$)/;
// "738" or "II" within other words may be anything, unless the maker is named too.
const TELLING_NAME = /^(?=.*[a-z]).{3,}$/;
const TELLING_WORD = /^[a-z]{4,}$/;

interface Candidate {
  /** The places of the query's words that are part of one of its names. */
  named: Set<number>;
  isTelling: boolean;
}

function linesNamed(lines: string, name: string): string[] {
  const found: string[] = [];
  for (let at = lines.indexOf(`|${name}|`); at >= 0;) {
    const end = lines.indexOf('\n', at);
    found.push(lines.slice(lines.lastIndexOf('\n', at) + 1, end));
    at = lines.indexOf(`|${name}|`, end);
  }
  return found;
}

function candidatesOf(lines: string, words: string[]): Map<string, Candidate> {
  const candidates = new Map<string, Candidate>();
  for (let from = 0; from < words.length; from++) {
    for (let to = from; to < Math.min(words.length, from + MAX_WORDS_IN_NAME); to++) {
      const name = words.slice(from, to + 1).join('');
      for (const spelling of new Set([name, name.replace(ROLE_PREFIX, '')])) {
        for (const line of linesNamed(lines, spelling)) {
          const candidate = candidates.get(line) ?? { named: new Set(), isTelling: false };
          for (let place = from; place <= to; place++) candidate.named.add(place);
          candidate.isTelling ||= TELLING_NAME.test(spelling);
          candidates.set(line, candidate);
        }
      }
    }
  }
  return candidates;
}

/**
 * The codes of the records that have a name within a longer text, such as "Reims-Cessna F172N
 * Skyhawk 100". The one that accounts for most of the text comes first.
 */
export function namesWithin(lines: string, allWords: string[]): string[] {
  const words = allWords.slice(0, MAX_WORDS);
  const scored = [...candidatesOf(lines, words)].flatMap(([line, { named, isTelling }]) => {
    const shared = words.filter((word) => line.includes(` ${word} `));
    if (!isTelling && !shared.some((word) => TELLING_WORD.test(word))) return [];
    const code = line.slice(0, line.indexOf('|'));
    return { code, score: named.size + shared.length, rank: lines.indexOf(line) };
  });
  return scored.sort((a, b) => b.score - a.score || a.rank - b.rank).map(({ code }) => code);
}
