import type { LogbookReading } from '@spotting/core/transfer/readLogbook';
import { writeProblemRows } from '@spotting/core/transfer/writeLogbook';
import Button from '../../components/controls/Button';
import SettingsRow from '../../components/layout/SettingsRow';
import { useBusyAction } from '../../hooks/useBusyAction';
import { t } from '../../i18n/t';
import { shareCsv } from '../../services/transfer/csvFiles';
import { joinParts } from '../../utils/joinText';
import PagedGroup from './PagedGroup';
import { excerpt, rowNames } from './rowNames';

const FIRST = 20;

export default function ProblemRows({
  file,
}: {
  file: Pick<LogbookReading, 'layout' | 'problems'>;
}) {
  const saving = useBusyAction(async () => shareCsv('rows-to-fix.csv', writeProblemRows(file)));
  const { layout, problems } = file;
  return (
    <>
      <PagedGroup
        title={t(layout ? 'import.problems' : 'import.problemLines')}
        items={problems}
        first={FIRST}
      >
        {({ row, reason, registration, cells }) => (
          <SettingsRow
            key={row}
            icon="exclamation-circle"
            label={joinParts(
              rowNames([row], file),
              excerpt((layout ? registration : cells[0]) ?? ''),
            )}
            detail={reason}
          />
        )}
      </PagedGroup>
      {layout && problems.length > 0 && (
        <Button
          variant="secondary"
          icon="share-square"
          label={t('import.problems.save')}
          {...saving}
        />
      )}
    </>
  );
}
