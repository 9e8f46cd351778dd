import {
  openLogbook,
  type LogbookHost,
  type OpenLogbook,
} from '../../app/src/services/logbook/openLogbook';
import type { SeededRandom } from '../support/seededRandom';
import { DiskFault, FaultyDisk } from './faultyDisk';
import { FaultyNetwork } from './faultyNetwork';

export interface Surroundings {
  url: string;
  random: SeededRandom;
  trueTime: () => number;
  log: (event: string) => void;
}

/** The app's real storage and sync services, on a disk, network and clock that misbehave. */
export class SimulatedPhone {
  readonly disk: FaultyDisk;
  readonly network: FaultyNetwork;
  session?: { userId: string; token?: string; isPro: boolean };
  open!: OpenLogbook;
  host!: LogbookHost;
  lastError: unknown;
  clockErrorMs = 0;
  /** Accounts that this phone has synced with since its clock was last set. */
  readonly knowsServerTime = new Set<string | undefined>();
  private launch = { alive: false };

  constructor(
    readonly name: string,
    private readonly surroundings: Surroundings,
  ) {
    this.disk = new FaultyDisk(surroundings.random, surroundings.log);
    this.network = new FaultyNetwork(surroundings.random, surroundings.log);
  }

  get isReady() {
    return this.launch.alive && this.open.userId === this.session?.userId;
  }

  kill() {
    this.launch.alive = false;
  }

  /** Launches the app, or follows a change of account, retrying as a user would. */
  async getReady() {
    while (!this.isReady) {
      await this.open?.close();
      this.kill();
      const launch = { alive: true };
      this.host = this.hostFor(launch);
      try {
        this.open = await openLogbook(this.host, this.session?.userId);
        this.launch = launch;
      } catch (error) {
        if (!(error instanceof DiskFault)) throw error;
      }
    }
  }

  /** Resolves to whether a whole round went through. */
  async sync(): Promise<boolean> {
    const { engine, logbook, userId } = this.open;
    const before = logbook.position;
    await engine?.syncNow();
    const completed = !this.lastError && logbook.position.lastSyncedAt !== before.lastSyncedAt;
    if (completed) this.knowsServerTime.add(userId);
    return completed;
  }

  private hostFor(launch: { alive: boolean }): LogbookHost {
    const { url, random, trueTime } = this.surroundings;
    return {
      ...this.disk.mount(launch),
      connection: { baseUrl: url, adapter: this.network.adapter(() => launch.alive) },
      now: () => trueTime() + this.clockErrorMs,
      newId: random.uuid,
      credentials: () => (this.session?.token ? (this.session as any) : undefined),
      onUnauthorized: (token) => {
        if (this.session?.token === token) this.session = { ...this.session, token: undefined };
      },
      onSyncActivity: ({ error }) => (this.lastError = error),
    };
  }
}
