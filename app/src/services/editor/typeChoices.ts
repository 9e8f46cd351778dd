import type { Entry } from '@spotting/core/entry/entry';
import { aircraftTypeCodeSchema } from '@spotting/core/entry/fields';
import { UNLISTED } from '@spotting/core/reference/records';
import { createTypeResolver } from '@spotting/core/reference/resolve/typeResolver';
import { catalog } from '@spotting/data/catalog';
import { t } from '../../i18n/t';
import { aircraftTypeLabel } from '../../utils/referenceNames';
import { codeChoice, rankCodes, type ChoiceSearch } from './choice';
import { recentChoices } from './recentChoices';

const typesNamed = createTypeResolver(catalog);

const isDesignator = (code: string) =>
  code !== UNLISTED && aircraftTypeCodeSchema.safeParse(code).success;

function typeChoice(code: string) {
  const name = aircraftTypeLabel(code);
  return name === code
    ? codeChoice(code, t('pickers.useTyped', { text: code }), t('pickers.otherDesignator'))
    : codeChoice(code, name);
}

/** Finds what the importer would, and takes any designator. */
export function aircraftTypeSearch(entries: readonly Entry[]): ChoiceSearch<string> {
  const recent = recentChoices(entries, ['aircraftTypeCode']);
  return (query) => {
    const typed = query.trim();
    const searched = catalog.searchAircraftTypes(typed, { recent }).map(({ code }) => code);
    if (!typed) return rankCodes(searched, recent, true).filter(isDesignator).map(typeChoice);

    const { codes, isGuess } = typesNamed(typed);
    const ranked = rankCodes(searched, codes, codes.length === 1 && !isGuess);
    return [...new Set([...ranked, typed.toUpperCase()])].filter(isDesignator).map(typeChoice);
  };
}
