import type { FlownRoute, MapArea } from '@spotting/core/map/flownRoutes';
import type { Position } from '@spotting/core/map/sphere';
import type { SpottingLocation } from '@spotting/core/wire/locations';
import type { MapLabel } from './mapLabels';

/** A place to look at, and how many degrees of longitude to show. */
export interface Camera extends Position {
  span: number;
}

/** What the phone's map and the browser's both take. */
export interface CanvasProps {
  /** The map moves whenever this is a new object. */
  camera: Camera;
  routes: readonly FlownRoute[];
  labels: readonly MapLabel[];
  locations: readonly SpottingLocation[];
  /** Called when the map has come to rest. */
  onAreaChange: (area: MapArea) => void;
  onPressLocation: (location: SpottingLocation) => void;
  /** A tap on the map itself, which may be on an arc. */
  onPress: (position: Position) => void;
  onLongPress: (position: Position) => void;
}

/** In a crowd, thin arcs are easier to tell apart and quicker to draw. */
export const arcWidth = (routeCount: number): number => (routeCount > 100 ? 1 : 2);
