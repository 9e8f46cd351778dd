import { entryOf } from '@spotting/core/entry/entry';
import {
  MAX_ENTRIES_PER_CALL,
  type PushedEntry,
  type PushReply,
  type PushResult,
} from '@spotting/core/wire/sync';
import type { LocalEntry } from '../logbook/localEntry';
import { bucketOf } from '../logbook/storedFormat';
import { afterPush, withPhotosToSend } from './absorb';
import { BatchSize } from './batchSize';
import { acceptHistory } from './history';
import { overlap } from './overlap';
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
  private readonly batchSize = new BatchSize(MAX_ENTRIES_PER_CALL);

  constructor(private readonly context: SyncContext) {}

  /** Uploads what is pending now. Resolves to true when the server has nothing else to pull. */
  async push(): Promise<boolean> {
    const { logbook, outbox, onProgress } = this.context;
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
      exchange = await overlap(sendNext(), this.record(exchange));
    }
    return caughtUp;
  }

  private async send(queue: string[], since?: string, mark?: string): Promise<Exchange> {
    const { logbook, entriesApi } = this.context;
    const sent = queue.splice(0, this.batchSize.current).flatMap((id) => logbook.get(id) ?? []);
    const request = entriesApi.push({ entries: sent.map(toPushed), since, mark });
    return { sent, reply: await this.batchSize.adaptTo(request) };
  }

  private async record({ sent, reply }: Exchange): Promise<void> {
    const { logbook, photoFiles } = this.context;
    const wanted = new Set<string>();
    for (const id of reply.missingPhotoIds) if (await photoFiles.has(id, 'full')) wanted.add(id);

    const answers = sent.map((entry, index) => ({
      id: entry.id,
      entry,
      result: reply.results[index] as PushResult,
    }));
    await logbook.update(
      answers,
      (current, { entry, result }) =>
        current && withPhotosToSend(afterPush(current, entry, result), wanted),
    );
    if (reply.cursor) await logbook.savePosition({ cursor: reply.cursor });
  }
}
