import dayjs from 'dayjs';
import { codeLabel } from '../../../components/entries/entryLines';
import { t } from '../../../i18n/t';
import type { EntryFilter } from '../../../services/logbook/entryFilter';
import { formatDate } from '../../../utils/formatDate';

/** "2024", "May 2024", "14 May 2024", "From 14 May 2024" or both ends. */
function datesLabel({ from, to }: EntryFilter): string | undefined {
  if (!from) return to && t('logbook.filter.until', { date: formatDate(to) });
  if (!to) return t('logbook.filter.since', { date: formatDate(from) });
  const [first, last] = [dayjs(from), dayjs(to)];
  const spans = (unit: 'year' | 'month') =>
    first.isSame(first.startOf(unit), 'day') && last.isSame(first.endOf(unit), 'day');
  if (spans('year')) return first.format('YYYY');
  if (spans('month')) return first.format('MMM YYYY');
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

/** The filters in use that have no chip of their own, each with the change that lifts it. */
export function appliedFilters(filter: EntryFilter) {
  const { aircraftTypeCode, airportIcao } = filter;
  const all: [string | false | undefined, Partial<EntryFilter>][] = [
    [filter.refusedOnly && t('entry.backup.failed'), { refusedOnly: false }],
    [filter.toFinish && t('logbook.filter.toFinish'), { toFinish: false }],
    [filter.newOnly && t('logbook.filter.newOnly'), { newOnly: false }],
    [filter.withPhotos && t('logbook.filter.withPhotos'), { withPhotos: false }],
    [datesLabel(filter), { from: undefined, to: undefined }],
    [
      aircraftTypeCode && codeLabel('aircraftTypeCode', aircraftTypeCode),
      { aircraftTypeCode: undefined },
    ],
    [airportIcao && codeLabel('airportIcao', airportIcao), { airportIcao: undefined }],
  ];
  return all.flatMap(([label, lifted]) => (label ? { label, lifted } : []));
}
