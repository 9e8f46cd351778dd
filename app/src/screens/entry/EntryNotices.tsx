import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/status/Notice';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useEntryBackup } from '../../hooks/useEntryBackup';
import { t } from '../../i18n/t';
import {
  backupErrorOf,
  hasConflict,
  missingPhotoCountOf,
  type LocalEntry,
} from '../../services/logbook/localEntry';

/** What is wrong with an entry, each with its remedy. */
export default function EntryNotices({ entry }: { entry: LocalEntry }) {
  const navigation = useNavigation();
  const { restore, retryBackup } = useEntryActions();
  const backup = useEntryBackup(entry);
  return (
    <>
      {entry.deletedAt && (
        <Notice
          tone="neutral"
          icon="trash"
          message={t('detail.isDeleted')}
          action={{ label: t('deleted.restore'), onPress: () => void restore(entry) }}
        />
      )}
      {backup === 'photoMissing' && (
        <Notice
          tone="accent"
          icon="image"
          message={t('sync.photosMissing', { count: missingPhotoCountOf(entry) })}
        />
      )}
      {backup === 'failed' && (
        <Notice
          tone="error"
          message={t('detail.refused', { reason: backupErrorOf(entry) ?? t('common.failed') })}
          action={{ label: t('common.retry'), onPress: () => void retryBackup() }}
        />
      )}
      {hasConflict(entry) && (
        <Notice
          tone="accent"
          icon="code-branch"
          message={t('detail.conflict')}
          action={{
            label: t('logbook.reviewConflicts'),
            onPress: () => navigation.navigate('Conflicts'),
          }}
        />
      )}
    </>
  );
}
