/** Degrees north and east. */
export interface Position {
  lat: number;
  lon: number;
}

/** From the centre of the Earth, whose radius is 1. */
export type Vector = readonly [x: number, y: number, z: number];

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function vectorOf({ lat, lon }: Position): Vector {
  const ring = Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    ring * Math.cos(lon * RADIANS_PER_DEGREE),
    ring * Math.sin(lon * RADIANS_PER_DEGREE),
    Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** In radians. */
export const angleBetween = (a: Vector, b: Vector): number =>
  Math.acos(Math.max(-1, Math.min(1, dot(a, b))));
