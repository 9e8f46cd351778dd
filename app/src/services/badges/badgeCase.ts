import { BADGE_DEFINITIONS } from '@spotting/core/badges/definitions';
import { badgesReached } from '@spotting/core/badges/evaluate';
import type { BadgeTotals } from '@spotting/core/badges/metrics';
import {
  badgeDefSchema,
  type BadgeDef,
  type BadgesReply,
  type EarnedBadge,
} from '@spotting/core/wire/badges';
import { z } from 'zod';
import type { BadgesApi } from '../../api/badges';
import { oneAtATime } from '../../utils/oneAtATime';
import { storedValue } from '../storage/storedValue';

const badgesSchema = z.object({
  definitions: z.array(badgeDefSchema).readonly(),
  /** When each badge was earned, by id. */
  earned: z.record(z.string(), z.string()),
});

export type Badges = z.infer<typeof badgesSchema>;

export const NO_BADGES: Badges = { definitions: BADGE_DEFINITIONS, earned: {} };

export const storedBadges = (userId: string) => storedValue(`badges/${userId}`, badgesSchema);

const datesOf = (earned: EarnedBadge[]) =>
  Object.fromEntries(earned.map(({ badgeId, earnedAt }) => [badgeId, earnedAt]));

const isBefore = (date: string, other?: string) => !other || Date.parse(date) < Date.parse(other);

/** The badges that the server defines, and lacks or dates later. */
function newsFor(server: BadgesReply, earned: Badges['earned']): EarnedBadge[] {
  const theirs = datesOf(server.earned);
  return server.definitions.flatMap(({ id }) => {
    const earnedAt = earned[id];
    return earnedAt && isBefore(earnedAt, theirs[id]) ? [{ badgeId: id, earnedAt }] : [];
  });
}

/** One account's badges on this phone. Nothing is ever taken out. */
export class BadgeCase {
  /** The server may lack a badge, until it has shown otherwise. */
  hasNews = true;
  private badges?: Badges;
  private written?: string;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly stored: ReturnType<typeof storedBadges>,
    private readonly api: BadgesApi,
    private readonly onChange: (badges: Badges) => void,
  ) {}

  load(): Promise<void> {
    return this.change((badges) => badges);
  }

  /** Adds the badges that the totals reach, and gives those that are new. */
  async award(totals: () => BadgeTotals, earnedAt: string): Promise<BadgeDef[]> {
    let won: BadgeDef[] = [];
    await this.change((badges) => {
      const candidates = badges.definitions.filter(({ id }) => !badges.earned[id]);
      won = badgesReached(candidates, totals());
      if (won.length === 0) return badges;
      this.hasNews = true;
      const added = datesOf(won.map(({ id }) => ({ badgeId: id, earnedAt })));
      return { ...badges, earned: { ...badges.earned, ...added } };
    });
    return won;
  }

  /**
   * Takes the server's badges, and sends it the news. The server checks that against the entries
   * that it has, so the news waits until `entriesAreSent`.
   */
  async sync(entriesAreSent: () => boolean): Promise<void> {
    await this.load();
    const held = await this.api.read();
    const sent = entriesAreSent() ? newsFor(held, this.badges?.earned ?? {}) : [];
    const reply = sent.length > 0 ? await this.api.backUp(sent) : held;

    const judged = datesOf(sent);
    await this.change((badges) => {
      // The server's date stands for what it was sent, since it corrects a wrong clock.
      const better = reply.earned.filter(
        ({ badgeId, earnedAt }) => judged[badgeId] || isBefore(earnedAt, badges.earned[badgeId]),
      );
      const earned = { ...badges.earned, ...datesOf(better) };
      this.hasNews = newsFor(reply, earned).length > 0;
      return { definitions: reply.definitions, earned };
    });
  }

  /** One at a time, and never before a successful read. A failed write is made good by the next. */
  private change(revise: (badges: Badges) => Badges): Promise<void> {
    return this.inTurn(async () => {
      if (!this.badges) {
        this.badges = (await this.stored.read()) ?? NO_BADGES;
        this.written = JSON.stringify(this.badges);
      }
      const revised = revise(this.badges);
      const text = JSON.stringify(revised);
      // The same badges stay the same object, so that the screen is not drawn again.
      if (text !== JSON.stringify(this.badges)) this.badges = revised;
      this.onChange(this.badges);
      if (text !== this.written) await this.stored.write(this.badges);
      this.written = text;
    });
  }
}
