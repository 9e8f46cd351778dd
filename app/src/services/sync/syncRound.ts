import { isApiFailure } from '../../api/apiError';
import { EntryPuller } from './entryPuller';
import { EntryPusher } from './entryPusher';
import { ServerWentBack, startOver } from './history';
import type { PhotoTurn } from './photoTurn';
import { PhotoUploader } from './photoUploader';
import type { SyncContext } from './syncContext';

/** The two halves of one pass of the protocol. Each rejects with the fault that ended it. */
export class SyncRound {
  private readonly pusher: EntryPusher;
  private readonly puller: EntryPuller;
  private readonly uploader: PhotoUploader;

  constructor(private readonly context: SyncContext) {
    this.pusher = new EntryPusher(context);
    this.puller = new EntryPuller(context);
    this.uploader = new PhotoUploader(context);
  }

  exchangeEntries(mayUpload: boolean): Promise<void> {
    return this.exchange(mayUpload).catch((error: unknown) => this.recover(error, mayUpload));
  }

  uploadPhotos(turn: PhotoTurn): Promise<void> {
    return this.uploader.upload(turn).catch((error: unknown) => this.recover(error, true));
  }

  private async recover(error: unknown, mayUpload: boolean): Promise<void> {
    if (!(error instanceof ServerWentBack)) throw error;
    await startOver(this.context.logbook);
    await this.exchange(mayUpload);
  }

  private async exchange(mayUpload: boolean): Promise<void> {
    const { logbook, now } = this.context;
    const caughtUp = mayUpload && (await this.push());
    if (!caughtUp) await this.puller.pull();
    await logbook.savePosition({ lastSyncedAt: now() });
  }

  private push(): Promise<boolean> {
    return this.pusher.push().catch(async (error: unknown) => {
      // The backup can still be downloaded while uploads are refused, as after Pro has lapsed.
      if (isApiFailure(error, 'needsPro')) await this.puller.pull();
      throw error;
    });
  }
}
