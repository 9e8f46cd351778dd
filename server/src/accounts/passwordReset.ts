import type { PasswordReset } from '@spotting/core/wire/accounts';
import { and, eq, gt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';
import type { Context } from '../context';
import { HttpError, invalidField } from '../http/httpError';
import { forgetAttempts, spendAttempt } from './attempts';
import { hashPassword } from './passwords';
import { users, type Account } from './tables';

const CODE_MINUTES = 30;

/** Keyed, since eight digits under a plain hash could be read back from a copy of the database. */
const digestOf = ({ tokenKey }: Context, email: string, code: string) =>
  createHmac('sha256', tokenKey).update(`reset ${email} ${code}`).digest('base64');

/** Ends the same way whether or not the address has an account. */
export async function sendResetCode(context: Context, email: string) {
  const { db, log, now, sendMail } = context;
  if (!sendMail) {
    throw new HttpError(403, 'mail_not_offered', 'This server sends no e-mail. Ask its operator.');
  }
  await spendAttempt(context, 'resetMail', email);

  const code = String(randomInt(1e8)).padStart(8, '0');
  const [account] = await db
    .update(users)
    .set({
      resetCodeDigest: digestOf(context, email, code),
      resetCodeExpiresAt: new Date(now().getTime() + CODE_MINUTES * 60_000),
    })
    .where(eq(users.email, email))
    .returning({ id: users.id });
  if (!account) return;

  // Not awaited: the mail server's delay or refusal would show that the account exists.
  sendMail({
    to: email,
    subject: 'Reset your Aircraft Spotting Logbook password',
    text:
      `Your code is ${code}. Enter it in the app within ${CODE_MINUTES} minutes.\n\n` +
      'If you did not ask for it, do nothing: your password has not changed.',
  }).catch((error: Error) => log.error(error, 'A reset code could not be sent.'));
}

/** Uses up the code, and ends every session of the account. */
export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordReset,
): Promise<Account> {
  await spendAttempt(context, 'resetCode', email);
  const [account] = await context.db
    .update(users)
    .set({
      passwordHash: await hashPassword(password),
      sessionEpoch: sql`${users.sessionEpoch} + 1`,
      resetCodeDigest: null,
      resetCodeExpiresAt: null,
    })
    .where(
      and(
        eq(users.email, email),
        eq(users.resetCodeDigest, digestOf(context, email, code)),
        gt(users.resetCodeExpiresAt, context.now()),
      ),
    )
    .returning();
  if (!account) throw invalidField('code', 'That code is wrong or has expired.');
  await forgetAttempts(context, 'password', email);
  return account;
}
