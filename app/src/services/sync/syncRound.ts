import { isApiFailure } from '../../api/apiError';
import { EntryPuller } from './entryPuller';
import { EntryPusher } from './entryPusher';
import { ServerWentBack, startOver } from './history';
import { PhotoUploader } from './photoUploader';
import type { SyncContext } from './syncContext';

/** One pass of the protocol: entries up, entries down, photos up. It rejects at the first fault. */
export class SyncRound {
  private readonly pusher: EntryPusher;
  private readonly puller: EntryPuller;
  private readonly uploader: PhotoUploader;

  constructor(private readonly context: SyncContext) {
    this.pusher = new EntryPusher(context);
    this.puller = new EntryPuller(context);
    this.uploader = new PhotoUploader(context);
  }

  async run(mayUpload: boolean): Promise<void> {
    try {
      await this.exchange(mayUpload);
    } catch (error) {
      if (!(error instanceof ServerWentBack)) throw error;
      await startOver(this.context.logbook);
      await this.exchange(mayUpload);
    }
  }

  private async exchange(mayUpload: boolean): Promise<void> {
    const { logbook, now } = this.context;
    const caughtUp = mayUpload && (await this.push());
    if (!caughtUp) await this.puller.pull();
    if (mayUpload) await this.uploader.upload();
    await logbook.savePosition({ lastSyncedAt: now() });
  }

  private push(): Promise<boolean> {
    return this.pusher.push().catch(async (error: unknown) => {
      // The backup can still be downloaded after Pro has lapsed.
      if (isApiFailure(error, 'needsPro')) await this.puller.pull();
      throw error;
    });
  }
}
