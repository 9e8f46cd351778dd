import { z } from 'zod';
import { parseJson } from '../../utils/parseJson';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { BatchStep } from './batchSteps';

// Android cannot read back a value over about 2 MB, so the steps are stored in parts.
const STEPS_PER_PART = 500;

const recordSchema = z.object({
  label: z.string(),
  startedAt: z.number(),
  /** `resumable` stopped with all its steps stored. `stopped` has to be started again. */
  state: z.enum(['done', 'resumable', 'stopped']),
  parts: z.number(),
});

export type BatchRecord = z.infer<typeof recordSchema>;

/** The last batch of one owner's logbook. */
export class StoredBatch {
  private readonly key: string;

  constructor(
    private readonly storage: KeyValueStore,
    owner: string,
  ) {
    this.key = `logbook/${owner}/batch`;
  }

  async read(): Promise<BatchRecord | undefined> {
    const [text] = await this.storage.getMany([this.key]);
    return text === undefined ? undefined : recordSchema.safeParse(parseJson(text)).data;
  }

  async readSteps({ parts }: BatchRecord): Promise<BatchStep[]> {
    const texts = await this.storage.getMany(this.partKeys(parts));
    return texts.flatMap((text) => JSON.parse(text ?? '') as BatchStep[]);
  }

  /** Adds steps to `record` and stores it. The record goes last, so it names no missing part. */
  async write(record: BatchRecord, steps: readonly BatchStep[] = []): Promise<BatchRecord> {
    let { parts } = record;
    for (let from = 0; from < steps.length; from += STEPS_PER_PART) {
      const part = steps.slice(from, from + STEPS_PER_PART);
      await this.storage.set(`${this.key}/${parts++}`, JSON.stringify(part));
    }
    const written = { ...record, parts };
    await this.storage.set(this.key, JSON.stringify(written));
    return written;
  }

  /** Drops the steps of those entries, and resolves to whether any others are left. */
  async dropSteps({ parts }: BatchRecord, ids: ReadonlySet<string>): Promise<boolean> {
    let isAnyLeft = false;
    for (const key of this.partKeys(parts)) {
      const [text = '[]'] = await this.storage.getMany([key]);
      const steps = JSON.parse(text) as BatchStep[];
      const left = steps.filter(({ id }) => !ids.has(id));
      if (left.length < steps.length) await this.storage.set(key, JSON.stringify(left));
      isAnyLeft ||= left.length > 0;
    }
    return isAnyLeft;
  }

  async erase(): Promise<void> {
    const record = await this.read();
    if (!record) return;
    await this.storage.removeMany([this.key]);
    await this.storage.removeMany(this.partKeys(record.parts));
  }

  private partKeys(count: number): string[] {
    return Array.from({ length: count }, (_, part) => `${this.key}/${part}`);
  }
}
