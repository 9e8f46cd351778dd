import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { HttpError } from '../http/httpError';
import { forgetAttempts, spendAttempt } from './attempts';
import { users, type Account } from './tables';

// Keyboards differ in how they compose accents.
const normalise = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(normalise(password));

export async function signInWithPassword(
  context: Context,
  email: string,
  password: string,
): Promise<Account> {
  await spendAttempt(context, 'password', email);
  const [account] = await context.db.select().from(users).where(eq(users.email, email));
  if (account?.passwordHash) {
    if (await verify(account.passwordHash, normalise(password))) {
      await forgetAttempts(context, 'password', email);
      return account;
    }
  } else {
    // An unknown address takes as long as a wrong password.
    await hashPassword(password);
  }
  throw new HttpError(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');
}
