import {
  CELL_SEPARATOR,
  POSITION_RADIX,
  type PackedTable,
} from '@spotting/core/reference/packedTable';
import type { Airport } from '@spotting/core/reference/records';

const MAX_DEGREES = 1.5;
// The search index lists airports by size, and those with airline flights fill about this much of it.
const AIRLINE_SHARE = 0.2;

/** A busy airport is worth a longer drive than a club's field. */
function pullOf(position: number, { lines, prominentEnd }: PackedTable['index']): number {
  if (position < prominentEnd) return 8;
  return position < lines.length * AIRLINE_SHARE ? 3 : 0.3;
}

/**
 * The codes of the airports around one, nearest first. Decoding every row would hold a picker up,
 * so the packed rows are searched for the country and the whole degrees of latitude.
 */
export function codesAround(
  { rows, index }: PackedTable,
  { country, lat, lon }: Airport,
): string[] {
  const shrink = Math.cos((lat * Math.PI) / 180);
  const found: { code: string; distance: number }[] = [];
  for (let degree = Math.trunc(lat - MAX_DEGREES); degree <= lat + MAX_DEGREES; degree++) {
    const needle = `|${country}|${degree}.`;
    for (let at = rows.indexOf(needle); at >= 0; at = rows.indexOf(needle, at + 1)) {
      const row = rows.slice(rows.lastIndexOf('\n', at) + 1, rows.indexOf('\n', at));
      const [code = '', position = '', , , , , rowLat, rowLon] = row.split(CELL_SEPARATOR);
      const degrees = Math.hypot(Number(rowLat) - lat, (Number(rowLon) - lon) * shrink);
      const distance = degrees / pullOf(parseInt(position, POSITION_RADIX), index);
      if (degrees <= MAX_DEGREES) found.push({ code, distance });
    }
  }
  return found.sort((a, b) => a.distance - b.distance).map(({ code }) => code);
}
