import type { Readable } from 'node:stream';
import { HttpError, serverBusy, tooLarge } from './httpError';
import { turnsByKey } from './turnsByKey';

const MIB = 1024 * 1024;
/** Work on this little neither waits for other holders nor is refused because of them. */
const SMALL_BYTES = MIB / 4;
/** Of bodies that are arriving, waiting or being worked on. */
const BYTES_IN_HAND = 64 * MIB;
const BYTES_PER_HOLDER = BYTES_IN_HAND / 2;
/** Parsing or decoding takes ten times the size of the body, so the largest run alone. */
const BYTES_AT_WORK = 16 * MIB;
const JOBS_AT_ONCE = 2;

interface BodyRules {
  maxBytes: number;
  /** Sees each chunk, and throws to refuse the body. */
  inspect?: (chunk: Buffer) => void;
}

interface Job {
  bytes: number;
  start: () => void;
}

/**
 * Bounds the memory that large requests take, and answers what is past it with 503. A holder is an
 * account's work of one kind, such as `push <id>`: it gets one turn at a time, and half the room.
 */
export class HeavyWork {
  private readonly heldBy = new Map<string, number>();
  private held = 0;
  private readonly running = new Set<Job>();
  private readonly waiting: Job[] = [];
  private readonly inTurn = turnsByKey();

  /** Reads a body into memory. A slow sender takes no turn, and room only for what has arrived. */
  async receive(holder: string, body: Readable, { maxBytes, inspect }: BodyRules): Promise<Buffer> {
    const chunks: Buffer[] = [];
    let [size, kept] = [0, 0];
    let refusal: unknown;
    const letGo = () => {
      this.count(holder, -kept);
      chunks.length = kept = 0;
    };
    try {
      for await (const chunk of body.iterator({ destroyOnReturn: false })) {
        size += chunk.length;
        if (size > maxBytes) throw refusal ?? tooLarge(`The most is ${maxBytes / MIB} MiB.`);
        // A refused body is read to its end, as a client that is cut off never sees the answer.
        if (refusal) continue;
        try {
          inspect?.(chunk);
          this.hold(holder, chunk.length, size);
          kept += chunk.length;
          chunks.push(chunk);
        } catch (error) {
          refusal = error;
          letGo();
        }
      }
      if (refusal) throw refusal;
      return Buffer.concat(chunks);
    } catch (error) {
      if (error instanceof HttpError) throw error;
      throw new HttpError(400, 'invalid_request', 'The body was cut short or could not be read.');
    } finally {
      letGo();
    }
  }

  /** Does the work on a body of `bytes` when its turn comes. It must not call `run` itself. */
  async run<Result>(holder: string, bytes: number, work: () => Promise<Result>): Promise<Result> {
    const share = Math.min(bytes, BYTES_PER_HOLDER);
    this.hold(holder, share, bytes);
    try {
      return await this.inTurn(holder, bytes > SMALL_BYTES ? () => this.inSlot(bytes, work) : work);
    } finally {
      this.count(holder, -share);
    }
  }

  private async inSlot<Result>(bytes: number, work: () => Promise<Result>): Promise<Result> {
    const job: Job = { bytes, start: () => {} };
    await new Promise<void>((start) => {
      job.start = start;
      this.waiting.push(job);
      this.startWhatFits();
    });
    try {
      return await work();
    } finally {
      this.running.delete(job);
      this.startWhatFits();
    }
  }

  private startWhatFits() {
    const [next] = this.waiting;
    if (!next || this.running.size === JOBS_AT_ONCE) return;
    const bytes = [...this.running].reduce((sum, job) => sum + job.bytes, next.bytes);
    if (this.running.size > 0 && bytes > BYTES_AT_WORK) return;
    this.running.add(next);
    this.waiting.shift()?.start();
    this.startWhatFits();
  }

  private hold(holder: string, bytes: number, bodySize: number) {
    const isPastShare = (this.heldBy.get(holder) ?? 0) + bytes > BYTES_PER_HOLDER;
    const isFull = bodySize > SMALL_BYTES && this.held + bytes > BYTES_IN_HAND;
    if (isPastShare || isFull) throw serverBusy();
    this.count(holder, bytes);
  }

  private count(holder: string, bytes: number) {
    this.held += bytes;
    const total = (this.heldBy.get(holder) ?? 0) + bytes;
    if (total > 0) this.heldBy.set(holder, total);
    else this.heldBy.delete(holder);
  }
}
