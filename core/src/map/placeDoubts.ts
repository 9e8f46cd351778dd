import { foldText } from '../text/foldText';
import { angleBetween, vectorOf, type Position } from './sphere';

const EARTH_RADIUS_KM = 6371;
/** Closer than this, two people are standing at the same piece of fence. */
const SAME_PLACE_KM = 0.1;
/** Past the far end of any approach that is worth watching from. */
const FAR_FROM_AIRPORT_KM = 15;

interface Place extends Position {
  id: string;
  name: string;
}

const kmBetween = (a: Position, b: Position) =>
  angleBetween(vectorOf(a), vectorOf(b)) * EARTH_RADIUS_KM;

/** Another location of its airport with the same name, or on the same spot. */
export function nearDuplicate(place: Place, atAirport: readonly Place[]): Place | undefined {
  const name = foldText(place.name.trim());
  return atAirport.find(
    (other) =>
      other.id !== place.id &&
      (foldText(other.name) === name || kmBetween(place, other) < SAME_PLACE_KM),
  );
}

/** In whole kilometres, when it is too far to be right. */
export function doubtfulDistance(place: Position, airport: Position): number | undefined {
  const km = kmBetween(place, airport);
  return km > FAR_FROM_AIRPORT_KM ? Math.round(km) : undefined;
}
