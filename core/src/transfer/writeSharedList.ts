import { guardCell } from '../csv/writeCsv';
import type { EntryFields } from '../entry/fields';
import type { Catalog } from '../reference/catalog';
import { airlineCodeOfFlightNumber } from '../reference/flightNumber';
import { UNLISTED } from '../reference/records';
import { wallClockOf } from '../time/observedAt';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const BEFORE_FORMULA = /([,;]) ?(?=["']*[=+\-@\uff1d\uff0b\uff0d\uff20])/g;

/** Free text as one column: two spaces would end it, and a spreadsheet may split it at a comma. */
const oneColumn = (text = '') =>
  guardCell(text.replace(/\s+/g, ' ').trim()).replace(BEFORE_FORMULA, "$1 '");

const labelled = (before: string, text?: string, after = '') =>
  text?.trim() ? before + oneColumn(text) + after : '';

function headingOf({ observedAt, airportIcao, placeName }: EntryFields, catalog: Catalog): string {
  const [year, month, day] = observedAt.slice(0, 10).split('-');
  const airport = catalog.airport(airportIcao)?.name.replace(/( International)? Airport$/, '');
  const place =
    airportIcao === UNLISTED ? 'Unlisted place' : `${airport ?? 'Airport'} (${airportIcao})`;
  const date = `${Number(day)} ${MONTHS[Number(month) - 1]} ${year}`;
  return `${date} · ${place}${labelled(' · ', placeName)}`;
}

function operatorOf({ airlineId, operatorName }: EntryFields, catalog: Catalog): string {
  if (!airlineId) return oneColumn(operatorName) || '?';
  const name = catalog.airline(airlineId)?.name ?? 'Airline';
  const isUnique = catalog.searchAirlines(name, { match: 'exact', limit: 1 })[0]?.id === airlineId;
  return oneColumn(isUnique ? name : `${name} (${airlineId})`);
}

function columnsOf(entry: EntryFields, catalog: Catalog, isNew: boolean): string[] {
  const { registrationRaw, aircraftTypeCode, flightNumber = '', originIcao, destIcao } = entry;
  const route = originIcao || destIcao ? `${originIcao ?? '?'}-${destIcao ?? '?'}` : '';
  return [
    // What may come before a registration's first letter means nothing, and could start a formula.
    registrationRaw
      .replace(/^[^\p{L}\p{N}]+/u, '')
      .replace(/\s+/g, ' ')
      .trim(),
    aircraftTypeCode === UNLISTED ? '?' : aircraftTypeCode,
    operatorOf(entry, catalog),
    wallClockOf(entry).time ?? '',
    labelled(airlineCodeOfFlightNumber(flightNumber) ? '' : 'flight ', flightNumber),
    entry.kind === 'flown' ? `flown ${route}`.trim() : labelled('route ', route),
    labelled('"', entry.markings, '"'),
    labelled('c/n ', entry.constructionNumber),
    isNew ? 'NEW' : '',
  ];
}

function aligned(rows: string[][]): string[] {
  const widths: number[] = [];
  for (const row of rows)
    row.forEach((cell, at) => (widths[at] = Math.max(widths[at] ?? 0, cell.length)));
  return rows.map((row) =>
    row
      .flatMap((cell, at) => (widths[at] ? cell.padEnd(widths[at]) : []))
      .join('  ')
      .trimEnd(),
  );
}

/**
 * Entries as aligned text for a forum or a message, under a heading for each day and place, oldest
 * first. Notes are private, and stay out. `readLogbook` takes all the rest back.
 */
export function writeSharedList<Shared extends EntryFields>(
  entries: readonly Shared[],
  catalog: Catalog,
  isNew: (entry: Shared) => boolean,
): string {
  const groups = new Map<string, string[][]>();
  const oldestFirst = [...entries].sort(
    (a, b) => Number(a.observedAt > b.observedAt) - Number(a.observedAt < b.observedAt),
  );
  for (const entry of oldestFirst) {
    const heading = headingOf(entry, catalog);
    const rows = groups.get(heading) ?? [];
    rows.push(columnsOf(entry, catalog, isNew(entry)));
    groups.set(heading, rows);
  }
  return [...groups].map(([heading, rows]) => [heading, ...aligned(rows)].join('\n')).join('\n\n');
}
