import type { Session, User } from '@spotting/core/wire/accounts';
import { eq } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { isPro } from '../billing/entitlements';
import { withCurrentEntitlement } from '../billing/purchases';
import type { Context } from '../context';
import { accountUnknown, HttpError } from '../http/httpError';
import { readStreaks } from '../standings/accountStreaks';
import { users, type Account } from './tables';

/** Long enough for a season with no signal. The app renews its token while in use. */
const TOKEN_LIFETIME = 90 * 24 * 3600;

export async function describeUser(context: Context, account: Account): Promise<User> {
  const streaks = await readStreaks(context, account);
  return {
    id: account.id,
    displayName: account.displayName,
    email: account.email ?? undefined,
    homeAirportIcao: account.homeAirportIcao ?? undefined,
    createdAt: account.createdAt.toISOString(),
    isPro: isPro(account, context.now()),
    proExpiresAt: account.proExpiresAt?.toISOString() ?? null,
    currentStreak: streaks.current,
    bestStreak: streaks.best,
  };
}

export async function openSession(context: Context, account: Account): Promise<Session> {
  const { now, tokenKey } = context;
  const issuedAt = Math.floor(now().getTime() / 1000);
  const token = await new SignJWT({ epoch: account.sessionEpoch })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(account.id)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + TOKEN_LIFETIME)
    .sign(tokenKey);
  return { token, user: await describeUser(context, account) };
}

const signInAgain = () => new HttpError(401, 'unauthorized', 'Sign in to continue.');

/** The account that an Authorization header speaks for. */
export async function authenticate(context: Context, header = ''): Promise<Account> {
  const { db, now, tokenKey } = context;
  const token = header.replace(/^Bearer /i, '');
  const { payload } = await jwtVerify<{ sub: string; epoch: number }>(token, tokenKey, {
    algorithms: ['HS256'],
    currentDate: now(),
  }).catch(() => {
    throw signInAgain();
  });

  const [account] = await db.select().from(users).where(eq(users.id, payload.sub));
  if (!account) throw accountUnknown();
  if (account.sessionEpoch !== payload.epoch) throw signInAgain();
  return withCurrentEntitlement(context, account);
}
