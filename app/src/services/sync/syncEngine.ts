import { ApiError } from '../../api/apiError';
import { backoffMs } from './backoff';
import type { SyncContext, SyncProgress } from './syncContext';
import { SyncRound } from './syncRound';

const AFTER_SAVE_MS = 500;
const POLL_MS = 30_000;

/** What the account may do at this moment. */
export type SyncAccess = 'none' | 'download' | 'full';

export interface SyncActivity {
  running: boolean;
  progress?: SyncProgress;
  /** What ended the last round early. */
  error?: unknown;
}

export interface SyncEngineOptions extends Omit<SyncContext, 'onProgress'> {
  access: () => SyncAccess;
  onActivity: (activity: SyncActivity) => void;
}

/** Decides when one account syncs: one round at a time, soon after saves, and later after faults. */
export class SyncEngine {
  private readonly round: SyncRound;
  private activity: SyncActivity = { running: false };
  private running?: Promise<void>;
  private wantedAgain = false;
  private failures = 0;
  private retryAfter = { from: 0, until: 0 };
  private timer?: ReturnType<typeof setTimeout>;
  private automatic = false;
  private stopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.round = new SyncRound({
      ...options,
      onProgress: (progress) =>
        // Getting somewhere ends the last round's fault.
        this.report(progress.done > 0 ? { progress, error: undefined } : { progress }),
    });
  }

  /** Syncs now, and from then on by itself. */
  start(): void {
    this.automatic = true;
    this.options.logbook.subscribe((changes) => {
      const saved = changes.some(({ after }) => after.syncState === 'pending');
      if (saved && !this.running && this.options.access() === 'full') this.schedule(AFTER_SAVE_MS);
    });
    void this.syncNow();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  /** Resolves when a round that began after this call has ended. Faults go to `onActivity`. */
  syncNow(): Promise<void> {
    this.wantedAgain = true;
    this.running ??= this.runWhileWanted().finally(() => (this.running = undefined));
    return this.running;
  }

  private async runWhileWanted(): Promise<void> {
    const { access } = this.options;
    while (this.wantedAgain && !this.stopped && access() !== 'none' && this.quietMs() === 0) {
      this.wantedAgain = false;
      await this.runRound(access() === 'full');
    }
    this.report({ running: false, progress: undefined });
    this.schedule(this.failures > 0 ? backoffMs(this.failures, Math.random()) : POLL_MS);
  }

  private async runRound(mayUpload: boolean): Promise<void> {
    const { outbox, now } = this.options;
    this.report({ running: true });
    try {
      await this.round.run(mayUpload);
      this.failures = 0;
      this.wantedAgain ||= mayUpload && outbox.pending.size + outbox.unsentPhotoCount > 0;
      this.report({ error: undefined });
    } catch (error) {
      this.failures++;
      const retryAfterMs = error instanceof ApiError ? error.details.retryAfterMs : undefined;
      if (retryAfterMs) this.retryAfter = { from: now(), until: now() + retryAfterMs };
      this.report({ error });
    }
  }

  private schedule(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.automatic || this.stopped) return;
    this.timer = setTimeout(() => void this.syncNow(), Math.max(delayMs, this.quietMs()));
  }

  /** What is left of the server's Retry-After. Setting the clock back does not stretch it. */
  private quietMs(): number {
    const now = this.options.now();
    const { from, until } = this.retryAfter;
    return now >= from && now < until ? until - now : 0;
  }

  private report(change: Partial<SyncActivity>): void {
    this.activity = { ...this.activity, ...change };
    if (!this.stopped) this.options.onActivity(this.activity);
  }
}
