import type { Entry } from '../entry/entry';
import type { Airport } from '../reference/records';
import { angleToArc, arcBetween, type Arc } from './greatCircle';
import { RADIANS_PER_DEGREE, vectorOf, type Position } from './sphere';

/** The flights between two airports, in either direction. Both are the same for a local flight. */
export interface FlownRoute {
  key: string;
  from: Airport;
  to: Airport;
  count: number;
  arc: Arc;
}

/** What a map shows: its centre, and about how many degrees it is from there to a corner. */
export interface MapArea extends Position {
  radius: number;
}

type Flight = Pick<Entry, 'kind' | 'originIcao' | 'destIcao' | 'deletedAt'>;

/** Most flown first. An entry whose origin or destination is missing or unlisted has no route. */
export function flownRoutes(
  entries: readonly Flight[],
  airportOf: (icao: string) => Airport | undefined,
): FlownRoute[] {
  const routes = new Map<string, FlownRoute>();
  for (const { kind, originIcao, destIcao, deletedAt } of entries) {
    if (kind !== 'flown' || !originIcao || !destIcao || deletedAt) continue;
    const first = originIcao < destIcao ? originIcao : destIcao;
    const second = originIcao < destIcao ? destIcao : originIcao;
    const key = `${first}-${second}`;
    const known = routes.get(key);
    if (known) {
      known.count++;
      continue;
    }
    const from = airportOf(first);
    const to = airportOf(second);
    if (from && to) routes.set(key, { key, from, to, count: 1, arc: arcBetween(from, to) });
  }
  return [...routes.values()].sort((a, b) => b.count - a.count);
}

/** The routes that pass through an area, in their order. No arc is sampled to find them. */
export function routesThrough(routes: readonly FlownRoute[], area: MapArea): FlownRoute[] {
  const centre = vectorOf(area);
  const reach = area.radius * RADIANS_PER_DEGREE;
  return routes.filter(({ arc }) => angleToArc(arc, centre) <= reach);
}

/** The routes under a fingertip, nearest first. */
export function routesAt(routes: readonly FlownRoute[], fingertip: MapArea): FlownRoute[] {
  const centre = vectorOf(fingertip);
  return routesThrough(routes, fingertip).sort(
    (a, b) => angleToArc(a.arc, centre) - angleToArc(b.arc, centre),
  );
}

/** Each is a native view of 64 points on a phone. */
const MAX_ROUTES_DRAWN = 400;

/** All the routes if they are few enough, and otherwise the most flown of those in the area. */
export const routesToDraw = (
  routes: readonly FlownRoute[],
  area: MapArea,
): readonly FlownRoute[] =>
  routes.length <= MAX_ROUTES_DRAWN
    ? routes
    : routesThrough(routes, area).slice(0, MAX_ROUTES_DRAWN);
