import { entryOf } from '@spotting/core/entry/entry';
import type { PushedEntry, PushReply, PushResult } from '@spotting/core/wire/sync';
import { newestFirst } from '../logbook/entryOrder';
import type { LocalEntry } from '../logbook/localEntry';
import { bucketOf } from '../logbook/storedFormat';
import { afterPush } from './absorb';
import { acceptHistory } from './history';
import { overlap } from './overlap';
import { locatePhotos, withPhotoNews } from './photoNews';
import { entryBatchSize } from './requestSize';
import type { SyncContext } from './syncContext';

interface Exchange {
  sent: LocalEntry[];
  reply: PushReply;
}

function toPushed(entry: LocalEntry): PushedEntry {
  // A first backup is nearly all unedited records, and the server ignores their queue flags.
  if (entry.updatedAt === entry.createdAt) return entry;
  const pushed: PushedEntry = entryOf(entry);
  pushed.baseUpdatedAt = entry.baseUpdatedAt;
  // Left out, the server would take this for a client that keeps none, and guess them.
  pushed.revisions ??= [];
  pushed.coverChoices ??= [];
  return pushed;
}

export class EntryPusher {
  private readonly batchSize = entryBatchSize();

  constructor(private readonly context: SyncContext) {}

  /** Uploads what is pending now. Resolves to true when the server has nothing else to pull. */
  async push(): Promise<boolean> {
    const { logbook, outbox, onProgress, onHeadway } = this.context;
    // In bucket order, so that recording a batch rewrites only a few buckets.
    const queue = [...outbox.pending]
      .map((id) => ({ id, bucket: bucketOf(id) }))
      .sort((a, b) => a.bucket - b.bucket)
      .map(({ id }) => id);
    const total = queue.length;
    let { cursor, mark } = logbook.position;
    let caughtUp = false;

    const sendNext = () => {
      onProgress({ task: 'backup', done: total - queue.length, total });
      return queue.length > 0 ? this.send(queue, cursor, mark) : undefined;
    };
    let exchange = await sendNext();
    while (exchange) {
      caughtUp = exchange.reply.cursor !== undefined;
      cursor = exchange.reply.cursor ?? cursor;
      mark = exchange.reply.mark;
      await acceptHistory(this.context, exchange.reply);
      onHeadway();
      exchange = await overlap(sendNext(), this.record(exchange));
    }
    return caughtUp;
  }

  private send(queue: string[], since?: string, mark?: string): Promise<Exchange> {
    const { logbook, entriesApi } = this.context;
    return this.batchSize.fit(queue.length, async (size) => {
      const sent = queue.slice(0, size).flatMap((id) => logbook.get(id) ?? []);
      // One outing's entries are alike, so side by side they compress better, both ways.
      sent.sort(newestFirst);
      const reply = await entriesApi.push({ entries: sent.map(toPushed), since, mark });
      queue.splice(0, size);
      return { sent, reply };
    });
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
