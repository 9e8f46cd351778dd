import type { Catalog } from '../reference/catalog';
import { UNLISTED } from '../reference/records';
import type { KindCounts } from '../tally/logbookTally';
import { bestStreakOf } from '../tally/streaks';

/** Ten aircraft are not a quarter of such a fleet, nor all of such a type. */
const SMALLEST_COUNTED_FLEET = 41;
const SMALLEST_COUNTED_TYPE = 12;

const GIANTS = ['A388', 'B741', 'B742', 'B743', 'B744', 'B748', 'B74S'];

type Counts = ReadonlyMap<string, number>;

/** Active aircraft: how many there are, and how many of them the user has logged. */
export interface Share {
  size: number;
  caught: number;
}

/** The part of a logbook's tally that badges go by. */
export interface BadgeTally {
  entries: KindCounts;
  airlines: Counts;
  aircraftTypes: Counts;
  airports: Counts;
  days: Counts;
}

export interface BadgeTotals {
  tally: BadgeTally;
  /** For each fleet, a share for each of its types. */
  fleets: readonly (readonly Share[])[];
  catalog: Catalog;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function largest(counts: Counts, except?: string): number {
  let most = 0;
  counts.forEach((count, key) => {
    if (count > most && key !== except) most = count;
  });
  return most;
}

const listedCount = (counts: Counts) => counts.size - Number(counts.has(UNLISTED));

function variety(counts: Counts, groupOf: (code: string) => string | undefined): number {
  const groups = new Set<string>();
  for (const code of counts.keys()) {
    const group = groupOf(code);
    if (group) groups.add(group);
  }
  return groups.size;
}

function percentCaught(types: readonly Share[]): number {
  const size = sum(types.map((type) => type.size));
  const caught = sum(types.map((type) => type.caught));
  return size < SMALLEST_COUNTED_FLEET ? 0 : Math.floor((caught * 100) / size);
}

const isComplete = ({ size, caught }: Share) => size >= SMALLEST_COUNTED_TYPE && caught === size;

const METRICS = {
  entries: ({ tally }) => tally.entries.spotted + tally.entries.flown,
  busiestDay: ({ tally }) => largest(tally.days),
  fleetAircraft: ({ fleets }) => sum(fleets.flat().map((type) => type.caught)),
  fleetPercent: ({ fleets }) => Math.max(0, ...fleets.map(percentCaught)),
  completeTypes: ({ fleets }) => fleets.flat().filter(isComplete).length,
  airlines: ({ tally }) => tally.airlines.size,
  oneAirline: ({ tally }) => largest(tally.airlines),
  airlineCountries: ({ tally, catalog }) =>
    variety(tally.airlines, (id) => catalog.airline(id)?.country),
  types: ({ tally }) => listedCount(tally.aircraftTypes),
  manufacturers: ({ tally, catalog }) =>
    variety(tally.aircraftTypes, (code) => catalog.aircraftType(code)?.manufacturer),
  oneType: ({ tally }) => largest(tally.aircraftTypes, UNLISTED),
  giants: ({ tally }) => sum(GIANTS.map((code) => tally.aircraftTypes.get(code) ?? 0)),
  bestStreak: ({ tally }) => bestStreakOf(tally.days.keys()),
  days: ({ tally }) => tally.days.size,
  airports: ({ tally }) => listedCount(tally.airports),
  countries: ({ tally, catalog }) =>
    variety(tally.airports, (icao) => catalog.airport(icao)?.country),
  flights: ({ tally }) => tally.entries.flown,
} satisfies Record<string, (totals: BadgeTotals) => number>;

export type Metric = keyof typeof METRICS;

export const isMetric = (name: string): name is Metric => Object.hasOwn(METRICS, name);

/** Gives each metric's value, working it out once. A metric that is not known here is 0. */
export function measurer(totals: BadgeTotals): (metric: string) => number {
  const values: Partial<Record<Metric, number>> = {};
  return (metric) => (isMetric(metric) ? (values[metric] ??= METRICS[metric](totals)) : 0);
}
