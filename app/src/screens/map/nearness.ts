import type { MapArea } from '@spotting/core/map/flownRoutes';
import { RADIANS_PER_DEGREE, type Position } from '@spotting/core/map/sphere';

/** A size on the screen, as shares of the distance from the map's centre to its corner. */
export interface Room {
  width: number;
  height: number;
}

/** The map stretches towards the poles, so there a height covers fewer degrees of latitude. */
export const degreesHigh = (height: number, at: Position, { radius }: MapArea) =>
  radius * height * Math.cos(at.lat * RADIANS_PER_DEGREE);

/** Whether two places are drawn within `room` of each other. */
export const areWithin = (room: Room, a: Position, b: Position, area: MapArea): boolean =>
  Math.abs(((a.lon - b.lon + 540) % 360) - 180) < area.radius * room.width &&
  Math.abs(a.lat - b.lat) < degreesHigh(room.height, a, area);
