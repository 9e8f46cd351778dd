import {
  angleBetween,
  cross,
  dot,
  RADIANS_PER_DEGREE,
  vectorOf,
  type Position,
  type Vector,
} from './sphere';

export const ARC_POINTS = 64;
const TINY = 1e-9;

/** The shortest way between two places. */
export interface Arc {
  start: Vector;
  end: Vector;
  /** The way in which it leaves `start`. */
  heading: Vector;
  /** The axis that it turns about. */
  axis: Vector;
  /** In radians. */
  length: number;
}

export function arcBetween(from: Position, to: Position): Arc {
  const start = vectorOf(from);
  const end = vectorOf(to);
  const normal = cross(start, end);
  const size = Math.sqrt(dot(normal, normal));
  // From a place to itself or to its antipode every way is as short, so take the meridian.
  const axis: Vector =
    size < TINY
      ? vectorOf({ lat: 0, lon: from.lon - 90 })
      : [normal[0] / size, normal[1] / size, normal[2] / size];
  return { start, end, axis, heading: cross(axis, start), length: angleBetween(start, end) };
}

/** The place that lies `share` of the way along, from 0 to 1. */
export function pointAlong({ start, heading, length }: Arc, share: number): Position {
  const back = Math.cos(share * length);
  const ahead = Math.sin(share * length);
  const x = back * start[0] + ahead * heading[0];
  const y = back * start[1] + ahead * heading[1];
  const z = back * start[2] + ahead * heading[2];
  return {
    lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

/** The arc in 64 points. Where it crosses the antimeridian it is two lines, which meet there. */
export function arcSegments(arc: Arc): Position[][] {
  let last = pointAlong(arc, 0);
  let line = [last];
  const lines = [line];
  for (let step = 1; step < ARC_POINTS; step++) {
    const point = pointAlong(arc, step / (ARC_POINTS - 1));
    if (Math.abs(point.lon - last.lon) > 180) {
      const edge = last.lon > 0 ? 180 : -180;
      const share = (edge - last.lon) / (point.lon + 2 * edge - last.lon) || 0;
      const lat = last.lat + share * (point.lat - last.lat);
      line.push({ lat, lon: edge });
      line = [{ lat, lon: -edge }];
      lines.push(line);
    }
    line.push(point);
    last = point;
  }
  return lines;
}

/** How far along the arc, from 0 to 1, it comes nearest to a place. */
export function shareNearest({ start, end, heading, length }: Arc, place: Vector): number {
  const along = Math.atan2(dot(place, heading), dot(place, start));
  return along >= 0 && along <= length
    ? along / length
    : Number(dot(place, end) > dot(place, start));
}

/** The angle, in radians, from a place to the nearest point of the arc. */
export function angleToArc({ start, end, heading, axis, length }: Arc, place: Vector): number {
  const along = Math.atan2(dot(place, heading), dot(place, start));
  return along >= 0 && along <= length
    ? Math.asin(Math.min(1, Math.abs(dot(place, axis))))
    : Math.min(angleBetween(place, start), angleBetween(place, end));
}
