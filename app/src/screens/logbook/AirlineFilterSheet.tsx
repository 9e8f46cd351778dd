import type { LogbookTally } from '@spotting/core/tally/logbookTally';
import { foldText } from '@spotting/core/text/foldText';
import { catalog } from '@spotting/data/catalog';
import PickerSheet, { type PickerRow } from '../../components/pickers/PickerSheet';
import { useTally } from '../../hooks/useTally';
import { t } from '../../i18n/t';

const ALL = 'all';

const airlineCounts = ({ airlines }: LogbookTally) => [...airlines];

/** The airlines in the logbook, the most logged first. */
function searchLoggedAirlines(counts: [string, number][], query: string): PickerRow[] {
  const wanted = foldText(query.trim());
  const rows = [...counts]
    .sort(([, a], [, b]) => b - a)
    .map(([id, count]) => ({
      key: id,
      title: catalog.airline(id)?.name ?? id,
      subtitle: t('common.entries', { count }),
      code: id,
    }));
  if (!wanted) return [{ key: ALL, title: t('logbook.filter.allAirlines') }, ...rows];
  return rows.filter(({ key, title }) =>
    foldText(`${title} ${key} ${catalog.airline(key)?.iata ?? ''}`).includes(wanted),
  );
}

interface Props {
  visible: boolean;
  airlineId: string | undefined;
  onPick: (airlineId: string | undefined) => void;
  onClose: () => void;
}

export default function AirlineFilterSheet({ airlineId, onPick, ...sheet }: Props) {
  const counts = useTally(airlineCounts);
  return (
    <PickerSheet
      {...sheet}
      title={t('logbook.filter.airlineTitle')}
      searchLabel={t('logbook.filter.airlineSearch')}
      search={(query) => searchLoggedAirlines(counts, query)}
      describe={(row) => row}
      selectedKey={airlineId ?? ALL}
      onPick={({ key }) => onPick(key === ALL ? undefined : key)}
    />
  );
}
