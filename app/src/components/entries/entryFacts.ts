import type { Entry } from '@spotting/core/entry/entry';
import type { FieldName } from '@spotting/core/entry/fields';
import { utcOffsetOf } from '@spotting/core/time/observedAt';
import { UNLISTED } from '@spotting/core/reference/records';
import { t } from '../../i18n/t';
import { formatObserved } from '../../utils/formatDate';
import { aircraftTypeLabel, airportLabel, operatorLabel } from '../../utils/referenceNames';

export interface Fact {
  label: string;
  value: string | undefined;
}

function typeFact(code: string): string {
  const name = aircraftTypeLabel(code);
  return name.endsWith(code) || code === UNLISTED ? name : `${name} (${code})`;
}

function timeFact(entry: Entry): string {
  const shown = formatObserved(entry);
  return entry.dateOnly
    ? t('entry.timeUnknown', { date: shown })
    : t('entry.localTime', { time: shown, offset: utcOffsetOf(entry.observedAt) });
}

type Describe = (entry: Entry) => Fact;

const stated =
  (name: 'flightNumber' | 'notes' | 'constructionNumber' | 'markings' | 'placeName'): Describe =>
  (entry) => ({ label: t(`entry.field.${name}`), value: entry[name] });

/** Each field in words, in the order shown. `dateOnly` is part of the time. */
export const FACTS: Record<Exclude<FieldName, 'dateOnly'>, Describe> = {
  kind: ({ kind }) => ({ label: t('entry.field.kind'), value: t(`entry.kind.${kind}`) }),
  registrationRaw: ({ registrationRaw }) => ({
    label: t('entry.field.registration'),
    value: registrationRaw,
  }),
  airlineId: ({ airlineId }) => ({
    label: t('entry.field.airline'),
    value: operatorLabel({ airlineId }),
  }),
  operatorName: ({ operatorName }) => ({ label: t('entry.field.operator'), value: operatorName }),
  aircraftTypeCode: ({ aircraftTypeCode }) => ({
    label: t('entry.field.type'),
    value: typeFact(aircraftTypeCode),
  }),
  airportIcao: ({ airportIcao }) => ({
    label: t('entry.field.airport'),
    value: airportLabel(airportIcao),
  }),
  placeName: stated('placeName'),
  originIcao: ({ originIcao }) => ({
    label: t('entry.field.origin'),
    value: originIcao && airportLabel(originIcao),
  }),
  destIcao: ({ destIcao }) => ({
    label: t('entry.field.destination'),
    value: destIcao && airportLabel(destIcao),
  }),
  flightNumber: stated('flightNumber'),
  observedAt: (entry) => ({ label: t('entry.field.observedAt'), value: timeFact(entry) }),
  constructionNumber: stated('constructionNumber'),
  markings: stated('markings'),
  notes: stated('notes'),
};
