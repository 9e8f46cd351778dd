import { EMAIL_UNCONFIRMED } from '@spotting/core/wire/accounts';
import { create } from 'zustand';
import { ApiError } from '../../api/apiError';
import { explainError } from '../../api/explainError';
import type { SyncTaskName } from '../../i18n/en/syncStatus';
import { reportFailure } from '../../services/diagnostics/reportFailure';
import { onLogbookOpened } from '../logbookStore';

/**
 * Small things that are kept in step with the server beside the entries. They run at start, at
 * sign-in, on foreground, on reconnect, on "Sync now", and now and then while the app is open.
 */
export type SyncTasks = Partial<Record<SyncTaskName, () => Promise<unknown>>>;

/** Why each task failed when it last ran. It runs again the next time. */
export const useTaskFailures = create<Partial<Record<SyncTaskName, string>>>(() => ({}));

onLogbookOpened(() => useTaskFailures.setState({}, true));

let tasks: SyncTasks = {};

export function setSyncTasks(all: SyncTasks): void {
  tasks = all;
}

/** Profile already tells of these. */
const isShownElsewhere = (error: unknown) =>
  error instanceof ApiError &&
  (error.isOffline ||
    error.failure === 'unauthorized' ||
    error.failure === 'needsPro' ||
    error.details.code === EMAIL_UNCONFIRMED);

/** Never rejects: the outcome is in `useTaskFailures`. */
export async function runSyncTask(name: SyncTaskName): Promise<void> {
  let reason: string | undefined;
  try {
    await tasks[name]?.();
  } catch (error) {
    if (isShownElsewhere(error)) return;
    reportFailure(`sync task ${name}`, error);
    reason = explainError(error);
  }
  if (useTaskFailures.getState()[name] !== reason) useTaskFailures.setState({ [name]: reason });
}

export async function runSyncTasks(): Promise<void> {
  await Promise.all((Object.keys(tasks) as SyncTaskName[]).map(runSyncTask));
}
