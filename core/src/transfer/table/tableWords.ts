import { exactCell, firstFilled, tidy } from '../cellText';
import { createTimeReader } from '../row/rowTime';
import type { RowWords, WordName } from '../source';
import type { Layout } from './layout';

/** Our own export keeps these exactly, even a lone `-`. */
const FREE_TEXT = [
  ...(['registration', 'operatorName', 'flightNumber', 'notes'] as const),
  ...(['constructionNumber', 'markings', 'placeName', 'photos'] as const),
];
const NAMES = ['airline', 'type', 'airport', 'origin', 'destination'] as const;
const FLAGS = ['kind', 'utcOffset', 'cancelled'] as const;
const BETWEEN_STOPS =
  /\s*(?:[-\u2013\u2014]?>|[\u2192\u2708\u2794\u27a1]\ufe0f?)\s*|\s+(?:[-\u2013\u2014]|to)\s+/i;
const CODES_ONLY = /^[A-Z]{3,4}(?:\s*[-\u2013\u2014/ ]\s*[A-Z]{3,4})+$/i;
const MAX_ROUTE_LENGTH = 400;
const NO_DURATION = /^0?0:00(?::00)?$/;

/** The places of `LHR-JFK`, `LHR > SIN > SYD` or `Paris to Rome`. */
export function stopsOf(route: string): string[] {
  if (route.length > MAX_ROUTE_LENGTH) return [route];
  const stops = route.split(BETWEEN_STOPS);
  if (stops.length > 1) return stops;
  return CODES_ONLY.test(route) ? route.split(/[^a-z]+/i) : route.split(/[-\u2013]/);
}

/** A function that sorts a row's cells into what they say. */
export function createWordsReader(layout: Layout, now: number) {
  const { columns, headings, maker, isOwnExport: isExact = false } = layout;
  const timeOf = createTimeReader(now, layout);
  const typeColumns = columns.type.filter((column) => column !== maker);
  const exactOrNamed = (cells: string[], from: number[]) =>
    exactCell(cells, from).trim() || firstFilled(cells, from);
  const joined = (between: string) => (cells: string[], from: number[]) =>
    from
      .map((column) => tidy(cells[column] ?? ''))
      .filter(Boolean)
      .join(between);
  const dateIn = layout.hasDateParts
    ? (cells: string[], from: number[]) => joined('-')(cells, [...from].reverse())
    : firstFilled;

  const readerOf = (name: WordName) => {
    if (name === 'markings' && columns.markings.length > 1) return joined(', ');
    if (!isExact || FLAGS.some((flag) => flag === name)) return firstFilled;
    return NAMES.some((named) => named === name) ? exactOrNamed : exactCell;
  };
  // Only the columns that this file has are visited for each row.
  const present = [...FREE_TEXT, ...NAMES, ...FLAGS]
    .map((name) => ({
      name,
      from: name === 'type' ? typeColumns : columns[name],
      read: readerOf(name),
    }))
    .filter(({ from }) => from.length > 0);
  const kept = layout.otherColumns
    .filter(({ use }) => use === 'notes')
    .map(({ column }) => ({ column, label: headings[column] ? `${headings[column]}: ` : '' }));
  const isDiary = columns.airport.length === 0 && layout.routeKind === 'flown';

  function readRoute(words: RowWords, route: string): void {
    const stops = stopsOf(route);
    if (stops.length > 1) {
      words.origin = stops[0]?.trim();
      words.destination = stops.at(-1)?.trim();
    }
    if (stops.length !== 2) words.remarks.push(`Route: ${route}`);
  }

  function readOtherTypes(words: RowWords, cells: string[]): void {
    const made = tidy(cells[maker ?? -1] ?? '');
    const models = typeColumns.map((column) => tidy(cells[column] ?? '')).filter(Boolean);
    const named = made
      ? models.map((model) => (model.includes(made) ? model : `${made} ${model}`))
      : [];
    [words.type = made, ...words.otherTypes] = [...named, ...models];
  }

  return (cells: string[]): RowWords => {
    const when = timeOf(dateIn(cells, columns.date), firstFilled(cells, columns.time));
    const words: RowWords = { when, remarks: [], isExact };
    // Indexes, since an iterator for every row is slow with no JIT.
    for (let at = 0; at < present.length; at++) {
      const { name, from, read } = present[at] as (typeof present)[number];
      words[name] = read(cells, from);
    }
    for (let at = 0; at < kept.length; at++) {
      const { column, label } = kept[at] as (typeof kept)[number];
      const text = tidy(cells[column] ?? '');
      if (text && !NO_DURATION.test(text)) words.remarks.push(label + text);
    }
    const route = columns.route.length > 0 && firstFilled(cells, columns.route);
    if (route) readRoute(words, route);
    if (!isExact && columns.type.length > 1) readOtherTypes(words, cells);
    const isBareRoute = isDiary || (!words.airport && words.origin && words.destination);
    if (isBareRoute && !words.kind) words.likelyKind = layout.routeKind;
    return words;
  };
}
