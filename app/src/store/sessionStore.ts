import {
  mustConfirmEmail,
  type PasswordReset,
  type ProfileChange,
  type Session,
  type SignIn,
  type SignUp,
  type User,
} from '@spotting/core/wire/accounts';
import type { Entitlement } from '@spotting/core/wire/billing';
import { ACCOUNT_UNKNOWN } from '@spotting/core/wire/errors';
import { create } from 'zustand';
import { accountsApi } from '../api/accounts';
import type { ApiError } from '../api/apiError';
import { createApiClient, type ApiClient } from '../api/client';
import { connection } from '../api/connection';
import { hasPro } from '../services/session/cachedPro';
import { queueSessionEnd } from '../services/session/endingSessions';
import { storedDeparture } from '../services/session/leftLogbooks';
import { storedSession } from '../services/session/storedSession';
import { oneAtATime } from '../utils/oneAtATime';

interface SessionState {
  /**
   * With `expired` (sign in again) and `accountGone` (the server no longer has the account), the
   * user's logbook stays open and logging still works.
   */
  status: 'signedOut' | 'signedIn' | 'expired' | 'accountGone';
  user?: User;
  token?: string;
  /** The account was deleted from this phone, but its Sign in with Apple could not be revoked. */
  appleGrantRemains?: boolean;
}

const SIGNED_OUT: SessionState = {
  status: 'signedOut',
  user: undefined,
  token: undefined,
  appleGrantRemains: undefined,
};

export const useSession = create<SessionState>(() => SIGNED_OUT);

export const getIsPro = (): boolean => hasPro(useSession.getState().user, Date.now());
export const useIsPro = (): boolean => useSession(getIsPro);

export const useMustConfirmEmail = (): boolean =>
  useSession(({ status, user }) => status === 'signedIn' && !!user && mustConfirmEmail(user));

export function onTokenRefused(token: string, error: ApiError): void {
  if (token !== useSession.getState().token) return;
  const status = error.details.code === ACCOUNT_UNKNOWN ? 'accountGone' : 'expired';
  useSession.setState({ status, token: undefined });
}

const clientWith = (getToken: () => string | undefined): ApiClient =>
  createApiClient({ ...connection, getToken, onUnauthorized: onTokenRefused });

/** Calls as whoever is signed in. */
export const api = clientWith(() => useSession.getState().token);

/** Calls as one account only, for queued work that may outlive its session. */
export const apiFor = (userId: string): ApiClient =>
  clientWith(() => {
    const { user, token } = useSession.getState();
    return user?.id === userId ? token : undefined;
  });

// A wrong password is a 401 too, and must not end a session.
const publicAccounts = accountsApi(clientWith(() => undefined));
const accounts = accountsApi(api);

// One change at a time, so that a slow renewal cannot be stored over a sign-out.
const inTurn = oneAtATime();

async function keep(session: Session): Promise<void> {
  await storedSession.write(session);
  useSession.setState({ status: 'signedIn', ...session });
}

async function noteDeparture(): Promise<void> {
  const { status, user } = useSession.getState();
  if (!user || status === 'accountGone') return;
  await storedDeparture(user.id).write({ displayName: user.displayName, wasPro: getIsPro() });
}

const begin = (session: Session) =>
  inTurn(async () => {
    // Someone may sign in over a session that has expired.
    await noteDeparture();
    await keep(session);
  });

/** Applies a reply about `user`, unless someone else has signed in or they have left meanwhile. */
export const refreshUser = (user: User, renewal?: { token: string; userWhenAsked?: User }) =>
  inTurn(async () => {
    const { user: current, token } = useSession.getState();
    if (!token || current?.id !== user.id) return;
    // A profile change or a purchase that overtook the renewal is newer than its details.
    const isOvertaken = renewal !== undefined && renewal.userWhenAsked !== current;
    await keep({ user: isOvertaken ? current : user, token: renewal?.token ?? token });
  });

export async function loadSession(): Promise<void> {
  const { user, token } = await storedSession.read();
  useSession.setState(user ? { status: token ? 'signedIn' : 'expired', user, token } : SIGNED_OUT);
}

export const signUp = async (details: SignUp) => begin(await publicAccounts.signUp(details));
export const signIn = async (details: SignIn) => begin(await publicAccounts.signIn(details));
export const requestResetCode = publicAccounts.requestResetCode;
export const resetPassword = async (details: PasswordReset) =>
  begin(await publicAccounts.resetPassword(details));

export const changeProfile = async (change: ProfileChange) =>
  refreshUser(await accounts.changeProfile(change));

/** Gets a fresh token and the user's current details, Pro included. */
export async function renewSession(): Promise<void> {
  const { status, user: userWhenAsked } = useSession.getState();
  if (status !== 'signedIn') return;
  const { user, token } = await accounts.renew();
  await refreshUser(user, { token, userWhenAsked });
}

/** Takes what the server answered about a purchase, so that Pro unlocks at once. */
export async function setEntitlement(
  userId: string,
  { isPro, expiresAt, subscription }: Entitlement,
): Promise<void> {
  const { user } = useSession.getState();
  if (user?.id === userId)
    await refreshUser({ ...user, isPro, proExpiresAt: expiresAt, subscription });
}

async function endSession(): Promise<void> {
  await storedSession.erase();
  useSession.setState(SIGNED_OUT);
}

/**
 * The account's entries stay on this phone, and are there when it next signs in. The server ends
 * the session at the next `signOuts` task that reaches it.
 */
export const signOut = (): Promise<void> =>
  inTurn(async () => {
    const { token } = useSession.getState();
    if (token) await queueSessionEnd(token);
    await noteDeparture();
    await endSession();
  });

/** For an account that no longer exists: nothing more is stored about it. */
export const dropSession = (): Promise<void> => inTurn(endSession);
