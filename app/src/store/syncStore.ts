import { create } from 'zustand';
import type { SyncStatus } from '../services/sync/syncStatus';
import { useLogbook } from './logbookStore';
import { renewSession } from './sessionStore';

export const useSyncStatus = create<SyncStatus>(() => ({
  state: 'signedOut',
  running: false,
  waitingEntries: 0,
  waitingPhotos: 0,
  failedEntries: 0,
  conflicts: 0,
}));

export function refreshSyncStatus(): void {
  const status = useLogbook.getState().open?.syncStatus();
  if (status) useSyncStatus.setState(status, true);
}

type SyncTask = () => Promise<unknown>;

const sideTasks = new Set<SyncTask>([renewSession]);

/**
 * Registers something small that is kept in step with the server beside the entries. It runs at
 * start, at sign-in, on foreground, on reconnect, on "Sync now", and now and then while the app is
 * open. A task that rejects is simply run again the next time.
 */
export function addSyncTask(task: SyncTask): void {
  sideTasks.add(task);
}

export async function runSyncTasks(): Promise<void> {
  await Promise.allSettled([...sideTasks].map(async (task) => task()));
}

/** Never rejects: the outcome is in `useSyncStatus`. */
export async function syncNow(): Promise<void> {
  await Promise.all([useLogbook.getState().open?.engine?.syncNow(), runSyncTasks()]);
}

/** Queues what the server refused once more, and syncs. */
export async function retrySync(): Promise<void> {
  await useLogbook.getState().open?.writer.retryFailed();
  await syncNow();
}
