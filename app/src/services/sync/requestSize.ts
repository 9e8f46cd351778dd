import { MAX_ENTRIES_PER_CALL } from '@spotting/core/wire/sync';
import { ApiError } from '../../api/apiError';

const MOST_GROWTH = 8;
const SHRINKING = 4;

interface Limits {
  first: number;
  /** However slow the link. Only a refusal takes the size lower, down to `leastUseful`. */
  smallest: number;
  leastUseful: number;
  largest: number;
  /** How long one request should take. */
  aimMs: number;
}

/** The size of the request was refused, by the server or a proxy, and not what was in it. */
const isTooLarge = (error: unknown) =>
  error instanceof ApiError && error.details.status === 413 && !error.details.field;

/** How much one request carries: enough to save round trips, and no more than the link gets by. */
export class RequestSize {
  private current: number;
  private ceiling: number;

  constructor(private readonly limits: Limits) {
    this.current = limits.first;
    this.ceiling = limits.largest;
  }

  /** Has `send` make a request of up to `available`, and smaller ones while they are too large. */
  async fit<Reply>(available: number, send: (size: number) => Promise<Reply>): Promise<Reply> {
    const { aimMs, leastUseful, largest } = this.limits;
    const allowed = this.current;
    const size = Math.min(available, allowed);
    const start = performance.now();
    try {
      const reply = await send(size);
      const scale = Math.min(MOST_GROWTH, aimMs / (performance.now() - start));
      // A short last request says little about how much more would have got through.
      this.resize(scale < 1 ? allowed * scale : Math.max(size * scale, allowed));
      return reply;
    } catch (error) {
      const canGoSmaller = isTooLarge(error) && size > leastUseful;
      if (isTooLarge(error)) this.ceiling = canGoSmaller ? Math.ceil(size / 2) : largest;
      this.resize(size / SHRINKING);
      if (canGoSmaller) return this.fit(available, send);
      throw error;
    }
  }

  private resize(wanted: number): void {
    this.current = Math.min(this.ceiling, Math.max(this.limits.smallest, Math.floor(wanted)));
  }
}

export const entryBatchSize = () =>
  new RequestSize({
    first: MAX_ENTRIES_PER_CALL,
    smallest: 50,
    leastUseful: 1,
    largest: MAX_ENTRIES_PER_CALL,
    aimMs: 6000,
  });
