import { unguardCell } from '../../csv/writeCsv';
import { registrationProblem } from '../../entry/registration';
import type { Catalog } from '../../reference/catalog';
import { UNLISTED } from '../../reference/records';
import type { Details } from './details';

// The text of `writeSharedList` is read by position, so that nothing in it needs guessing.

const HEADING =
  /^(\d\d? \w{3} \d{4}) \u00b7 (?:Unlisted place|[^\u00b7]* \((\w{4})\))(?: \u00b7 (.+))?$/;
const TYPE = /^(?:[A-Z\d]{2,4}|\?)$/;
const ROUTE = /^(?:(flown)|route)(?: (?:(\w{4})|\?)-(?:(\w{4})|\?))?$/;
const LABELLED = [
  ['time', /^(\d\d:\d\d)$/],
  ['markings', /^"(.*)"$/],
  ['constructionNumber', /^c\/n (.+)$/],
  ['flightNumber', /^(?:flight )?(.+)$/],
] as const;

const unguarded = (text: string) => unguardCell(text.replace(/([,;]) '(?=["']*[=+\-@])/g, '$1 '));

export function readSharedHeading(line: string) {
  const [, date, airport = UNLISTED, placeName] = HEADING.exec(line) ?? [];
  return date ? { date, airport, placeName: placeName && unguarded(placeName) } : undefined;
}

/** Undefined for a line that has lost its columns on the way, or that someone has added. */
export function readSharedLine(line: string, catalog: Catalog): Details['found'] | undefined {
  const [registration = '', type = '', operator, ...others] = line.split(/ {2,}/);
  if (!operator || !TYPE.test(type) || registrationProblem(registration)) return undefined;
  const found: Details['found'] = { registration, type: type === '?' ? UNLISTED : type };

  const name = unguarded(operator);
  const [named] = catalog.searchAirlines(name, { match: 'exact', limit: 1 });
  found.airline = named?.name === name ? named.id : / \(([A-Z\d]{3})\)$/.exec(name)?.[1];
  if (!found.airline && operator !== '?') found.operatorName = name;

  for (const text of others.filter((column) => column !== 'NEW')) {
    const route = ROUTE.exec(text);
    if (route) [, found.kind, found.origin, found.destination] = route;
    const [field, pattern] = LABELLED.find(([, label]) => label.test(text)) ?? [];
    if (route || !field) continue;
    if (found[field]) return undefined;
    found[field] = unguarded(text.replace(pattern, '$1'));
  }
  return found;
}
