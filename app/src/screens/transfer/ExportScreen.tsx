import type { WrittenArchive } from '@spotting/core/photos/writeArchive';
import { wallClockNow } from '@spotting/core/time/observedAt';
import { useMemo, useState } from 'react';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/status/Notice';
import StateCard from '../../components/status/StateCard';
import TaskProgress from '../../components/status/TaskProgress';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useIsBackupUnread } from '../../hooks/useIsBackupUnread';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { exportCsv } from '../../store/exportCsv';
import { useLogbook } from '../../store/logbookStore';
import { EXPORT_TASK, exportArchive } from '../../store/photos/exportArchive';
import { useIsTaskRunning } from '../../store/taskStore';
import { listNames } from '../../utils/listNames';

const fileName = (extension: string) => `spotting-logbook-${wallClockNow().date}.${extension}`;

/** The whole logbook, or the entries that were selected. */
export default function ExportScreen({ navigation, route }: ScreenProps<'Export'>) {
  const all = useLogbook((state) => state.entries);
  const entryIds = route.params?.entryIds;
  const entries = useMemo(() => {
    const selected = new Set(entryIds);
    return entryIds ? all.filter(({ id }) => selected.has(id)) : all;
  }, [all, entryIds]);
  const photoCount = entries.reduce((sum, { photoIds }) => sum + photoIds.length, 0);
  const isBackupUnread = useIsBackupUnread();
  const isPacking = useIsTaskRunning(EXPORT_TASK);
  const [written, setWritten] = useState<WrittenArchive>();

  const asCsv = useBusyAction(() => exportCsv(fileName('csv'), entries));
  const withPhotos = useBusyAction(async () => {
    setWritten(undefined);
    setWritten(await exportArchive(fileName('zip'), entries));
  });

  if (entries.length === 0) {
    return (
      <Screen title={t('export.title')}>
        {isBackupUnread && <Notice tone="accent" message={t('export.backupUnread')} />}
        <StateCard
          icon="file-export"
          title={t('export.empty')}
          message={t('export.emptyHint')}
          action={{ label: t('import.title'), onPress: () => navigation.navigate('Import') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t(entryIds ? 'photos.exportSelection' : 'export.title')}>
      {isBackupUnread && !entryIds && <Notice tone="accent" message={t('export.backupUnread')} />}
      <StateCard
        icon="file-export"
        title={t('export.intro', { count: entries.length })}
        message={t('export.message')}
      />
      <Button icon="share-square" label={t('export.action')} {...asCsv} />
      <Button
        variant="secondary"
        icon="file-archive"
        label={t('photos.export')}
        {...withPhotos}
        disabled={isPacking}
      />
      {photoCount > 0 && (
        <AppText variant="small" color="muted" center>
          {t('photos.exportHint', { count: photoCount })}
        </AppText>
      )}
      <TaskProgress />
      {written && <Outcome {...written} />}
    </Screen>
  );
}

function Outcome({ photoCount, missing }: WrittenArchive) {
  const exported = t('photos.exported', { count: photoCount });
  if (missing.length === 0) return <Notice tone="success" message={exported} />;
  const left = t('photos.notExported', { count: missing.length, names: listNames(missing) });
  return <Notice tone="error" message={`${exported} ${left}`} />;
}
