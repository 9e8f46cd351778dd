import { oneAtATime } from '../../utils/oneAtATime';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { LocalEntry } from './localEntry';
import { bucketOf, StoredLogbook, type SyncPosition } from './storedFormat';

export const SIGNED_OUT_OWNER = 'signed-out';

// A large write goes a little at a time, so that neither a save nor the screen waits long behind it.
const BUCKETS_AT_ONCE = 16;
const ENTRIES_AT_ONCE = 1000;
const ANNOUNCE_EVERY = 2000;

export interface EntryChange {
  before: LocalEntry | undefined;
  after: LocalEntry;
}

/** Gives the record to store, or `current` itself to leave it alone. */
export type Revise<Item> = (current: LocalEntry | undefined, item: Item) => LocalEntry | undefined;

interface Bucket {
  number: number;
  entries: Map<string, LocalEntry>;
  inTurn: ReturnType<typeof oneAtATime>;
}

/** One owner's entries. Memory changes only after storage has, so it never shows a failed write. */
export class Logbook {
  size = 0;
  private readonly buckets: Bucket[];
  private readonly listeners = new Set<(changes: EntryChange[]) => void>();
  private unannounced: EntryChange[] = [];
  private readonly positionInTurn = oneAtATime();
  private closed = false;

  private constructor(
    private readonly stored: StoredLogbook,
    loaded: LocalEntry[][],
    public position: SyncPosition,
    /** How many buckets could not be understood, and were set aside. */
    readonly damagedBuckets: number,
  ) {
    this.buckets = loaded.map((list, number) => {
      const entries = new Map<string, LocalEntry>();
      for (const entry of list) entries.set(entry.id, entry);
      this.size += entries.size;
      return { number, entries, inTurn: oneAtATime() };
    });
  }

  static async open(storage: KeyValueStore, owner: string): Promise<Logbook> {
    const stored = new StoredLogbook(storage, owner);
    const { buckets, position, damagedBuckets } = await stored.read();
    return new Logbook(stored, buckets, position, damagedBuckets);
  }

  get(id: string): LocalEntry | undefined {
    return this.buckets[bucketOf(id)]?.entries.get(id);
  }

  /** Visits every record, deleted ones included. */
  forEach(visit: (entry: LocalEntry) => void): void {
    for (const bucket of this.buckets) bucket.entries.forEach(visit);
  }

  filter(keep: (entry: LocalEntry) => unknown = () => true): LocalEntry[] {
    const kept: LocalEntry[] = [];
    this.forEach((entry) => keep(entry) && kept.push(entry));
    return kept;
  }

  subscribe(listener: (changes: EntryChange[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Revises each item's record as it stands when its turn comes. Resolves once all are stored. */
  async update<Item extends { id: string }>(
    items: readonly Item[],
    revise: Revise<Item>,
    onProgress?: (share: number) => void,
  ): Promise<void> {
    const groups = this.groupByBucket(items);
    const perBucket = items.length / groups.length;
    const atOnce = Math.min(BUCKETS_AT_ONCE, Math.ceil(ENTRIES_AT_ONCE / perBucket));
    try {
      for (let done = 0; done < groups.length; done += atOnce) {
        onProgress?.(done / groups.length);
        const writes = groups
          .slice(done, done + atOnce)
          .map(([bucket, group]) => bucket.inTurn(() => this.rewrite(bucket, group, revise)));
        await Promise.allSettled(writes);
        await Promise.all(writes);
        // Listeners copy the whole list, so a larger logbook hears of its changes in larger parts.
        if (this.unannounced.length >= Math.max(ANNOUNCE_EVERY, this.size / 20)) this.announce();
      }
    } finally {
      this.announce();
    }
  }

  savePosition(change: SyncPosition): Promise<void> {
    return this.positionInTurn(async () => {
      this.assertOpen();
      const position = { ...this.position, ...change };
      await this.stored.writePosition(position);
      this.position = position;
    });
  }

  /** Refuses further writes, and resolves when those under way have ended. */
  async close(): Promise<void> {
    this.closed = true;
    const queues = [this.positionInTurn, ...this.buckets.map((bucket) => bucket.inTurn)];
    await Promise.all(queues.map((inTurn) => inTurn(async () => undefined)));
  }

  async erase(): Promise<void> {
    await this.close();
    await this.stored.erase();
  }

  private assertOpen(): void {
    if (this.closed) throw new Error('The logbook is closed.');
  }

  private groupByBucket<Item extends { id: string }>(items: readonly Item[]): [Bucket, Item[]][] {
    const groups = new Map<Bucket, Item[]>();
    for (const item of items) {
      const bucket = this.buckets[bucketOf(item.id)];
      if (!bucket) throw new Error(`Not an entry id: ${item.id}`);
      const group = groups.get(bucket);
      if (group) group.push(item);
      else groups.set(bucket, [item]);
    }
    return [...groups];
  }

  private async rewrite<Item extends { id: string }>(
    bucket: Bucket,
    items: Item[],
    revise: Revise<Item>,
  ): Promise<void> {
    this.assertOpen();
    const entries = new Map(bucket.entries);
    const changes: EntryChange[] = [];
    for (const item of items) {
      const before = entries.get(item.id);
      const after = revise(before, item);
      if (!after || after === before) continue;
      entries.set(item.id, after);
      changes.push({ before, after });
    }
    if (changes.length === 0) return;

    await this.stored.writeBucket(bucket.number, [...entries.values()]);
    this.size += entries.size - bucket.entries.size;
    bucket.entries = entries;
    for (const change of changes) this.unannounced.push(change);
  }

  private announce(): void {
    const changes = this.unannounced;
    if (changes.length === 0) return;
    this.unannounced = [];
    for (const listener of this.listeners) listener(changes);
  }
}
