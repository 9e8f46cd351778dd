import { eq, lte, sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { Context } from '../context';
import { tooManyRequests } from '../http/httpError';
import { attempts } from './tables';

/** Tries allowed for one account, or for one e-mail address whether or not it has an account. */
const LIMITS = {
  password: { tries: 20, minutes: 15 },
  resetMail: { tries: 5, minutes: 60 },
  resetCode: { tries: 10, minutes: 60 },
  confirmMailFrom: { tries: 5, minutes: 60 },
  confirmMailTo: { tries: 20, minutes: 60 },
  confirmCode: { tries: 10, minutes: 60 },
};

type Purpose = keyof typeof LIMITS;

const keyOf = (purpose: Purpose, subject: string) =>
  createHash('sha256').update(`${purpose} ${subject}`).digest('base64');

/** Counts a try before it is made, so that tries sent together cannot pass the limit. */
export async function spendAttempt({ db, now }: Context, purpose: Purpose, subject: string) {
  const { tries, minutes } = LIMITS[purpose];
  const time = now();
  await db.delete(attempts).where(lte(attempts.endsAt, time));
  const [spent] = await db
    .insert(attempts)
    .values({ key: keyOf(purpose, subject), endsAt: new Date(time.getTime() + minutes * 60_000) })
    .onConflictDoUpdate({ target: attempts.key, set: { count: sql`${attempts.count} + 1` } })
    .returning();
  if (spent && spent.count > tries) throw tooManyRequests(spent.endsAt.getTime() - time.getTime());
}

export async function forgetAttempts({ db }: Context, purpose: Purpose, subject: string) {
  await db.delete(attempts).where(eq(attempts.key, keyOf(purpose, subject)));
}
