import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-110m.json';

const topology = atlas as unknown as Parameters<typeof feature>[0];

/** Natural Earth's countries as one SVG path, on a square Mercator world of the given side. */
export function worldOutline(side: number): string {
  const projection = geoMercator()
    .scale(side / (2 * Math.PI))
    .translate([side / 2, side / 2]);
  return geoPath(projection)(feature(topology, 'countries')) ?? '';
}
