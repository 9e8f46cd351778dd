import { DISPLAY_NAME_NEEDED, type SocialSignIn } from '@spotting/core/wire/accounts';
import { and, eq } from 'drizzle-orm';
import { errors, jwtVerify } from 'jose';
import type { Context } from '../context';
import { HttpError, invalidField } from '../http/httpError';
import { createAccount } from './accountRows';
import { users, type Account } from './tables';

/** Trouble with fetching the provider's keys, as against trouble with the token. */
const KEY_SET_FAILURES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

async function verifySubject(
  { identityProviders, log, now }: Context,
  { method, idToken }: SocialSignIn,
) {
  const provider = identityProviders[method];
  if (!provider) throw invalidField('method', 'This server does not offer that sign-in.');
  try {
    const { payload } = await jwtVerify<{ sub: string }>(idToken, provider.keys, {
      algorithms: ['RS256'],
      issuer: provider.issuers,
      audience: provider.clientIds,
      requiredClaims: ['sub', 'exp'],
      maxTokenAge: '1 hour',
      clockTolerance: '1 minute',
      currentDate: now(),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError && !KEY_SET_FAILURES.includes(error.code)) {
      throw new HttpError(
        401,
        'wrong_credentials',
        'That sign-in is not valid or has expired. Start again.',
      );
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
export async function signInWithProvider(
  context: Context,
  request: SocialSignIn,
): Promise<Account> {
  const { method: provider, displayName } = request;
  const providerSubject = await verifySubject(context, request);
  const [account] = await context.db
    .select()
    .from(users)
    .where(and(eq(users.provider, provider), eq(users.providerSubject, providerSubject)));
  if (account) return account;
  if (displayName) return createAccount(context, { provider, providerSubject, displayName });
  throw new HttpError(400, DISPLAY_NAME_NEEDED, 'Choose a display name.', { field: 'displayName' });
}
