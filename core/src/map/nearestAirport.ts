import type { Airport } from '../reference/records';
import { angleBetween, vectorOf, type Position } from './sphere';

// Beside a big airport there is often a heliport or a strip that is nearer than its terminal.
const AIRLINE_AIRPORT_PULL = 4;

/** The airport that someone standing at `place` is most likely watching. */
export function nearestAirport(place: Position, airports: readonly Airport[]): Airport | undefined {
  const here = vectorOf(place);
  let nearest: Airport | undefined;
  let least = Infinity;
  for (const airport of airports) {
    const angle = angleBetween(here, vectorOf(airport)) / (airport.iata ? AIRLINE_AIRPORT_PULL : 1);
    if (angle < least) {
      least = angle;
      nearest = airport;
    }
  }
  return nearest;
}
