/** Who states it: a fleet list, the operator's register, or one of the two built-in ones. */
export type AircraftSource = 'fleet' | 'loaded' | 'faa-register' | 'model-compiled';

export interface ListedAircraft {
  registrationKey: string;
  registrationDisplay: string;
  aircraftTypeCode: string;
  airlineId?: string;
  /** An operator with no airline code, such as an air taxi firm. */
  operatorName?: string;
  constructionNumber?: string;
  source: AircraftSource;
}

/** What the fleet lists or a register know. Every call answers at once, with no connection. */
export interface AircraftLookup {
  /** Every aircraft that has the key. Two air forces may use one serial. */
  find(registrationKey: string): ListedAircraft[];
  /**
   * Aircraft whose key starts with `typedKey`, then those that do so after the country prefix.
   * A `?` stands for any one character.
   */
  suggest(typedKey: string, limit: number): ListedAircraft[];
  /** Other aircraft of the same series, nearest first. They are guesses, to be offered only. */
  neighbours(registrationKey: string, limit: number): ListedAircraft[];
  /** A loaded register's name for a designator. Ask the catalog first. */
  typeName(code: string): string | undefined;
}

/** The FAA names the operator of a registration whatever variant another source calls it. */
const isSameAircraft = (best: ListedAircraft, other: ListedAircraft) =>
  other.aircraftTypeCode === best.aircraftTypeCode || other.source === 'faa-register';

function completed(best: ListedAircraft, other: ListedAircraft): ListedAircraft {
  if (!isSameAircraft(best, other)) return best;
  const { airlineId, operatorName, ...rest } = other;
  const hasOperator = best.airlineId ?? best.operatorName;
  return {
    ...rest,
    ...(!hasOperator && airlineId && { airlineId }),
    ...(!hasOperator && operatorName && { operatorName }),
    ...best,
  };
}

/** The first look-up that has a key answers for it, and the later ones fill what it leaves out. */
export function combineLookups(bestFirst: readonly AircraftLookup[]): AircraftLookup {
  function find(key: string): ListedAircraft[] {
    const [best = [], ...others] = bestFirst
      .map((lookup) => lookup.find(key))
      .filter((found) => found.length > 0);
    return best.map((aircraft) => others.flat().reduce(completed, aircraft));
  }

  function gather(limit: number, ask: (lookup: AircraftLookup) => ListedAircraft[]) {
    const keys = new Set<string>();
    for (const lookup of bestFirst) {
      if (keys.size >= limit) break;
      for (const { registrationKey } of ask(lookup)) keys.add(registrationKey);
    }
    return [...keys].flatMap(find).slice(0, limit);
  }

  return {
    find,
    suggest: (typedKey, limit) => gather(limit, (lookup) => lookup.suggest(typedKey, limit)),
    neighbours: (key, limit) => gather(limit, (lookup) => lookup.neighbours(key, limit)),
    typeName: (code) => bestFirst.map((lookup) => lookup.typeName(code)).find(Boolean),
  };
}
