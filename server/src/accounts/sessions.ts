import type { Session, User } from '@spotting/core/wire/accounts';
import { and, eq, lte } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { randomUUID } from 'node:crypto';
import { describeEntitlement } from '../billing/entitlements';
import { withCurrentEntitlement } from '../billing/purchases';
import type { Context } from '../context';
import { accountUnknown, HttpError } from '../http/httpError';
import { readStreaks } from '../standings/accountStreaks';
import { endedSessions, users, type Account } from './tables';

/** Long enough for a season with no signal. The app renews its token while in use. */
const TOKEN_LIFETIME = 90 * 24 * 3600;

export async function describeUser(context: Context, account: Account): Promise<User> {
  const streaks = await readStreaks(context, account);
  const { isPro, expiresAt, subscription } = describeEntitlement(account, context.now());
  return {
    id: account.id,
    displayName: account.displayName,
    email: account.email ?? account.pendingEmail ?? undefined,
    unconfirmedEmail: account.pendingEmail ?? undefined,
    homeAirportIcao: account.homeAirportIcao ?? undefined,
    createdAt: account.createdAt.toISOString(),
    isPro,
    proExpiresAt: expiresAt,
    subscription,
    currentStreak: streaks.current,
    bestStreak: streaks.best,
  };
}

/** A renewal passes its `sessionId` on, so that signing out ends all of that session's tokens. */
export async function openSession(
  context: Context,
  account: Account,
  sessionId: string = randomUUID(),
): Promise<Session> {
  const { now, tokenKey } = context;
  const issuedAt = Math.floor(now().getTime() / 1000);
  const token = await new SignJWT({ epoch: account.sessionEpoch, sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(account.id)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + TOKEN_LIFETIME)
    .sign(tokenKey);
  return { token, user: await describeUser(context, account) };
}

export async function endSession({ db, now }: Context, userId: string, sessionId: string) {
  // An hour over, for a renewal that was already under way.
  const forgetAt = new Date(now().getTime() + (TOKEN_LIFETIME + 3600) * 1000);
  await db.insert(endedSessions).values({ userId, sessionId, forgetAt }).onConflictDoNothing();
  await db.delete(endedSessions).where(lte(endedSessions.forgetAt, now()));
}

interface Claims {
  sub: string;
  iat: number;
  epoch: number;
  sid?: string;
}

const signInAgain = () => new HttpError(401, 'unauthorized', 'Sign in to continue.');

/** The account and session that an Authorization header speaks for. */
export async function authenticate(context: Context, header = '') {
  const { db, now, tokenKey } = context;
  const token = header.replace(/^Bearer /i, '');
  const { payload } = await jwtVerify<Claims>(token, tokenKey, {
    algorithms: ['HS256'],
    currentDate: now(),
  }).catch(() => {
    throw signInAgain();
  });

  // A token of 0.1.0 names no session, so its time of issue stands for one.
  const sessionId = payload.sid ?? String(payload.iat);
  const [found] = await db
    .select({ account: users, endedId: endedSessions.sessionId })
    .from(users)
    .leftJoin(
      endedSessions,
      and(eq(endedSessions.userId, users.id), eq(endedSessions.sessionId, sessionId)),
    )
    .where(eq(users.id, payload.sub));
  if (!found) throw accountUnknown();
  if (found.endedId || found.account.sessionEpoch !== payload.epoch) throw signInAgain();
  return { account: await withCurrentEntitlement(context, found.account), sessionId };
}
