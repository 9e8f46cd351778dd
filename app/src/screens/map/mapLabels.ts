import type { FlownRoute } from '@spotting/core/map/flownRoutes';
import { pointAlong } from '@spotting/core/map/greatCircle';
import type { Position } from '@spotting/core/map/sphere';
import type { Airport } from '@spotting/core/reference/records';
import { t } from '../../i18n/t';
import { airportShortLabel } from '../../utils/referenceNames';

/** More would hide the arcs. Zooming in brings out the counts of the others. */
const MAX_COUNTS = 30;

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

/** The home airport, a marker for each local flight, and the counts of repeated routes. */
export function mapLabels(routes: readonly FlownRoute[], home: Airport | undefined): MapLabel[] {
  const label = (route: FlownRoute, text: string): MapLabel => ({
    ...pointAlong(route.arc, 0.5),
    key: route.key,
    text,
    spoken: describeRoute(route),
  });
  const local = routes.filter(({ from, to }) => from.icao === to.icao);
  const repeated = routes.filter(({ from, to, count }) => from.icao !== to.icao && count > 1);
  const labels = [
    ...repeated
      .slice(0, MAX_COUNTS)
      .map((route) => label(route, t('map.times', { count: route.count }))),
    ...local.map((route) => {
      const airport = airportShortLabel(route.from.icao);
      return label(route, t('map.localTimes', { airport, count: route.count }));
    }),
  ];
  if (home && !local.some(({ from }) => from.icao === home.icao)) {
    const airport = airportShortLabel(home.icao);
    const spoken = t('map.home', { airport });
    labels.push({ lat: home.lat, lon: home.lon, key: 'home', text: airport, spoken });
  }
  return labels;
}
