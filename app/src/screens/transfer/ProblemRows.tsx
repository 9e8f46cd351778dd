import type { LogbookReading } from '@spotting/core/transfer/readLogbook';
import { writeProblemRows } from '@spotting/core/transfer/writeLogbook';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { useBusyAction } from '../../hooks/useBusyAction';
import { t } from '../../i18n/t';
import { shareCsv } from '../../services/transfer/csvFiles';

const SHOWN = 20;

export default function ProblemRows(file: Pick<LogbookReading, 'headings' | 'problems'>) {
  const saving = useBusyAction(async () => shareCsv('rows-to-fix.csv', writeProblemRows(file)));
  const { problems } = file;
  if (problems.length === 0) return null;
  return (
    <>
      <SettingsGroup title={t('import.problems')}>
        {problems.slice(0, SHOWN).map(({ line, reason }) => (
          <SettingsRow
            key={line}
            icon="exclamation-circle"
            label={t('import.problems.line', { line })}
            detail={reason}
          />
        ))}
      </SettingsGroup>
      {problems.length > SHOWN && (
        <AppText variant="small" color="muted">
          {t('import.problems.more', { count: problems.length - SHOWN })}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="share-square"
        label={t('import.problems.save')}
        {...saving}
      />
    </>
  );
}
