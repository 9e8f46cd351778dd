import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Airport } from '../../reference/records';
import { flownRoutes, routesThrough } from '../flownRoutes';
import { angleToArc, ARC_POINTS, arcBetween, arcSegments } from '../greatCircle';
import { nearestAirport } from '../nearestAirport';
import { angleBetween, vectorOf, type Position } from '../sphere';

const airport = (icao: string, lat: number, lon: number, iata?: string) =>
  ({ icao, lat, lon, iata }) as Airport;
const AIRPORTS = [
  airport('EGLL', 51.47, -0.46, 'LHR'),
  airport('KJFK', 40.64, -73.78, 'JFK'),
  airport('VHHH', 22.31, 113.91, 'HKG'),
  airport('KLAX', 33.94, -118.41, 'LAX'),
  airport('EKRK', 55.59, 12.13, 'RKE'),
];
const flown = (originIcao?: string, destIcao?: string) =>
  ({ kind: 'flown', originIcao, destIcao }) as const;
const routesOf = (...entries: Parameters<typeof flownRoutes>[0]) =>
  flownRoutes(entries, (code) => AIRPORTS.find(({ icao }) => icao === code));

test('Hong Kong to Los Angeles is two segments that meet at 180 degrees', () => {
  const segments = arcSegments(routesOf(flown('VHHH', 'KLAX'))[0]!.arc);
  const [east, west] = segments as [Position[], Position[]];
  expect(segments).toHaveLength(2);
  expect(east.at(-1)).toEqual({ lat: west[0]!.lat, lon: -180 });
  expect(west[0]!.lon).toBe(180);
  expect(segments.flat().filter(({ lon }) => Math.abs(lon) < 113)).toEqual([]);
});

test('a local flight is a route that stays at its airport', () => {
  const [route] = routesOf(flown('EKRK', 'EKRK'));
  expect(route).toMatchObject({ key: 'EKRK-EKRK', count: 1 });
  for (const point of arcSegments(route!.arc).flat()) {
    expect(point).toEqual({ lat: expect.closeTo(55.59), lon: expect.closeTo(12.13) });
  }
});

test('both directions are one arc with a count, and the most flown comes first', () => {
  const out = flown('EGLL', 'KJFK');
  const routes = routesOf(flown('VHHH', 'KLAX'), out, out, flown('KJFK', 'EGLL'));
  expect(routes).toMatchObject([{ key: 'EGLL-KJFK', count: 3 }, { count: 1 }]);
  const [line] = arcSegments(routes[0]!.arc);
  expect(line).toHaveLength(64);
  // The great circle passes north of both airports.
  expect(Math.max(...line!.map(({ lat }) => lat))).toBeCloseTo(53.7, 0);
});

test('only a flown entry with two listed airports has a route', () => {
  const whole = flown('EGLL', 'KJFK');
  const deleted = { ...whole, deletedAt: '2024-01-01T00:00:00Z' };
  const partial = [flown('EGLL'), flown(undefined, 'EGLL'), flown('EGLL', 'ZZZZ')];
  expect(routesOf({ ...whole, kind: 'spotted' }, deleted, ...partial)).toEqual([]);
});

test('an area has the routes that cross it or end in it', () => {
  const routes = routesOf(flown('EGLL', 'KJFK'), flown('VHHH', 'KLAX'), flown('EKRK', 'EKRK'));
  const keysIn = (lat: number, lon: number, radius: number) =>
    routesThrough(routes, { lat, lon, radius }).map(({ key }) => key);
  expect(keysIn(53, -30, 3)).toEqual(['EGLL-KJFK']);
  expect(keysIn(55.6, 12.1, 0.1)).toEqual(['EKRK-EKRK']);
  expect(keysIn(-30, 20, 10)).toEqual([]);
  expect(keysIn(0, 0, 180)).toHaveLength(3);
});

test('any arc, over a pole or to the antipode, joins its ends and never jumps across the map', () => {
  const degrees = (limit: number) =>
    fc.oneof(
      fc.double({ min: -limit, max: limit, noNaN: true }),
      fc.constantFrom(-limit, 0, limit),
    );
  const position = fc.record({ lat: degrees(90), lon: degrees(180) });
  const property = fc.property(position, position, (from, to) => {
    const arc = arcBetween(from, to);
    const lines = arcSegments(arc);
    const points = lines.flat();
    expect(points).toHaveLength(ARC_POINTS + 2 * (lines.length - 1));
    expect(angleBetween(vectorOf(points[0]!), vectorOf(from))).toBeLessThan(1e-6);
    expect(angleBetween(vectorOf(points.at(-1)!), vectorOf(to))).toBeLessThan(1e-6);
    expect(points.every((point) => angleToArc(arc, vectorOf(point)) < 0.03)).toBe(true);
    const steps = lines.flatMap((line) => line.slice(1).map(({ lon }, n) => lon - line[n]!.lon));
    expect(steps.every((step) => Math.abs(step) <= 180)).toBe(true);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('a place at the fence belongs to the airport, and not to a slightly nearer strip', () => {
  const airports = [...AIRPORTS, airport('XSTR', 51.45, -0.41)];
  expect(nearestAirport({ lat: 51.4636, lon: -0.4262 }, airports)?.icao).toBe('EGLL');
  expect(nearestAirport({ lat: 51.451, lon: -0.411 }, airports)?.icao).toBe('XSTR');
});
