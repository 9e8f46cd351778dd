import { and, eq, gt, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { HttpError, invalidField } from '../http/httpError';
import { changeAccount, emailTaken, explainClash } from './accountRows';
import { spendAttempt } from './attempts';
import { CODE_MINUTES, digestOf, newCode, wrongCode } from './mailedCode';
import { users, type Account } from './tables';

const NO_CLAIM = { pendingEmail: null, emailCodeDigest: null, emailCodeExpiresAt: null };

/**
 * The columns that give an account an address. In production it is only a claim until its code
 * comes back, and a claim neither reserves the address nor lets its owner reset the password.
 */
export async function claimAddress({ db, settings }: Context, email: string, userId?: string) {
  const isAnothers = and(eq(users.email, email), userId ? ne(users.id, userId) : undefined);
  if (await db.$count(users, isAnothers)) throw emailTaken();
  return settings.mode === 'local' ? { ...NO_CLAIM, email } : { ...NO_CLAIM, pendingEmail: email };
}

function explainMailFailure({ log }: Context, error: Error & { command?: string }): never {
  if (error.command === 'RCPT TO') {
    throw invalidField('email', 'Mail cannot be sent to that address. Check it for a slip.');
  }
  log.error(error, 'A confirmation code could not be sent.');
  throw new HttpError(503, 'mail_unavailable', 'The code could not be sent. Try again shortly.');
}

/** Mails a new code for the address that the account has claimed, if there is one. */
export async function sendConfirmationCode(context: Context, { id, pendingEmail }: Account) {
  if (!pendingEmail) return;
  await spendAttempt(context, 'confirmMailFrom', id);
  await spendAttempt(context, 'confirmMailTo', pendingEmail);
  const { code, digest, expiresAt } = newCode(context, `confirm ${pendingEmail}`);
  await changeAccount(context, id, { emailCodeDigest: digest, emailCodeExpiresAt: expiresAt });
  await context
    .sendMail({
      to: pendingEmail,
      subject: 'Confirm your Aircraft Spotting Logbook address',
      text:
        `Your code is ${code}. Enter it in the app, under Profile, within ${CODE_MINUTES} minutes.\n\n` +
        'If you did not ask for it, do nothing: no account can keep this address without the code.',
    })
    .catch((error: Error) => explainMailFailure(context, error));
}

/** A confirmed address stays in use until the new one is confirmed. Giving it again ends the change. */
export async function changeAddress(context: Context, account: Account, email: string) {
  const change =
    email === account.email ? NO_CLAIM : await claimAddress(context, email, account.id);
  const changed = await changeAccount(context, account.id, change);
  await sendConfirmationCode(context, changed).catch(async (error: unknown) => {
    const { pendingEmail, emailCodeDigest, emailCodeExpiresAt } = account;
    await changeAccount(context, account.id, { pendingEmail, emailCodeDigest, emailCodeExpiresAt });
    throw error;
  });
  return changed;
}

export async function confirmAddress(context: Context, account: Account, code: string) {
  const { db, log, now, sendMail } = context;
  const { id, email, pendingEmail } = account;
  // The reply to an earlier try may have been lost.
  if (!pendingEmail) return account;
  await spendAttempt(context, 'confirmCode', id);
  const [confirmed] = await db
    .update(users)
    .set({ ...NO_CLAIM, email: pendingEmail })
    .where(
      and(
        eq(users.id, id),
        eq(users.emailCodeDigest, digestOf(context, `confirm ${pendingEmail}`, code)),
        gt(users.emailCodeExpiresAt, now()),
      ),
    )
    .returning()
    .catch(explainClash);
  if (!confirmed) throw wrongCode();

  if (email) {
    sendMail({
      to: email,
      subject: 'Your Aircraft Spotting Logbook address has changed',
      text: 'The account that used this address now signs in with another.',
    }).catch((error: Error) => log.warn(error, 'A change of address could not be announced.'));
  }
  return confirmed;
}
