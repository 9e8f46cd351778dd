import { create } from 'zustand';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { useLogbook } from '../logbookStore';
import { runSyncTasks } from './syncTasks';

export const useSyncStatus = create<SyncStatus>(() => ({
  state: 'signedOut',
  running: false,
  waitingEntries: 0,
  waitingPhotos: 0,
  missingPhotos: 0,
  failedEntries: 0,
  conflicts: 0,
}));

export function refreshSyncStatus(): void {
  const status = useLogbook.getState().open?.syncStatus();
  if (status) useSyncStatus.setState(status, true);
}

/** Never rejects: the outcome is in `useSyncStatus`. */
export async function syncNow(): Promise<void> {
  await Promise.all([useLogbook.getState().open?.engine?.syncNow(), runSyncTasks()]);
}

export const uploadPhotosNow = async () => useLogbook.getState().open?.engine?.uploadPhotosNow();

/** Queues what the server refused once more, and syncs. */
export async function retrySync(): Promise<void> {
  await useLogbook.getState().open?.writer.retryFailed();
  await syncNow();
}
