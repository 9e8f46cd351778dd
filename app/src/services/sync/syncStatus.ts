import { ApiError, isApiFailure } from '../../api/apiError';
import { explainError } from '../../api/explainError';
import { backupErrorOf } from '../logbook/localEntry';
import type { Logbook } from '../logbook/logbook';
import type { Outbox } from './outbox';
import type { SyncProgress } from './syncContext';
import type { SyncAccess, SyncActivity } from './syncEngine';

// Less than this is over before a progress bar could be read.
const LONG_JOB: Record<SyncProgress['task'], number> = { backup: 200, restore: 200, photos: 2 };

export type SyncState =
  | 'signedOut'
  | 'needsSignIn'
  | 'needsPro'
  | 'offline'
  | 'failed'
  | 'syncing'
  | 'waiting'
  | 'waitingForWifi'
  | 'photosMissing'
  | 'backedUp';

export interface SyncStatus {
  state: SyncState;
  /** A round is under way, perhaps only to look for changes. */
  running: boolean;
  waitingEntries: number;
  waitingPhotos: number;
  /** Photos that are neither in the backup nor on this phone. */
  missingPhotos: number;
  failedEntries: number;
  /** Entries that hold an edit which lost a conflict. */
  conflicts: number;
  lastSyncedAt?: number;
  /** Why the state is `failed`. */
  reason?: string;
  /** Only during a long backup or restore. */
  progress?: SyncProgress;
}

interface Facts {
  logbook: Logbook;
  outbox: Outbox;
  /** Undefined for the signed-out logbook. */
  access: SyncAccess | undefined;
  activity: SyncActivity;
  photosWaitForWifi: boolean;
}

function stateOf(facts: Facts, longJob: boolean): SyncState {
  const { logbook, outbox, access, activity } = facts;
  const { error, running } = activity;
  const waiting = outbox.pending.size + outbox.unsentPhotoCount > 0;
  if (!access) return 'signedOut';
  if (access === 'none') return 'needsSignIn';
  if (longJob && !error) return 'syncing';
  if (access === 'download' && waiting) return 'needsPro';
  if (isApiFailure(error, 'needsPro')) return 'needsPro';
  if (error instanceof ApiError && error.isOffline) return 'offline';
  if (error || outbox.failed.size > 0) return 'failed';
  if (access === 'download' && logbook.size === 0) return 'needsPro';
  if (waiting && outbox.pending.size === 0 && facts.photosWaitForWifi) return 'waitingForWifi';
  if (waiting || logbook.position.lastSyncedAt === undefined) {
    return running ? 'syncing' : 'waiting';
  }
  return outbox.missingPhotoCount > 0 ? 'photosMissing' : 'backedUp';
}

function reasonOf({ logbook, outbox, activity: { error } }: Facts): string | undefined {
  if (error) return explainError(error);
  const [failedId] = outbox.failed;
  const failed = failedId && logbook.get(failedId);
  return failed ? backupErrorOf(failed) : undefined;
}

export function syncStatusOf(facts: Facts): SyncStatus {
  const { logbook, outbox, activity } = facts;
  const { progress } = activity;
  const longJob = progress !== undefined && progress.total >= LONG_JOB[progress.task];
  const state = stateOf(facts, longJob);
  return {
    state,
    running: activity.running,
    waitingEntries: outbox.pending.size,
    waitingPhotos: outbox.unsentPhotoCount,
    missingPhotos: outbox.missingPhotoCount,
    failedEntries: outbox.failed.size,
    conflicts: outbox.conflicted.size,
    lastSyncedAt: logbook.position.lastSyncedAt,
    reason: state === 'failed' ? reasonOf(facts) : undefined,
    progress: longJob ? progress : undefined,
  };
}
