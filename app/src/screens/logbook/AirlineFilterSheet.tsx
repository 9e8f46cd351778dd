import { foldText } from '@spotting/core/text/foldText';
import { catalog } from '@spotting/data/catalog';
import PickerSheet, { type PickerRow } from '../../components/pickers/PickerSheet';
import { t } from '../../i18n/t';
import { getTally } from '../../store/logbookStore';

const ALL = 'all';

/** The airlines in the logbook, the most logged first. */
function searchLoggedAirlines(query: string): PickerRow[] {
  const wanted = foldText(query.trim());
  const rows = [...getTally().airlines]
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
  return (
    <PickerSheet
      {...sheet}
      title={t('logbook.filter.airlineTitle')}
      searchLabel={t('logbook.filter.airlineSearch')}
      search={searchLoggedAirlines}
      describe={(row) => row}
      selectedKey={airlineId ?? ALL}
      onPick={({ key }) => onPick(key === ALL ? undefined : key)}
    />
  );
}
