import { useNavigation } from '@react-navigation/native';
import { FREE_ENTRY_LIMIT, roomForEntries } from '@spotting/core/entry/freeLimit';
import Button from '../../components/controls/Button';
import Notice from '../../components/status/Notice';
import { useIsBackupUnread } from '../../hooks/useIsBackupUnread';
import { t } from '../../i18n/t';
import { importPreview, type Preview } from '../../store/importStore';
import { useLogbook } from '../../store/logbookStore';
import { useIsPro } from '../../store/sessionStore';

/** The Import button, under whatever the user should know before pressing it. */
export default function ImportAction({ preview }: { preview: Preview }) {
  const navigation = useNavigation();
  const logged = useLogbook(({ entries }) => entries.length);
  const room = roomForEntries(logged, useIsPro());
  const isBackupUnread = useIsBackupUnread();
  const count = preview.newRows.length;
  if (count === 0) return <Notice tone="neutral" message={t('import.nothingNew')} />;

  const limit = FREE_ENTRY_LIMIT;
  return (
    <>
      {isBackupUnread && <Notice tone="accent" message={t('import.backupUnread')} />}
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
      {room > 0 && (
        <Button
          icon="file-import"
          label={t('import.add', { count: Math.min(count, room) })}
          onPress={() => void importPreview(preview)}
        />
      )}
    </>
  );
}
