import { visibleText } from '@spotting/core/text/publicName';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { driverErrorOf } from '../db/driverError';
import { accountUnknown, HttpError } from '../http/httpError';
import { users, type Account } from './tables';

/** Upper case first, so that ß and SS, or σ and ς, are one name. */
export const displayNameKey = (name: string) =>
  visibleText(name).normalize('NFKC').toUpperCase().toLowerCase();

export const emailTaken = () =>
  new HttpError(409, 'email_taken', 'That address already has an account. Sign in.', {
    field: 'email',
  });

/** Rethrows a broken uniqueness rule as a 409 that names the field. */
export function explainClash(error: unknown): never {
  switch (driverErrorOf(error)?.constraint) {
    case 'users_email_unique':
      throw emailTaken();
    case 'users_display_name_unique':
      throw new HttpError(409, 'display_name_taken', 'That display name is taken.', {
        field: 'displayName',
      });
    default:
      throw error;
  }
}

export async function createAccount(
  { db, now }: Context,
  fields: Omit<typeof users.$inferInsert, 'displayNameKey'>,
): Promise<Account> {
  const [account] = await db
    .insert(users)
    .values({ ...fields, displayNameKey: displayNameKey(fields.displayName), createdAt: now() })
    .returning()
    .catch(explainClash);
  return account as Account;
}

export async function changeAccount({ db }: Context, id: string, change: Partial<Account>) {
  const [account] = await db
    .update(users)
    .set(change)
    .where(eq(users.id, id))
    .returning()
    .catch(explainClash);
  if (!account) throw accountUnknown();
  return account;
}

/**
 * Makes others who ask for this lock wait for the end of the transaction, and says whether the
 * account exists. Pushes do not wait for it: their foreign keys take a weaker one.
 */
export async function lockAccount(tx: Database, id: string): Promise<boolean> {
  const found = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, id))
    .for('no key update');
  return found.length > 0;
}
