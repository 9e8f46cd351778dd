import type { Entry } from '@spotting/core/entry/entry';
import {
  aircraftTypeCodeSchema,
  MAX_OPERATOR_NAME_LENGTH,
  type EntryFields,
} from '@spotting/core/entry/fields';
import { UNLISTED, type Airline } from '@spotting/core/reference/records';
import { foldText } from '@spotting/core/text/foldText';
import { catalog } from '@spotting/data/catalog';
import { t } from '../../i18n/t';
import { recentChoices } from './recentChoices';

/** Who flies an aircraft: a listed airline, someone else by name, or neither. */
export type Operator = Pick<EntryFields, 'airlineId' | 'operatorName'>;

export interface Choice<Value> {
  value: Value;
  key: string;
  title: string;
  subtitle?: string;
  code?: string;
}

export type ChoiceSearch<Value> = (query: string) => Choice<Value>[];

export const operatorKey = ({ airlineId, operatorName }: Operator): string =>
  airlineId || `name:${operatorName ?? ''}`;

/** The ways out of a list come after the matches, or after the recent choices until there are any. */
function withExtras<Value>(
  found: Choice<Value>[],
  extras: Choice<Value>[],
  query: string,
  recent: readonly string[],
): Choice<Value>[] {
  const at = query.trim() ? found.length : found.filter(({ key }) => recent.includes(key)).length;
  return [...found.slice(0, at), ...extras, ...found.slice(at)];
}

const codeChoice = (code: string, title: string, subtitle: string): Choice<string> => ({
  value: code,
  key: code,
  title,
  subtitle,
  code,
});

export function airportSearch(
  entries: readonly Entry[],
  { allowUnlisted }: { allowUnlisted?: boolean } = {},
): ChoiceSearch<string> {
  const recent = recentChoices(entries, ['airportIcao', 'originIcao', 'destIcao']);
  const extras = allowUnlisted
    ? [codeChoice(UNLISTED, t('pickers.unlistedPlace'), t('pickers.unlistedPlaceHint'))]
    : [];
  return (query) => {
    const found = catalog
      .searchAirports(query, { recent })
      .map(({ icao, iata, name, city, country }) =>
        codeChoice(icao, name, [iata, city, country].filter(Boolean).join(' · ')),
      );
    return withExtras(found, extras, query, recent);
  };
}

export function aircraftTypeSearch(entries: readonly Entry[]): ChoiceSearch<string> {
  const recent = recentChoices(entries, ['aircraftTypeCode']);
  const unlisted = codeChoice(UNLISTED, t('pickers.unlistedType'), t('pickers.unlistedTypeHint'));
  const isOwnDesignator = (code: string) =>
    code !== UNLISTED &&
    aircraftTypeCodeSchema.safeParse(code).success &&
    !catalog.aircraftType(code);

  return (query) => {
    const found = catalog
      .searchAircraftTypes(query, { recent })
      .map(({ code, name }) => codeChoice(code, name, ''));
    const typed = query.trim().toUpperCase();
    const own = (typed ? [typed] : recent)
      .filter(isOwnDesignator)
      .map((code) =>
        codeChoice(code, t('pickers.useTyped', { text: code }), t('pickers.otherDesignator')),
      );
    return withExtras(found, [...own, unlisted], query, recent);
  };
}

function operatorChoice(value: Operator, title: string, subtitle?: string): Choice<Operator> {
  return { value, key: operatorKey(value), title, subtitle, code: value.airlineId };
}

/** An air force has a code for each of its call signs. */
const isFirstOfItsName = ({ name, country }: Airline, at: number, all: Airline[]) =>
  all.findIndex((other) => other.name === name && other.country === country) === at;

export function operatorSearch(entries: readonly Entry[]): ChoiceSearch<Operator> {
  const recent = recentChoices(entries, ['airlineId']);
  const recentNames = recentChoices(entries, ['operatorName']);
  const nobody = operatorChoice({}, t('pickers.noAirline'), t('pickers.noAirlineHint'));
  const named = (operatorName: string, title = operatorName) =>
    operatorChoice({ operatorName }, title, t('pickers.otherOperator'));

  return (query) => {
    const found = catalog
      .searchAirlines(query, { recent })
      .filter(isFirstOfItsName)
      .map(({ id, name, iata, country }) =>
        operatorChoice({ airlineId: id }, name, [iata, country].filter(Boolean).join(' · ')),
      );
    const typed = query.trim().slice(0, MAX_OPERATOR_NAME_LENGTH);
    const folded = foldText(typed);
    const names = recentNames.filter((name) => ` ${foldText(name)}`.includes(` ${folded}`));
    const known = names.map((name) => named(name));
    if (!typed) return withExtras(found, [...known, nobody], query, recent);

    const isNew = !names.some((name) => foldText(name) === folded);
    const asTyped = isNew ? [named(typed, t('pickers.useTyped', { text: typed }))] : [];
    // Two or three letters are more likely an airline's code than the start of a name.
    const matches = typed.length > 3 ? [...known, ...found] : [...found, ...known];
    return [...matches, ...asTyped, nobody];
  };
}
