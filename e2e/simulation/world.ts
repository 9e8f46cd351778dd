import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { createAccount } from '../../server/src/accounts/accountRows';
import { openSession } from '../../server/src/accounts/sessions';
import { users, type Account } from '../../server/src/accounts/tables';
import type { TestServer } from '../../server/test/testServer';
import { seededRandom, type SeededRandom } from '../support/seededRandom';
import type { ModelEntry } from './model';
import { SimulatedPhone } from './simulatedPhone';

const YEAR_MS = 365 * 86_400_000;

/** Time moves only when a step moves it, so that equal stamps can be arranged. */
export const clock = { now: Date.now() };

/** One run: three phones, two accounts, the real server, and the model. */
export class World {
  readonly random: SeededRandom;
  readonly events: string[] = [];
  readonly phones: SimulatedPhone[];
  readonly accounts: Account[] = [];
  readonly model = new Map<string, ModelEntry>();
  readonly photoBytes = new Map<string, Buffer>();
  readonly lapsed = new Set<string>();
  restoreBackup?: () => Promise<void>;
  /** Counts restores, so that a check can tell whether one came between a sync and itself. */
  restores = 0;

  constructor(
    readonly server: TestServer,
    seed: number,
  ) {
    this.random = seededRandom(seed);
    const around = {
      url: server.url,
      random: this.random,
      trueTime: () => clock.now,
      log: this.log,
    };
    this.phones = ['A', 'B', 'C'].map((name) => new SimulatedPhone(name, around));
  }

  log = (event: string) => void this.events.push(event);

  async addAccount() {
    const displayName = randomUUID().slice(0, 20);
    const proExpiresAt = new Date(clock.now + YEAR_MS);
    this.accounts.push(await createAccount(this.server.context, { displayName, proExpiresAt }));
  }

  async setPro(userId: string, isPro: boolean) {
    const proExpiresAt = new Date(clock.now + (isPro ? YEAR_MS : -1));
    await this.server.db.update(users).set({ proExpiresAt }).where(eq(users.id, userId));
    if (isPro) this.lapsed.delete(userId);
    else this.lapsed.add(userId);
  }

  async tokenFor(userId: string, { expired = false } = {}) {
    const now = () => new Date(clock.now - (expired ? YEAR_MS : 0));
    const account = this.accounts.find(({ id }) => id === userId)!;
    return (await openSession({ ...this.server.context, now }, account)).token;
  }

  /** Only the session changes. The logbook follows at the phone's next `getReady`. */
  async signIn(phone: SimulatedPhone, userId: string) {
    const token = await this.tokenFor(userId);
    phone.session = { userId, token, isPro: !this.lapsed.has(userId) };
    for (const entry of this.model.values()) {
      // What was deleted signed out stays behind.
      if (entry.owner === phone.name && !entry.latestSaves[0].version.deletedAt)
        entry.owner = userId;
    }
  }

  async apiOf(userId: string) {
    return this.server.withToken(await this.tokenFor(userId));
  }
}
