import type { PasswordReset } from '@spotting/core/wire/accounts';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { forgetAttempts, spendAttempt } from './attempts';
import { CODE_MINUTES, digestOf, newCode, wrongCode } from './mailedCode';
import { hashPassword } from './passwords';
import { users, type Account } from './tables';

/** Ends the same way whether or not the address has an account. */
export async function sendResetCode(context: Context, email: string) {
  const { db, log, sendMail } = context;
  await spendAttempt(context, 'resetMail', email);

  const { code, digest, expiresAt } = newCode(context, `reset ${email}`);
  const [account] = await db
    .update(users)
    .set({ resetCodeDigest: digest, resetCodeExpiresAt: expiresAt })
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
        eq(users.resetCodeDigest, digestOf(context, `reset ${email}`, code)),
        gt(users.resetCodeExpiresAt, context.now()),
      ),
    )
    .returning();
  if (!account) throw wrongCode();
  await forgetAttempts(context, 'password', email);
  return account;
}
