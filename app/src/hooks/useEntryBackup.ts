import { backupStateOf, type BackupState, type LocalEntry } from '../services/logbook/localEntry';
import { useIsPro, useSession } from '../store/sessionStore';

/** `phoneOnly` is an entry that nothing is going to upload as things stand. */
export type EntryBackup = BackupState | 'phoneOnly';

export function useEntryBackup(entry: LocalEntry): EntryBackup {
  const hasBackup = useSession(({ status }) => status === 'signedIn' || status === 'expired');
  const isPro = useIsPro();
  const state = backupStateOf(entry);
  return !hasBackup || (state === 'waiting' && !isPro) ? 'phoneOnly' : state;
}
