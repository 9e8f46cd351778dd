import { ApiError } from '../../api/apiError';

/** The last fault of one kind of work, and how long the server asked that work to wait. */
export class Setback {
  error: unknown;
  private retryAfter = { from: 0, until: 0 };

  constructor(private readonly now: () => number) {}

  record(error: unknown): void {
    this.error = error;
    const waitMs = error instanceof ApiError ? error.details.retryAfterMs : undefined;
    if (waitMs) this.retryAfter = { from: this.now(), until: this.now() + waitMs };
  }

  /** What is left of the server's Retry-After. Setting the clock back does not stretch it. */
  get quietMs(): number {
    const now = this.now();
    const { from, until } = this.retryAfter;
    return now >= from && now < until ? until - now : 0;
  }
}
