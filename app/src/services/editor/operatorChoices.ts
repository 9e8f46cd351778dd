import type { Entry } from '@spotting/core/entry/entry';
import { MAX_OPERATOR_NAME_LENGTH, type EntryFields } from '@spotting/core/entry/fields';
import {
  createAirlineResolver,
  meansNoAirline,
} from '@spotting/core/reference/resolve/airlineResolver';
import { foldText } from '@spotting/core/text/foldText';
import { catalog } from '@spotting/data/catalog';
import { t } from '../../i18n/t';
import { joinParts } from '../../utils/joinText';
import { rankCodes, type Choice, type ChoiceSearch } from './choice';
import { recentChoices } from './recentChoices';

const LONGEST_CODE = 3;
const airlineNamed = createAirlineResolver(catalog);

/** Who flies an aircraft: a listed airline, someone else by name, or neither. */
export type Operator = Pick<EntryFields, 'airlineId' | 'operatorName'>;

export const operatorKey = ({ airlineId, operatorName }: Operator): string =>
  airlineId || `name:${operatorName ?? ''}`;

export function operatorChoice(
  value: Operator,
  title: string,
  subtitle?: string,
): Choice<Operator> {
  return { value, key: operatorKey(value), title, subtitle, code: value.airlineId };
}

const byName = (operatorName: string, subtitle?: string, title = operatorName) =>
  operatorChoice({ operatorName }, title, subtitle || t('pickers.otherOperator'));

function byCode(airlineId: string): Choice<Operator>[] {
  const { name, iata, country } = catalog.airline(airlineId) ?? {};
  return name ? [operatorChoice({ airlineId }, name, joinParts(iata, country))] : [];
}

/** An air force has a code for each of its call signs, and is listed once. */
function withoutRepeats(choices: Choice<Operator>[]): Choice<Operator>[] {
  const listed = new Set<string>();
  return choices.filter(({ title, code = '' }) => {
    const name = `${title}|${catalog.airline(code)?.country}`;
    return !listed.has(name) && listed.add(name);
  });
}

/** Finds what the importer would, and takes any operator by name. */
export function operatorSearch(entries: readonly Entry[]): ChoiceSearch<Operator> {
  const recent = recentChoices(entries, ['airlineId']);
  const recentNames = recentChoices(entries, ['operatorName']);
  const search = (query: string, wellKnown?: boolean) =>
    catalog.searchAirlines(query, { recent, wellKnown }).map(({ id }) => id);

  function matches(typed: string): Choice<Operator>[] {
    const folded = foldText(typed);
    const own = recentNames
      .filter((name) => ` ${foldText(name)}`.includes(` ${folded}`))
      .map((name) => byName(name));
    if (!typed) return [...recent.flatMap(byCode), ...own, ...search('').flatMap(byCode)];

    const resolved = airlineNamed(typed);
    const sure = resolved && !resolved.isGuess ? [resolved.code] : [];
    const brands = (match: 'exact' | 'prefix') =>
      catalog.searchNamedOperators(typed, { match }).map((one) => byName(one.name, one.country));
    const wellKnown = rankCodes(search(typed, true), sure, true).flatMap(byCode);
    const others = rankCodes(search(typed), [resolved?.code ?? ''], false).flatMap(byCode);
    // Two or three letters are more likely an airline's code than the start of a name.
    const first = typed.length > LONGEST_CODE || sure.length === 0 ? brands('exact') : [];
    const likely = typed.length > LONGEST_CODE ? [...own, ...wellKnown] : [...wellKnown, ...own];
    return [...first, ...likely, ...brands('prefix'), ...others];
  }

  return (query) => {
    const typed = query.trim().slice(0, MAX_OPERATOR_NAME_LENGTH);
    if (meansNoAirline(typed)) return [];
    const found = withoutRepeats(matches(typed));
    const isNew = typed && !found.some(({ title }) => foldText(title) === foldText(typed));
    return isNew ? [...found, byName(typed, '', t('pickers.useTyped', { text: typed }))] : found;
  };
}
