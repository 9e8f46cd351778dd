import type { PhotosApi } from '../../api/photos';
import type { SyncApi } from '../../api/sync';
import type { Logbook } from '../logbook/logbook';
import type { PhotoFileStore } from '../photos/photoFileStore';
import type { Outbox } from './outbox';

export interface SyncProgress {
  task: 'backup' | 'restore' | 'photos';
  done: number;
  total: number;
}

/** Everything that syncing one account needs. None of it changes when another signs in. */
export interface SyncContext {
  logbook: Logbook;
  outbox: Outbox;
  entriesApi: SyncApi;
  photosApi: PhotosApi;
  photoFiles: PhotoFileStore;
  now: () => number;
  onProgress: (progress: SyncProgress) => void;
  /** Something got through, however the round ends. */
  onHeadway: () => void;
}
