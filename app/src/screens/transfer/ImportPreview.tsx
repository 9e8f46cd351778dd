import type { Layout } from '@spotting/core/transfer/table/layout';
import Notice from '../../components/status/Notice';
import TaskProgress from '../../components/status/TaskProgress';
import { t } from '../../i18n/t';
import type { Preview } from '../../store/import/importStore';
import AircraftRows from './AircraftRows';
import ColumnList from './ColumnList';
import DateOrderChoice from './DateOrderChoice';
import DifferingRows from './DifferingRows';
import GuessRows from './GuessRows';
import ImportAction from './ImportAction';
import MissingFacts from './MissingFacts';
import ProblemRows from './ProblemRows';
import RowCounts from './RowCounts';
import { columnName } from './rowNames';

/** Why the columns need a look before anything else, if they do. */
function columnDoubt(layout: Layout, { reading, choices }: Preview): string | undefined {
  const { columns, guessed } = layout;
  if (columns.registration.length === 0 && choices.columns?.registration !== null)
    return t('import.columns.noRegistration');
  if (columns.date.length === 0 && reading.lacks.date && !choices.date)
    return t('import.columns.noDate');
  const names = guessed
    .flatMap((field) => columns[field])
    .map((column) => columnName(column, layout));
  return names.length > 0
    ? t('import.columns.guessed', { count: names.length, names: names.join(', ') })
    : undefined;
}

export default function ImportPreview({ preview, isBusy }: { preview: Preview; isBusy: boolean }) {
  const { reading, choices } = preview;
  const { dates, layout } = reading;
  const doubt = layout && columnDoubt(layout, preview);
  const columns = layout && <ColumnList layout={layout} choices={choices} />;
  // Until the order of day and month is settled, the counts would mean nothing.
  const isSettled = !dates || dates.order !== undefined;

  return (
    <>
      {doubt && <Notice tone="accent" message={doubt} />}
      {doubt && columns}
      {isSettled && <RowCounts preview={preview} />}
      {dates && <DateOrderChoice {...dates} />}
      <MissingFacts preview={preview} />
      <TaskProgress />
      {isSettled && (
        <>
          {!isBusy && <ImportAction preview={preview} />}
          <DifferingRows preview={preview} />
          <GuessRows preview={preview} />
          <ProblemRows file={reading} />
          <AircraftRows preview={preview} />
        </>
      )}
      {!doubt && columns}
    </>
  );
}
