import { locationsApi } from '../../api/locations';
import { t } from '../../i18n/t';
import { choose } from '../dialogStore';
import { getRecentlyDeleted, useLogbook } from '../logbookStore';
import { ensureOriginal, missingOriginals } from '../photos/originalPhotos';
import { api, getIsPro, useSession } from '../sessionStore';
import { runTask } from '../taskStore';
import { deleteAccount } from './accountStore';

function warnOfDeleting(photoCount: number, isBackupUnread: boolean) {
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
async function downloadPhotos(photoIds: string[]): Promise<boolean> {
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
export async function askToDeleteAccount(isBackupUnread: boolean): Promise<void> {
  const missing = await missingOriginals([
    ...useLogbook.getState().entries,
    ...getRecentlyDeleted(),
  ]);
  let choice = await warnOfDeleting(missing.length, isBackupUnread);
  if (choice === 'download' && (await downloadPhotos(missing)))
    choice = await warnOfDeleting(0, isBackupUnread);
  const locations = choice === 'delete' && (await askAboutLocations());
  if (locations) await deleteAccount({ withdrawLocations: locations === 'withdraw' });
}
