import { connection } from '../api/connection';
import { STAND_IN_USER_ID } from '../api/standIn/standInUserId';
import { backupStateOf, type BackupState, type LocalEntry } from '../services/logbook/localEntry';
import { useIsPro, useSession } from '../store/sessionStore';
import { useSyncStatus } from '../store/sync/syncStore';

/** `phoneOnly` is an entry that nothing is going to upload as things stand. */
export type EntryBackup = BackupState | 'phoneOnly' | 'waitingForWifi';

export function useEntryBackup(entry: LocalEntry): EntryBackup {
  const hasAccount = useSession(
    ({ status, user }) =>
      (status === 'signedIn' || status === 'expired') && user?.id !== STAND_IN_USER_ID,
  );
  // The API's stand-in keeps nothing.
  const hasBackup = hasAccount && !connection.adapter;
  const isPro = useIsPro();
  const state = backupStateOf(entry);
  const needsWifi = useSyncStatus((sync) => state === 'waiting' && sync.state === 'waitingForWifi');
  if (!hasBackup || (state === 'waiting' && !isPro)) return 'phoneOnly';
  return needsWifi ? 'waitingForWifi' : state;
}
