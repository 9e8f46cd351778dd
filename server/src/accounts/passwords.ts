import { hash, verify } from '@node-rs/argon2';
import { and, asc, desc, eq, isNull, or } from 'drizzle-orm';
import type { Context } from '../context';
import { HttpError, invalidField } from '../http/httpError';
import { forgetAttempts, spendAttempt } from './attempts';
import { users, type Account } from './tables';

/** Several unconfirmed accounts may claim one address, and each costs a hash to try. */
const ACCOUNTS_TRIED = 10;

// Keyboards differ in how they compose accents.
const normalise = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(normalise(password));

const hasPassword = async ({ passwordHash }: Account, password: string) =>
  passwordHash !== null && verify(passwordHash, normalise(password));

export async function signInWithPassword(
  context: Context,
  email: string,
  password: string,
): Promise<Account> {
  await spendAttempt(context, 'password', email);
  const candidates = await context.db
    .select()
    .from(users)
    .where(or(eq(users.email, email), and(isNull(users.email), eq(users.pendingEmail, email))))
    .orderBy(asc(users.email), desc(users.createdAt))
    .limit(ACCOUNTS_TRIED);
  for (const account of candidates) {
    if (!(await hasPassword(account, password))) continue;
    // Otherwise a claim on someone's address would buy endless guesses at their password.
    if (account.email) await forgetAttempts(context, 'password', email);
    return account;
  }
  // An unknown address takes as long as a wrong password.
  if (candidates.length === 0) await hashPassword(password);
  throw new HttpError(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');
}

/** For a change that a borrowed phone must not make. Its refusal leaves the session alone. */
export async function requirePassword(context: Context, account: Account, password: string) {
  await spendAttempt(context, 'password', account.id);
  if (!(await hasPassword(account, password)))
    throw invalidField('password', 'That password is wrong.');
}
