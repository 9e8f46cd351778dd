import { isUnidentified } from '@spotting/core/entry/aircraft';
import type { Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import { UNLISTED } from '@spotting/core/reference/records';
import type { RankedField } from '@spotting/core/tally/totals';
import { t } from '../../i18n/t';
import { formatObserved } from '../../utils/formatDate';
import { joinParts } from '../../utils/joinText';
import {
  aircraftTypeLabel,
  airportLabel,
  airportShortLabel,
  operatorLabel,
} from '../../utils/referenceNames';

/** "Airbus A319 · British Airways". With no registration, the notes tell one from another. */
export const aircraftLine = (entry: Entry): string =>
  joinParts(
    aircraftTypeLabel(entry.aircraftTypeCode),
    operatorLabel(entry),
    isUnidentified(entry) && entry.notes?.split('\n')[0],
  );

/** "LHR", or the name of an unlisted place. */
export const shortPlaceOf = ({ airportIcao, placeName }: EntryFields): string =>
  (airportIcao === UNLISTED && placeName) || airportShortLabel(airportIcao);

/** "AMS → LHR", when the entry has both ends. */
export const routeOf = ({ originIcao, destIcao }: Entry): string | undefined =>
  originIcao &&
  destIcao &&
  t('entry.route', { from: airportShortLabel(originIcao), to: airportShortLabel(destIcao) });

/** "LHR · 8 Sep 2024, 23:30". */
export const placeLine = (entry: Entry): string =>
  joinParts(routeOf(entry) ?? shortPlaceOf(entry), formatObserved(entry));

const CODE_LABELS: Record<RankedField, (code: string) => string> = {
  aircraftTypeCode: aircraftTypeLabel,
  airlineId: (airlineId) => operatorLabel({ airlineId }) ?? airlineId,
  airportIcao: airportLabel,
};

/** The name of a type, an airline or an airport. */
export const codeLabel = (field: RankedField, code: string): string => CODE_LABELS[field](code);
