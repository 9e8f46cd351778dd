import { ENTRY_FIELD_NAMES } from '@spotting/core/entry/fields';
import { parseJson } from '../../utils/parseJson';
import { StoredBatch } from '../batch/storedBatch';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { LocalEntry } from './localEntry';

const FORMAT_VERSION = 1;

// Android cannot read back a value over about 2 MB, so entries are spread over fixed buckets.
const BUCKET_COUNT = 256;

/** The last two hex digits: random in every kind of UUID. */
export const bucketOf = (id: string): number => parseInt(id.slice(-2), 16);

/** How far this phone has got with the server. */
export interface SyncPosition {
  cursor?: string;
  mark?: string;
  /** The server's clock less this phone's. */
  clockOffsetMs?: number;
  lastSyncedAt?: number;
  /** How many fields of an entry the release that stored this knew. */
  fieldCount?: number;
}

/** In no server's history, so the server answers `reset` and everything is exchanged again. */
const FORGOTTEN_POSITION: SyncPosition = { mark: 'forgotten' };

class NewerFormatError extends Error {
  constructor() {
    super('This logbook was saved by a newer version of the app. Update the app to open it.');
  }
}

/** The value's contents, or undefined when it is damaged. */
function decode<Contents>(text: string): Contents | undefined {
  const stored = parseJson(text) as { version?: number; contents?: Contents } | null | undefined;
  if ((stored?.version ?? 0) > FORMAT_VERSION) throw new NewerFormatError();
  return stored?.contents;
}

const encode = (contents: unknown) => JSON.stringify({ version: FORMAT_VERSION, contents });

/** One owner's keys and values. */
export class StoredLogbook {
  private readonly positionKey: string;
  private readonly bucketKeys: string[];

  constructor(
    private readonly storage: KeyValueStore,
    private readonly owner: string,
  ) {
    this.positionKey = `logbook/${owner}/position`;
    this.bucketKeys = Array.from({ length: BUCKET_COUNT }, (_, bucket) => this.bucketKey(bucket));
  }

  /** Rejects, having written nothing, unless every value could be read. */
  async read() {
    const [positionText, ...texts] = await this.storage.getMany([
      this.positionKey,
      ...this.bucketKeys,
    ]);
    let position = positionText ? (decode<SyncPosition>(positionText) ?? FORGOTTEN_POSITION) : {};
    // An earlier release dropped the fields that it did not know, so they are downloaded again.
    if (position.fieldCount !== ENTRY_FIELD_NAMES.length) delete position.cursor;
    const damaged = new Map<string, string>();
    const buckets = texts.map((text, bucket) => {
      const entries = text === undefined ? [] : decode<LocalEntry[]>(text);
      if (Array.isArray(entries)) return entries;
      damaged.set(this.bucketKey(bucket), text ?? '');
      return [];
    });

    if (damaged.size > 0) {
      // Without a cursor, the next sync brings back whatever the backup has of those buckets.
      position = { ...position, cursor: undefined };
      await this.writePosition(position);
      await this.setAside(damaged);
    }
    return { buckets, position, damagedBuckets: damaged.size };
  }

  writeBucket(bucket: number, entries: LocalEntry[]): Promise<void> {
    return this.storage.set(this.bucketKey(bucket), encode(entries));
  }

  writePosition(position: SyncPosition): Promise<void> {
    return this.storage.set(
      this.positionKey,
      encode({ ...position, fieldCount: ENTRY_FIELD_NAMES.length }),
    );
  }

  /** The position goes first: a cursor must never outlive the entries that it covers. */
  async erase(): Promise<void> {
    await this.storage.removeMany([this.positionKey]);
    await this.storage.removeMany(this.bucketKeys);
    await new StoredBatch(this.storage, this.owner).erase();
  }

  private bucketKey(bucket: number): string {
    return `logbook/${this.owner}/entries/${bucket}`;
  }

  private async setAside(damaged: Map<string, string>): Promise<void> {
    for (const [key, text] of damaged) await this.storage.set(`damaged/${Date.now()}/${key}`, text);
    await this.storage.removeMany([...damaged.keys()]);
  }
}
