import { useMemo } from 'react';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import type { Preview } from '../../store/importStore';
import ColumnList from './ColumnList';
import DateOrderChoice from './DateOrderChoice';
import ImportAction from './ImportAction';
import ProblemRows from './ProblemRows';
import RowCounts from './RowCounts';
import SampleRows from './SampleRows';
import TaskProgress from './TaskProgress';

export default function ImportPreview({ preview, isBusy }: { preview: Preview; isBusy: boolean }) {
  const { reading, newRows } = preview;
  const { dates, notALogbook } = reading;
  const [fromFleets, wordsKept] = useMemo(
    () => [
      newRows.filter((row) => row.filledFromFleet).length,
      newRows.filter((row) => row.wordsKept).length,
    ],
    [newRows],
  );

  // Until these are settled, the counts would mean nothing.
  if (notALogbook || (dates && !dates.order)) {
    return (
      <>
        {notALogbook && <Notice tone="error" message={notALogbook} />}
        {dates && <DateOrderChoice {...dates} />}
        <TaskProgress />
        <ColumnList preview={preview} />
      </>
    );
  }
  return (
    <>
      <RowCounts preview={preview} />
      {fromFleets > 0 && <Notice message={t('import.fromFleets', { count: fromFleets })} />}
      {wordsKept > 0 && <Notice message={t('import.wordsKept', { count: wordsKept })} />}
      {dates && <DateOrderChoice {...dates} />}
      {isBusy ? <TaskProgress /> : <ImportAction preview={preview} />}
      <SampleRows rows={newRows} />
      <ProblemRows headings={reading.headings} problems={reading.problems} />
      <ColumnList preview={preview} />
    </>
  );
}
