import type { LogbookTally } from '@spotting/core/tally/logbookTally';
import type { RankedField } from '@spotting/core/tally/totals';
import { useCallback } from 'react';
import { codeLabel } from '../../../components/entries/entryLines';
import type { RowWords } from '../../../components/pickers/PickerRow';
import PickerSheet from '../../../components/pickers/PickerSheet';
import { useTally } from '../../../hooks/useTally';
import { t } from '../../../i18n/t';
import { wordsOfCode } from '../../../services/logbook/searchLine';
import { wordsTest } from '../../../services/logbook/searchQuery';
import { changeFilter, useLogbookView } from '../../../store/logbookViewStore';

const ALL = 'all';
const TALLIES = {
  airlineId: 'airlines',
  aircraftTypeCode: 'aircraftTypes',
  airportIcao: 'airports',
} as const;

interface Props {
  field: RankedField;
  onClose: () => void;
}

/** Filters by one of the airlines, types or airports in the logbook, the most logged first. */
export default function LoggedSheet({ field, onClose }: Props) {
  const chosen = useLogbookView(({ filter }) => filter[field]);
  const rows = useTally(
    useCallback(
      (tally: LogbookTally): RowWords[] =>
        [...tally[TALLIES[field]]]
          .sort(([, a], [, b]) => b - a)
          .map(([code, count]) => ({
            key: code,
            title: codeLabel(field, code),
            subtitle: t('common.entries', { count }),
            code,
          })),
      [field],
    ),
  );

  function search(query: string): RowWords[] {
    if (!query.trim()) return [{ key: ALL, title: t(`logbook.filter.${field}.all`) }, ...rows];
    const matches = wordsTest(query);
    return rows.filter(({ key }) => matches(wordsOfCode[field](key)));
  }

  return (
    <PickerSheet
      visible
      title={t(`logbook.filter.${field}.title`)}
      searchLabel={t(`logbook.filter.${field}.search`)}
      search={search}
      describe={(row) => row}
      selectedKey={chosen ?? ALL}
      onPick={({ key }) => changeFilter({ [field]: key === ALL ? undefined : key })}
      onClose={onClose}
    />
  );
}
