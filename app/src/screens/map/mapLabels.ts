import type { FlownRoute, MapArea } from '@spotting/core/map/flownRoutes';
import { pointAlong } from '@spotting/core/map/greatCircle';
import { RADIANS_PER_DEGREE, type Position } from '@spotting/core/map/sphere';
import type { Airport } from '@spotting/core/reference/records';
import { t } from '../../i18n/t';
import { airportShortLabel } from '../../utils/referenceNames';

/** More would hide the arcs. Zooming in brings out the others. */
const MAX_LABELS = 30;
/** The room that a label takes, as a share of the distance from the map's centre to its corner. */
const LABEL_WIDTH = 1 / 8;
const LABEL_HEIGHT = 1 / 16;

export interface MapLabel extends Position {
  key: string;
  text: string;
  spoken: string;
}

export function describeRoute({ from, to, count }: FlownRoute): string {
  const airport = airportShortLabel(from.icao);
  return from.icao === to.icao
    ? t('map.localFlight', { airport, count })
    : t('map.route', { from: airport, to: airportShortLabel(to.icao), count });
}

const degreesEastOrWest = (a: Position, b: Position) =>
  Math.abs(((a.lon - b.lon + 540) % 360) - 180);

/** Those that cover none before them, taking first the ones in the area. */
function withoutOverlaps(labels: MapLabel[], area: MapArea): MapLabel[] {
  const isInArea = (label: Position) =>
    Math.max(degreesEastOrWest(label, area), Math.abs(label.lat - area.lat)) < area.radius;
  const covers = (a: Position, b: Position) =>
    degreesEastOrWest(a, b) < area.radius * LABEL_WIDTH &&
    Math.abs(a.lat - b.lat) < area.radius * LABEL_HEIGHT * Math.cos(a.lat * RADIANS_PER_DEGREE);
  const kept: MapLabel[] = [];
  for (const label of [...labels.filter(isInArea), ...labels.filter((it) => !isInArea(it))]) {
    if (kept.length === MAX_LABELS) break;
    if (!kept.some((other) => covers(other, label))) kept.push(label);
  }
  return kept;
}

function routeLabel(route: FlownRoute): MapLabel {
  const { from, to, count, key, arc } = route;
  const text =
    from.icao === to.icao
      ? t('map.localTimes', { airport: airportShortLabel(from.icao), count })
      : t('map.times', { count });
  return { ...pointAlong(arc, 0.5), key, text, spoken: describeRoute(route) };
}

function homeLabel({ icao, lat, lon }: Airport): MapLabel {
  const airport = airportShortLabel(icao);
  return { lat, lon, key: 'home', text: airport, spoken: t('map.home', { airport }) };
}

/** Where they crowd, local flights come first, then the home airport, then the most flown routes. */
export function mapLabels(
  routes: readonly FlownRoute[],
  home: Airport | undefined,
  area: MapArea,
): MapLabel[] {
  const local = routes.filter(({ from, to }) => from.icao === to.icao);
  const repeated = routes.filter(({ from, to, count }) => from.icao !== to.icao && count > 1);
  return withoutOverlaps(
    [...local.map(routeLabel), ...(home ? [homeLabel(home)] : []), ...repeated.map(routeLabel)],
    area,
  );
}
