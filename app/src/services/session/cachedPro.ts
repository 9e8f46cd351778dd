import { DAY_MS } from '@spotting/core/time/durations';
import type { User } from '@spotting/core/wire/accounts';

/** A phone that is offline on renewal day cannot learn that the store has renewed. */
const RENEWAL_GRACE_MS = 7 * DAY_MS;

/** The server's last word on Pro holds offline until it runs out. */
export function hasPro(user: User | undefined, now: number): boolean {
  if (!user?.isPro) return false;
  const grace = user.subscription?.willRenew ? RENEWAL_GRACE_MS : 0;
  return user.proExpiresAt === null || Date.parse(user.proExpiresAt) + grace > now;
}
