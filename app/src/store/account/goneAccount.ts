import { t } from '../../i18n/t';
import { readDrafts } from '../../services/editor/draftShelf';
import { contentsOf, type LogbookContents } from '../../services/logbook/logbookContents';
import { formatList } from '../../utils/formatList';
import { followSession, leaveGoneAccount } from '../activeLogbook';
import { choose, confirm, inform } from '../dialogStore';
import { useLogbook } from '../logbookStore';
import { missingOriginals } from '../photos/originalPhotos';
import { useSession } from '../sessionStore';
import { showError, showToast } from '../toastStore';

/** "3 entries, 1 recently deleted entry and 2 drafts", or '' for a logbook with nothing in it. */
export const describeContents = ({ entries, recentlyDeleted, drafts }: LogbookContents): string =>
  formatList([
    entries > 0 && t('common.entries', { count: entries }),
    recentlyDeleted > 0 && t('account.recentlyDeleted', { count: recentlyDeleted }),
    drafts > 0 && t('account.drafts', { count: drafts }),
  ]);

export const confirmErasing = (things: string, message: string): Promise<boolean> =>
  confirm({
    title: t('account.eraseTitle', { things }),
    message,
    confirmLabel: t('account.eraseForGood'),
    cancelLabel: t('account.keep'),
    destructive: true,
  });

/** The question may come unasked, under a moving finger, and this is the only copy: so ask twice. */
async function wantsToErase(things: string): Promise<boolean> {
  const lost = (await missingOriginals(useLogbook.getState().entries)).length;
  const sentences = [
    t('account.goneDetail', { things }),
    lost > 0 && t('account.gonePhotos', { count: lost }),
  ];
  const choice = await choose({
    title: t('account.gone'),
    message: sentences.filter(Boolean).join('\n\n'),
    choices: [
      { value: 'keep', label: t('account.keep') },
      { value: 'erase', label: t('account.erase'), destructive: true },
    ],
    cancelLabel: null,
  });
  return choice === 'erase' && confirmErasing(things, t('account.eraseNoBackup'));
}

async function decideAndLeave(): Promise<void> {
  await followSession();
  const { phase, open } = useLogbook.getState();
  const { status, appleGrantRemains } = useSession.getState();
  if (phase !== 'ready' || !open || status !== 'accountGone') return;
  const contents = contentsOf(open.logbook, await readDrafts(open.userId), Date.now());
  const things = describeContents(contents);
  if (!things) showToast({ tone: 'info', message: t('account.goneEmpty') });
  await leaveGoneAccount({ keepEntries: things !== '' && !(await wantsToErase(things)) });
  if (!appleGrantRemains) return;
  await inform({ title: t('account.appleGrant'), message: t('account.appleGrantDetail') });
}

/** Signs out of an account that no longer exists. What it held stays unless the user erases it. */
export const askAboutGoneAccount = (): Promise<void> => decideAndLeave().catch(showError);
