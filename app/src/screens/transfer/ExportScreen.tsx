import { wallClockNow } from '@spotting/core/time/observedAt';
import { writeLogbook } from '@spotting/core/transfer/writeLogbook';
import { catalog } from '@spotting/data/catalog';
import Button from '../../components/controls/Button';
import Notice from '../../components/status/Notice';
import Screen from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useIsBackupUnread } from '../../hooks/useIsBackupUnread';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { shareCsv } from '../../services/transfer/csvFiles';
import { useLogbook } from '../../store/logbookStore';
import { runInSlices } from '../../utils/runInSlices';

async function exportLogbook(): Promise<void> {
  const text = await runInSlices(writeLogbook(useLogbook.getState().entries, catalog));
  await shareCsv(`spotting-logbook-${wallClockNow().date}.csv`, text);
}

export default function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const count = useLogbook(({ entries }) => entries.length);
  const isBackupUnread = useIsBackupUnread();
  const exporting = useBusyAction(exportLogbook);
  return (
    <Screen title={t('export.title')}>
      {isBackupUnread && <Notice tone="accent" message={t('export.backupUnread')} />}
      {count === 0 ? (
        <StateCard
          icon="file-export"
          title={t('export.empty')}
          message={t('export.emptyHint')}
          action={{ label: t('import.title'), onPress: () => navigation.navigate('Import') }}
        />
      ) : (
        <>
          <StateCard
            icon="file-export"
            title={t('export.intro', { count })}
            message={t('export.message')}
          />
          <Button icon="share-square" label={t('export.action')} {...exporting} />
        </>
      )}
    </Screen>
  );
}
