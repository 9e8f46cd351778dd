import { backoffMs, longestWaitMs } from './backoff';
import { PhotoTurn } from './photoTurn';
import { Setback } from './setback';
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

export interface SyncEngineOptions extends Omit<SyncContext, 'onProgress' | 'onHeadway'> {
  access: () => SyncAccess;
  /** Whether the connection is one that the user keeps photos off. */
  photosMustWait: () => boolean;
  onActivity: (activity: SyncActivity) => void;
}

/** Decides when one account syncs: one round at a time, soon after saves, and later after faults. */
export class SyncEngine {
  private readonly round: SyncRound;
  private readonly entries: Setback;
  private readonly photos: Setback;
  private activity: SyncActivity = { running: false };
  private running?: Promise<void>;
  private photoTurn?: PhotoTurn;
  private wantedAgain = false;
  private failures = 0;
  private anyConnectionWillDo = false;
  private timer?: ReturnType<typeof setTimeout>;
  private automatic = false;
  private stopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.entries = new Setback(options.now);
    this.photos = new Setback(options.now);
    this.round = new SyncRound({
      ...options,
      onProgress: (progress) => this.report({ progress }),
      onHeadway: () => {
        this.failures = 0;
        (this.photoTurn ? this.photos : this.entries).error = undefined;
        if (this.activity.error) this.report();
      },
    });
    options.logbook.subscribe(() => {
      if (options.outbox.unsentPhotoCount === 0) this.anyConnectionWillDo = false;
      if (options.outbox.pending.size === 0) return;
      this.photoTurn?.giveWay();
      if (!this.running && options.access() === 'full') this.schedule(AFTER_SAVE_MS);
    });
  }

  get photosWaitForWifi(): boolean {
    return !this.anyConnectionWillDo && this.options.photosMustWait();
  }

  /** Syncs now, and from then on by itself. */
  start(): void {
    this.automatic = true;
    void this.syncNow();
  }

  stop(): void {
    this.stopped = true;
    this.photoTurn?.end();
    clearTimeout(this.timer);
  }

  /** Resolves when a round that began after this call has ended. Faults go to `onActivity`. */
  syncNow(): Promise<void> {
    this.wantedAgain = true;
    this.photoTurn?.giveWay();
    this.running ??= this.runWhileWanted().finally(() => (this.running = undefined));
    return this.running;
  }

  /** Lets photos use any connection until their queue is empty. */
  uploadPhotosNow(): Promise<void> {
    this.anyConnectionWillDo = this.options.outbox.unsentPhotoCount > 0;
    return this.syncNow();
  }

  private get hasEntriesToSend(): boolean {
    return this.options.access() === 'full' && this.options.outbox.pending.size > 0;
  }

  private get hasPhotosToSend(): boolean {
    const { access, outbox } = this.options;
    return access() === 'full' && outbox.unsentPhotoCount > 0 && !this.photosWaitForWifi;
  }

  private async runWhileWanted(): Promise<void> {
    const { access } = this.options;
    while (this.wantedAgain && !this.stopped && access() !== 'none' && !this.entries.quietMs) {
      this.wantedAgain = false;
      this.report({ running: true });
      await this.runRound();
    }
    this.report({ running: false, progress: undefined });
    this.schedule(this.waitMs());
  }

  private async runRound(): Promise<void> {
    const mayUpload = this.options.access() === 'full';
    if (await this.attempt(this.entries, this.round.exchangeEntries(mayUpload))) {
      if (!this.hasPhotosToSend) this.photos.error = undefined;
      else if (!this.hasEntriesToSend && !this.photos.quietMs) await this.givePhotosATurn();
      const mayPhotosGoOn = this.hasPhotosToSend && !this.photos.error && !this.photos.quietMs;
      this.wantedAgain ||= this.hasEntriesToSend || mayPhotosGoOn;
    }
    this.failures = this.entries.error || this.photos.error ? this.failures + 1 : 0;
    this.report();
  }

  private async givePhotosATurn(): Promise<void> {
    this.photoTurn = new PhotoTurn(() => this.hasPhotosToSend);
    await this.attempt(this.photos, this.round.uploadPhotos(this.photoTurn));
    this.photoTurn.end();
    this.photoTurn = undefined;
  }

  private async attempt(setback: Setback, work: Promise<void>): Promise<boolean> {
    await work.then(
      () => (setback.error = undefined),
      (error: unknown) => setback.record(error),
    );
    return !setback.error;
  }

  private waitMs(): number {
    const { error } = this.activity;
    if (!error) return POLL_MS;
    const longest = longestWaitMs(error, this.hasEntriesToSend || this.hasPhotosToSend);
    return backoffMs(this.failures, Math.random(), longest);
  }

  private schedule(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.automatic || this.stopped) return;
    this.timer = setTimeout(() => void this.syncNow(), Math.max(delayMs, this.entries.quietMs));
  }

  private report(change?: Partial<SyncActivity>): void {
    this.activity = { ...this.activity, ...change, error: this.entries.error ?? this.photos.error };
    if (!this.stopped) this.options.onActivity(this.activity);
  }
}
