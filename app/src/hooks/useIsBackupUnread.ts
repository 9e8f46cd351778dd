import { useSyncStatus } from '../store/sync/syncStore';

/** Whether the account may hold entries that this phone has never downloaded. */
export function useIsBackupUnread(): boolean {
  const { state, lastSyncedAt, progress } = useSyncStatus();
  return state !== 'signedOut' && (lastSyncedAt === undefined || progress?.task === 'restore');
}
