import { DISPLAY_NAME_NEEDED, type SocialSignIn } from '@spotting/core/wire/accounts';
import { and, eq } from 'drizzle-orm';
import { errors, jwtVerify } from 'jose';
import { createHash } from 'node:crypto';
import type { Context } from '../context';
import { HttpError, invalidField } from '../http/httpError';
import { changeAccount, createAccount } from './accountRows';
import { users, type Account } from './tables';

/** Trouble with fetching the provider's keys, as against trouble with the token. */
const KEY_SET_FAILURES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

interface IdClaims {
  sub: string;
  aud: string;
  nonce?: string;
}

const notValid = () =>
  new HttpError(401, 'wrong_credentials', 'That sign-in is not valid or has expired. Start again.');

const nameNeeded = () =>
  new HttpError(400, DISPLAY_NAME_NEEDED, 'Choose a display name.', { field: 'displayName' });

export async function verifyIdToken(
  { identityProviders, log, now }: Context,
  { method, idToken }: SocialSignIn,
) {
  const provider = identityProviders[method];
  if (!provider) throw invalidField('method', 'This server does not offer that sign-in.');
  try {
    const { payload } = await jwtVerify<IdClaims>(idToken, provider.keys, {
      algorithms: ['RS256'],
      issuer: provider.issuers,
      audience: provider.clientIds,
      requiredClaims: ['sub', 'exp'],
      maxTokenAge: '1 hour',
      clockTolerance: '1 minute',
      currentDate: now(),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError && !KEY_SET_FAILURES.includes(error.code)) {
      throw notValid();
    }
    log.error(error, `The keys for ${method} sign-in could not be fetched.`);
    throw new HttpError(
      503,
      'provider_unavailable',
      'That sign-in is unavailable. Try again shortly.',
    );
  }
}

/** Only the provider's subject finds an account. The token's address and name are never read. */
export async function findSocialAccount(
  { db }: Context,
  provider: SocialSignIn['method'],
  subject: string,
) {
  const [account] = await db
    .select()
    .from(users)
    .where(and(eq(users.provider, provider), eq(users.providerSubject, subject)));
  return account;
}

/** Apple's token alone is of no use to a thief, who lacks the secret. 0.1.0 sends neither. */
function hasItsNonce({ nonce }: IdClaims, { nonceSecret }: SocialSignIn): boolean {
  return nonce === (nonceSecret && createHash('sha256').update(nonceSecret).digest('hex'));
}

/** Failing here costs only the revocation, so the sign-in goes on. */
async function keepAppleGrant(context: Context, userId: string, claims: IdClaims, code: string) {
  const grants = context.identityProviders.apple?.grants;
  const appleGrant = await grants
    ?.redeem(claims.aud, claims.sub, code)
    .catch((error: Error) => context.log.warn(error, 'Apple gave no grant for a sign-in.'));
  if (appleGrant) await changeAccount(context, userId, { appleGrant });
}

export async function signInWithProvider(
  context: Context,
  request: SocialSignIn,
): Promise<Account> {
  const { method: provider, displayName, authorizationCode } = request;
  const claims = await verifyIdToken(context, request);
  // Google's library takes no nonce from the app, and puts in one of its own on iOS.
  if (provider === 'apple' && !hasItsNonce(claims, request)) throw notValid();

  let account = await findSocialAccount(context, provider, claims.sub);
  if (!account) {
    if (!displayName) throw nameNeeded();
    account = await createAccount(context, { provider, providerSubject: claims.sub, displayName });
  }
  if (provider === 'apple' && authorizationCode) {
    await keepAppleGrant(context, account.id, claims, authorizationCode);
  }
  return account;
}
