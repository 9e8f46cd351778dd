import type { Entry } from '@spotting/core/entry/entry';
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

/** Every field but the kind and registration, in words. The list is the same for every entry. */
export function factsOf(entry: Entry): Fact[] {
  const { airlineId, originIcao, destIcao } = entry;
  return [
    { label: t('entry.field.airline'), value: operatorLabel({ airlineId }) },
    { label: t('entry.field.operator'), value: entry.operatorName },
    { label: t('entry.field.type'), value: typeFact(entry.aircraftTypeCode) },
    { label: t('entry.field.airport'), value: airportLabel(entry.airportIcao) },
    { label: t('entry.field.origin'), value: originIcao && airportLabel(originIcao) },
    { label: t('entry.field.destination'), value: destIcao && airportLabel(destIcao) },
    { label: t('entry.field.flightNumber'), value: entry.flightNumber },
    { label: t('entry.field.observedAt'), value: timeFact(entry) },
    { label: t('entry.field.notes'), value: entry.notes },
  ];
}

const comparedFacts = (version: Entry): Fact[] => [
  {
    label: t('conflicts.status'),
    value: t(version.deletedAt ? 'conflicts.isDeleted' : 'conflicts.isKept'),
  },
  { label: t('entry.field.kind'), value: t(`entry.kind.${version.kind}`) },
  { label: t('entry.field.registration'), value: version.registrationRaw },
  ...factsOf(version),
];

/** For each version, the facts on which the versions do not all agree. */
export function differingFacts(versions: readonly Entry[]): Fact[][] {
  const lists = versions.map(comparedFacts);
  return lists.map((facts) =>
    facts.filter(({ value }, at) => lists.some((other) => other[at]?.value !== value)),
  );
}
