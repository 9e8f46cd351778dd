import { entryOf } from '@spotting/core/entry/entry';
import type { PushedEntry, PushReply, PushRequest } from '@spotting/core/wire/sync';
import type { LocalEntry } from '../logbook/localEntry';
import { bucketOf } from '../logbook/storedFormat';
import type { SyncContext } from './syncContext';

export interface Exchange {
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

/** What was pending when a push began, sent a batch at a time. */
export class PushQueue {
  done = 0;
  private readonly ids: string[];
  private packedAhead?: ReturnType<PushQueue['pack']>;

  constructor(private readonly context: SyncContext) {
    // In bucket order, so that recording a batch rewrites only a few buckets.
    const byBucket: string[][] = [];
    for (const id of context.outbox.pending) (byBucket[bucketOf(id)] ??= []).push(id);
    this.ids = byBucket.flat();
  }

  get left(): number {
    return this.ids.length - this.done;
  }

  /** While these travel, as many again are packed, in case the next batch is of the same size. */
  async send(size: number, position: Pick<PushRequest, 'since' | 'mark'>): Promise<Exchange> {
    const [from, to] = [this.done, this.done + size];
    const ahead = this.packedAhead;
    const { sent, send } = ahead?.from === from && ahead.to === to ? ahead : this.pack(from, to);
    this.packedAhead = undefined;
    const reply = await send(position, () => {
      const nextTo = Math.min(to + size, this.ids.length);
      if (to < nextTo) this.packedAhead ??= this.pack(to, nextTo);
    });
    this.done = to;
    return { sent, reply };
  }

  private pack(from: number, to: number) {
    const { logbook, entriesApi } = this.context;
    // One outing's entries are alike, so side by side they compress better, both ways.
    const sent = this.ids
      .slice(from, to)
      .flatMap((id) => logbook.get(id) ?? [])
      .map((entry) => ({ entry, at: Date.parse(entry.observedAt) }))
      .sort((a, b) => a.at - b.at)
      .map(({ entry }) => entry);
    return { from, to, sent, send: entriesApi.packPush(sent.map(toPushed)) };
  }
}
