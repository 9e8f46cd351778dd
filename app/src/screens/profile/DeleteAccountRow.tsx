import { StyleSheet } from 'react-native';
import { locationsApi } from '../../api/locations';
import SettingsRow from '../../components/layout/SettingsRow';
import TaskProgress from '../../components/status/TaskProgress';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useIsBackupUnread } from '../../hooks/useIsBackupUnread';
import { t } from '../../i18n/t';
import { deleteAccount } from '../../store/account/accountStore';
import { choose } from '../../store/dialogStore';
import { getRecentlyDeleted, useLogbook } from '../../store/logbookStore';
import { ensureOriginal, missingOriginals } from '../../store/photos/originalPhotos';
import { api, getIsPro, useSession } from '../../store/sessionStore';
import { runTask } from '../../store/taskStore';
import { space } from '../../theme/tokens';

function ask(photoCount: number, isBackupUnread: boolean) {
  const mayBePaying = getIsPro() || useSession.getState().user?.subscription;
  const warnings = [
    t('profile.delete.detail'),
    photoCount > 0 && t('account.delete.photos', { count: photoCount }),
    isBackupUnread && t('account.delete.unread'),
    mayBePaying && t('profile.delete.store'),
  ];
  const download = {
    value: 'download',
    label: t('account.delete.download', { count: photoCount }),
  };
  return choose({
    title: t('profile.delete.title'),
    message: warnings.filter(Boolean).join('\n\n'),
    choices: [
      ...(photoCount > 0 ? [download] : []),
      { value: 'delete', label: t('profile.delete'), destructive: true },
    ],
  });
}

/** Resolves to false if the user cancelled. A photo that the backup lacks too is passed over. */
async function download(photoIds: string[]): Promise<boolean> {
  const task = { name: 'deleteAccount', label: t('account.delete.downloading') };
  const finished = await runTask(task, async (report) => {
    for (const [done, id] of photoIds.entries()) {
      await ensureOriginal(id);
      report((done + 1) / photoIds.length);
    }
    return true;
  });
  return finished === true;
}

/** Undefined if the user cancelled. */
async function askAboutLocations(): Promise<'leave' | 'withdraw' | undefined> {
  const count = (await locationsApi(api).list({ own: true })).length;
  if (count === 0) return 'leave';
  return choose({
    title: t('account.delete.locations', { count }),
    message: t('account.delete.locationsDetail'),
    choices: [
      { value: 'leave', label: t('account.delete.leaveLocations') },
      { value: 'withdraw', label: t('account.delete.withdrawLocations'), destructive: true },
    ],
  });
}

/** Once the account is gone, `askAboutGoneAccount` offers to keep its entries. */
async function askToDelete(isBackupUnread: boolean): Promise<void> {
  const missing = await missingOriginals([
    ...useLogbook.getState().entries,
    ...getRecentlyDeleted(),
  ]);
  let choice = await ask(missing.length, isBackupUnread);
  if (choice === 'download' && (await download(missing))) choice = await ask(0, isBackupUnread);
  const locations = choice === 'delete' && (await askAboutLocations());
  if (locations) await deleteAccount({ withdrawLocations: locations === 'withdraw' });
}

export default function DeleteAccountRow() {
  const isBackupUnread = useIsBackupUnread();
  const deleting = useBusyAction(() => askToDelete(isBackupUnread));
  return (
    <>
      <SettingsRow destructive icon="user-slash" label={t('profile.delete')} {...deleting} />
      {deleting.busy && <TaskProgress style={styles.progress} />}
    </>
  );
}

const styles = StyleSheet.create({ progress: { margin: space.sm } });
