import type { PushResult } from '@spotting/core/wire/sync';
import { afterPush } from './absorb';
import { acceptHistory } from './history';
import { overlap } from './overlap';
import { locatePhotos, withPhotoNews } from './photoNews';
import { PushQueue, type Exchange } from './pushQueue';
import { entryBatchSize } from './requestSize';
import type { SyncContext } from './syncContext';

export class EntryPusher {
  private readonly batchSize = entryBatchSize();

  constructor(private readonly context: SyncContext) {}

  /** Uploads what is pending now. Resolves to true when the server has nothing else to pull. */
  async push(): Promise<boolean> {
    const { logbook, onProgress, onHeadway } = this.context;
    const queue = new PushQueue(this.context);
    let { cursor: since, mark } = logbook.position;
    let caughtUp = false;

    const sendNext = () => {
      onProgress({ task: 'backup', done: queue.done, total: queue.done + queue.left });
      if (queue.left === 0) return undefined;
      return this.batchSize.fit(queue.left, (size) => queue.send(size, { since, mark }));
    };
    let exchange = await sendNext();
    while (exchange) {
      caughtUp = exchange.reply.cursor !== undefined;
      since = exchange.reply.cursor ?? since;
      mark = exchange.reply.mark;
      await acceptHistory(this.context, exchange.reply);
      onHeadway();
      exchange = await overlap(sendNext(), this.record(exchange));
    }
    return caughtUp;
  }

  private async record({ sent, reply }: Exchange): Promise<void> {
    const { logbook, photoFiles } = this.context;
    const news = await locatePhotos(photoFiles, reply.missingPhotoIds);
    const answers = sent.map((entry, index) => ({
      id: entry.id,
      entry,
      result: reply.results[index] as PushResult,
    }));
    await logbook.update(
      answers,
      (current, { entry, result }) =>
        current && withPhotoNews(afterPush(current, entry, result), news),
    );
    if (reply.cursor) await logbook.savePosition({ cursor: reply.cursor });
  }
}
