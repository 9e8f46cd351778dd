import type { MapArea } from '@spotting/core/map/flownRoutes';
import { RADIANS_PER_DEGREE, type Position } from '@spotting/core/map/sphere';
import type { Camera } from '../canvasProps';

/** The side of the square Mercator world in which every path is drawn. */
export const WORLD = 4096;
const MAX_LAT = 85.05;
const MAX_ZOOM = 2048;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The world point at the middle of the screen, and the pixels to one unit of the world. */
export interface Viewport extends Point {
  zoom: number;
}

const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));

export function worldPointOf({ lat, lon }: Position): Point {
  const north = Math.atanh(Math.sin(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE));
  return { x: (0.5 + lon / 360) * WORLD, y: (0.5 - north / (2 * Math.PI)) * WORLD };
}

export function pixelOf(place: Position, view: Viewport, { width, height }: Size): Point {
  const { x, y } = worldPointOf(place);
  return { x: width / 2 + (x - view.x) * view.zoom, y: height / 2 + (y - view.y) * view.zoom };
}

export function positionAt(pixel: Point, view: Viewport, { width, height }: Size): Position {
  const x = clamp((view.x + (pixel.x - width / 2) / view.zoom) / WORLD, 0, 1);
  const y = clamp((view.y + (pixel.y - height / 2) / view.zoom) / WORLD, 0, 1);
  const north = (0.5 - y) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(north)) / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

const allowedZoom = (zoom: number, { width }: Size) => clamp(zoom, width / WORLD, MAX_ZOOM);

/** Up and down, the world may leave the middle of the screen, so that any place can be centred. */
function withinWorld({ x, y, zoom }: Viewport, size: Size): Viewport {
  const half = size.width / 2 / zoom;
  return { x: clamp(x, half, WORLD - half), y: clamp(y, 0, WORLD), zoom };
}

export function viewportOf(camera: Camera, size: Size): Viewport {
  const zoom = allowedZoom((size.width * 360) / camera.span / WORLD, size);
  return withinWorld({ ...worldPointOf(camera), zoom }, size);
}

/** Carries what lies under the pixel `from` to the pixel `to`, and zooms by `factor`. */
export function moved(view: Viewport, size: Size, from: Point, to: Point, factor: number) {
  const zoom = allowedZoom(view.zoom * factor, size);
  const x = view.x + (from.x - size.width / 2) / view.zoom - (to.x - size.width / 2) / zoom;
  const y = view.y + (from.y - size.height / 2) / view.zoom - (to.y - size.height / 2) / zoom;
  return withinWorld({ x, y, zoom }, size);
}

export const middleOf = ({ width, height }: Size): Point => ({ x: width / 2, y: height / 2 });

export const areaOf = (view: Viewport, size: Size): MapArea => ({
  ...positionAt(middleOf(size), view, size),
  radius: (Math.hypot(size.width, size.height) / 2 / view.zoom / WORLD) * 360,
});
