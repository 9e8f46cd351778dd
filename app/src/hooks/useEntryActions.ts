import type { Entry } from '@spotting/core/entry/entry';
import { FREE_ENTRY_LIMIT, roomForEntries } from '@spotting/core/entry/freeLimit';
import { RESTORE_WINDOW_DAYS } from '@spotting/core/sync/erase';
import { useNavigation } from '@react-navigation/native';
import { registrationOf } from './useRegistration';
import { t } from '../i18n/t';
import type { LocalEntry } from '../services/logbook/localEntry';
import { confirm } from '../store/dialogStore';
import { dropErasedDrafts } from '../store/editor/dropErasedDrafts';
import {
  deleteEntries,
  eraseEntries,
  FreeLimitError,
  getCountedEntries,
  getEntry,
  restoreEntry,
  resolveConflict,
} from '../store/logbookStore';
import { getIsPro } from '../store/sessionStore';
import { retrySync } from '../store/sync/syncStore';
import { showToast, type Toast } from '../store/toastStore';

const named = (entry: Entry) => ({ registration: registrationOf(entry) });

/** What can be done to a saved entry. Each tells the user how it went, and never rejects. */
export function useEntryActions() {
  const navigation = useNavigation();

  async function offerPro(): Promise<void> {
    const wanted = await confirm({
      title: t('deleted.full'),
      message: t('deleted.fullHint', { limit: FREE_ENTRY_LIMIT }),
      confirmLabel: t('common.seePro'),
    });
    if (wanted) navigation.navigate('Paywall');
  }

  async function report<Result>(
    write: Promise<Result>,
    success?: (result: Result) => Toast,
  ): Promise<boolean> {
    try {
      const result = await write;
      if (success) showToast(success(result));
      return true;
    } catch (error) {
      if (error instanceof FreeLimitError) await offerPro();
      else showToast({ tone: 'error', message: t('logbook.writeFailed') });
      return false;
    }
  }

  const restore = (entry: Entry) =>
    report(restoreEntry(entry.id), () =>
      getEntry(entry.id)?.erased
        ? { tone: 'error', message: t('deleted.erased', { what: registrationOf(entry) }) }
        : { message: t('deleted.restored', named(entry)) },
    );

  /** Asks first, and resolves to whether the entry was deleted. */
  async function remove(entry: Entry): Promise<boolean> {
    // After Pro has lapsed, deleting one entry may not make room to bring it back.
    const hasRoom = roomForEntries(getCountedEntries() - 1, getIsPro()) > 0;
    const hint = hasRoom ? 'detail.deleteHint' : 'detail.deleteHintOverLimit';
    const confirmed = await confirm({
      title: t('detail.deleteTitle', named(entry)),
      message: t(hint, { days: RESTORE_WINDOW_DAYS }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    const undo = { label: t('common.undo'), onPress: () => void restore(entry) };
    const deleted = {
      message: t('detail.deleted', named(entry)),
      action: hasRoom ? undo : undefined,
    };
    return confirmed && report(deleteEntries([entry.id]), () => deleted);
  }

  const resolve = (entry: LocalEntry, chosen: Entry) =>
    report(resolveConflict(entry, chosen), (undo) => ({
      message: t('conflicts.resolved', named(chosen)),
      action: { label: t('common.undo'), onPress: () => void report(undo()) },
    }));

  /** Asks first. */
  async function erase(entries: LocalEntry[]): Promise<void> {
    const [only] = entries.length === 1 ? entries : [];
    const what = only ? registrationOf(only) : t('common.entries', { count: entries.length });
    const confirmed = await confirm({
      title: t('deleted.eraseTitle', { what }),
      message: t('deleted.eraseHint'),
      confirmLabel: t('deleted.erase'),
      destructive: true,
    });
    if (!confirmed) return;
    const erasing = eraseEntries(entries).then(() => dropErasedDrafts());
    await report(erasing, () => ({ message: t('deleted.erased', { what }) }));
  }

  return { remove, restore, erase, resolve, retryBackup: () => report(retrySync()) };
}
