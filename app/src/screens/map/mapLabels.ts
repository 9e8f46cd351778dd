import { routesThrough, type FlownRoute, type MapArea } from '@spotting/core/map/flownRoutes';
import { pointAlong, shareNearest } from '@spotting/core/map/greatCircle';
import { RADIANS_PER_DEGREE, vectorOf, type Position } from '@spotting/core/map/sphere';
import type { Airport } from '@spotting/core/reference/records';
import { t } from '../../i18n/t';
import { airportShortLabel } from '../../utils/referenceNames';
import { areWithin, degreesHigh } from './nearness';

/** More would hide the arcs. Zooming in brings out the others. */
const MAX_LABELS = 30;
const MAX_ROUTES_TRIED = 2 * MAX_LABELS;
const LABEL = { width: 1 / 8, height: 1 / 16 };
/** What is sure to be in view, however the phone is held. */
const VIEW = { width: 0.42, height: 0.42 };
/** Along an arc, as a share of the distance from the map's centre to its corner. */
const STEP = 0.15;
/** In label heights. Over the home airport's label they could be behind a pin. */
const ROWS_UNDER_HOME = [1.1, 2.2, 3.3];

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

const namedCount = ({ icao }: Airport, count: number) =>
  t('map.namedTimes', { airport: airportShortLabel(icao), count });

/** Where an arc's count could go: its middle, or else a part of it that is in view. */
function placesAlong({ arc }: FlownRoute, area: MapArea): Position[] {
  const nearest = shareNearest(arc, vectorOf(area));
  const step = (area.radius * STEP * RADIANS_PER_DEGREE) / arc.length;
  const [middle, ...others] = [0.5, ...[0, 1, -1, 2, -2].map((steps) => nearest + steps * step)]
    .filter((share) => share > 0 && share < 1)
    .map((share) => pointAlong(arc, share)) as [Position, ...Position[]];
  const inView = [middle, ...others].filter((place) => areWithin(VIEW, area, place, area));
  return inView.length > 0 ? inView : [middle];
}

/** Where they crowd, local flights come first, then the home airport, then the most flown routes. */
export function mapLabels(
  routes: readonly FlownRoute[],
  home: Airport | undefined,
  area: MapArea,
): MapLabel[] {
  const labels: MapLabel[] = [];
  const isFree = (place: Position) => !labels.some((it) => areWithin(LABEL, it, place, area));
  function put(places: Position[], key: string, text: string, spoken: () => string) {
    const place = labels.length < MAX_LABELS ? places.find(isFree) : undefined;
    if (place) labels.push({ lat: place.lat, lon: place.lon, key, text, spoken: spoken() });
    return place !== undefined;
  }
  const putCount = (route: FlownRoute, places: Position[], text: string) =>
    put(places, route.key, text, () => describeRoute(route));

  const isLocal = ({ from, to }: FlownRoute) => from.icao === to.icao;
  for (const route of routes.filter(isLocal)) {
    putCount(route, [route.from], namedCount(route.from, route.count));
  }
  if (home) {
    const airport = airportShortLabel(home.icao);
    put([home], 'home', airport, () => t('map.home', { airport }));
  }

  const repeated = routes.filter((route) => route.count > 1 && !isLocal(route));
  const nearestFirst = new Set([...routesThrough(repeated, area), ...repeated]);
  for (const route of [...nearestFirst].slice(0, MAX_ROUTES_TRIED)) {
    const { from, to, count } = route;
    if (putCount(route, placesAlong(route, area), t('map.times', { count }))) continue;
    if (home?.icao !== from.icao && home?.icao !== to.icao) continue;
    // The home airport's label covers the whole arc, so the count names the far end.
    const rowHeight = degreesHigh(LABEL.height, home, area);
    const under = ROWS_UNDER_HOME.map((rows) => ({ ...home, lat: home.lat - rows * rowHeight }));
    putCount(route, under, namedCount(home.icao === from.icao ? to : from, count));
  }
  return labels;
}
