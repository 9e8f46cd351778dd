import type { Entry } from '@spotting/core/entry/entry';
import { UNLISTED } from '@spotting/core/reference/records';
import { createAirportResolver } from '@spotting/core/reference/resolve/airportResolver';
import { foldText } from '@spotting/core/text/foldText';
import { catalog } from '@spotting/data/catalog';
import { t } from '../../i18n/t';
import { joinParts } from '../../utils/joinText';
import { codeChoice, type ChoiceSearch } from './choice';
import { recentChoices } from './recentChoices';

const NEAR_HOME = 6;
const airportNamed = createAirportResolver(catalog);

/** Before anything is typed: the recent airports, those near home, then the biggest. */
export function airportSearch(entries: readonly Entry[], home = ''): ChoiceSearch<string> {
  const recent = recentChoices(entries, ['airportIcao', 'originIcao', 'destIcao']);
  const nearHome = catalog.airportsNear(home, NEAR_HOME).map(({ icao }) => icao);
  return (query) => {
    const typed = query.trim();
    const found = catalog.searchAirports(typed, {
      recent: typed ? recent : [...recent, ...nearHome],
    });
    // Such as "Manchester, UK" or a retired code, which only the resolver reads.
    const named = found.length === 0 && catalog.airport(airportNamed(typed)?.code ?? '');
    return (named ? [named] : found).map(({ icao, iata, name, city, country }) =>
      codeChoice(icao, name, joinParts(iata, city, country)),
    );
  };
}

/** What a search that ended in "Unlisted place" says of the place, unless it was a search for that. */
export function placeNameIn(query: string): string | undefined {
  const name = query.trim();
  const folded = foldText(name);
  const isWayOut = [t('pickers.unlistedPlace'), UNLISTED].some((words) =>
    foldText(words).startsWith(folded),
  );
  return isWayOut ? undefined : name;
}
