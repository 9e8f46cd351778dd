import { useNavigation } from '@react-navigation/native';
import { FREE_ENTRY_LIMIT } from '@spotting/core/entry/freeLimit';
import Button from '../../components/controls/Button';
import Notice from '../../components/status/Notice';
import { useIsBackupUnread } from '../../hooks/useIsBackupUnread';
import { t } from '../../i18n/t';
import type { Preview } from '../../store/import/importStore';
import { runImport } from '../../store/import/runImport';
import { getRoomForEntries, useLogbook } from '../../store/logbookStore';
import { useIsPro } from '../../store/sessionStore';

/** The Import and Update buttons, under whatever the user should know before pressing them. */
export default function ImportAction({ preview }: { preview: Preview }) {
  const navigation = useNavigation();
  // Buying Pro makes room, so it has to draw this again.
  useIsPro();
  const room = useLogbook(getRoomForEntries);
  const isBackupUnread = useIsBackupUnread();
  const count = preview.match.newRows.length;
  const added = Math.min(count, room);
  const updated = preview.match.differences.length;
  const photoCount = preview.file.archive?.photoCount ?? 0;

  const limit = FREE_ENTRY_LIMIT;
  return (
    <>
      {count === 0 && <Notice tone="neutral" message={t('import.nothingNew')} />}
      {count > 0 && isBackupUnread && <Notice tone="accent" message={t('import.backupUnread')} />}
      {count > room && (
        <Notice
          tone="accent"
          icon="crown"
          message={
            room > 0
              ? t('import.freeLimit', { limit, room, count })
              : t('import.freeFull', { limit })
          }
          action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      {added + photoCount > 0 && (
        <Button
          icon="file-import"
          label={
            added > 0
              ? t('import.add', { count: added })
              : t('import.addPhotos', { count: photoCount })
          }
          onPress={() => void runImport(preview)}
        />
      )}
      {updated > 0 && (
        <Button
          variant="secondary"
          icon="sync-alt"
          label={
            added > 0
              ? t('import.addAndUpdate', { added, updated })
              : t('import.update', { count: updated })
          }
          onPress={() => void runImport(preview, { update: true })}
        />
      )}
    </>
  );
}
