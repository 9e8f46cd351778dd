import type { Author } from '@spotting/core/sync/edit';
import { createApiClient, type ApiClientOptions } from '../../api/client';
import type { Connection } from '../../api/connection';
import { photosApi } from '../../api/photos';
import { syncApi } from '../../api/sync';
import { reportFailure } from '../diagnostics/reportFailure';
import { cleanUpPhotoFiles } from '../photos/photoCleanup';
import type { PhotoFileStore } from '../photos/photoFileStore';
import { createPhotoLoader, type PhotoLoader } from '../photos/photoLoader';
import type { KeyValueStore } from '../storage/keyValueStore';
import { Outbox } from '../sync/outbox';
import { SyncEngine, type SyncAccess, type SyncActivity } from '../sync/syncEngine';
import { syncStatusOf, type SyncStatus } from '../sync/syncStatus';
import { adoptEntries } from './adoptEntries';
import { EntryWriter } from './entryWriter';
import { expireDeleted } from './expireDeleted';
import { Logbook, SIGNED_OUT_OWNER } from './logbook';
import { LogbookIndex } from './logbookIndex';

/** The phone, as a logbook sees it. */
export interface LogbookHost extends Author {
  storage: KeyValueStore;
  photoFiles: PhotoFileStore;
  connection: Connection;
  /** Whoever is signed in now, with a token that the server has not refused. */
  credentials: () => { userId: string; token: string; isPro: boolean } | undefined;
  onUnauthorized: ApiClientOptions['onUnauthorized'];
  /** Whether the connection is one that the user keeps photos off. Left out, none is. */
  photosMustWait?: () => boolean;
  onSyncActivity: (activity: SyncActivity) => void;
}

export interface OpenLogbook {
  userId: string | undefined;
  logbook: Logbook;
  index: LogbookIndex;
  outbox: Outbox;
  writer: EntryWriter;
  loadPhoto: PhotoLoader;
  /** Undefined for the signed-out logbook. It is not yet started. */
  engine: SyncEngine | undefined;
  syncStatus: () => SyncStatus;
  close: () => Promise<void>;
}

/** Opens an account's logbook, adopting what was logged signed out, or else the signed-out one. */
export async function openLogbook(host: LogbookHost, userId?: string): Promise<OpenLogbook> {
  const { storage, photoFiles, now } = host;
  const logbook = await Logbook.open(storage, userId ?? SIGNED_OUT_OWNER);
  if (userId) await adoptEntries(host, logbook);
  cleanUpPhotoFiles(logbook, photoFiles);
  expireDeleted(logbook, photoFiles, now() + (logbook.position.clockOffsetMs ?? 0)).catch(
    (error: unknown) => reportFailure('expiring deleted entries', error),
  );

  // Bound to this account: work still under way after a switch must never get the next one's token.
  const own = () => {
    const credentials = host.credentials();
    return credentials?.userId === userId ? credentials : undefined;
  };
  const access = (): SyncAccess => (own() ? (own()?.isPro ? 'full' : 'download') : 'none');
  const client = createApiClient({
    ...host.connection,
    getToken: () => own()?.token,
    onUnauthorized: host.onUnauthorized,
  });

  const outbox = new Outbox(logbook);
  let activity: SyncActivity = { running: false };
  const engine = userId
    ? new SyncEngine({
        logbook,
        outbox,
        photoFiles,
        now,
        access,
        photosMustWait: () => host.photosMustWait?.() ?? false,
        entriesApi: syncApi(client),
        photosApi: photosApi(client),
        onActivity: (latest) => host.onSyncActivity((activity = latest)),
      })
    : undefined;

  return {
    userId,
    logbook,
    outbox,
    engine,
    index: new LogbookIndex(logbook),
    writer: new EntryWriter(logbook, { now, newId: host.newId }),
    loadPhoto: createPhotoLoader(photoFiles, userId ? photosApi(client) : undefined),
    syncStatus: () =>
      syncStatusOf({
        logbook,
        outbox,
        activity,
        access: engine && access(),
        photosWaitForWifi: engine?.photosWaitForWifi ?? false,
      }),
    close() {
      engine?.stop();
      return logbook.close();
    },
  };
}
