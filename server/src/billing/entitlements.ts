import { eq, max, sql } from 'drizzle-orm';
import { users, type Account } from '../accounts/tables';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { entitlements } from './tables';

export const isPro = ({ proExpiresAt }: Pick<Account, 'proExpiresAt'>, now: Date) =>
  proExpiresAt !== null && proExpiresAt > now;

/** Binds a purchase to its account, or changes its expiry, and returns the account as it now is. */
export function recordEntitlement(
  db: Database,
  entitlement: typeof entitlements.$inferInsert,
): Promise<Account> {
  const theAccount = eq(users.id, entitlement.userId);
  const ofTheAccount = eq(entitlements.userId, entitlement.userId);
  return db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(theAccount).for('no key update');
    const [stored] = await tx
      .insert(entitlements)
      .values(entitlement)
      .onConflictDoUpdate({
        target: [entitlements.source, entitlements.purchaseId],
        set: entitlement,
        setWhere: ofTheAccount,
      })
      .returning();
    if (!stored) {
      throw new HttpError(409, 'purchase_taken', 'This purchase belongs to another account.');
    }
    const latest = tx
      .select({ at: max(entitlements.expiresAt) })
      .from(entitlements)
      .where(ofTheAccount);
    const [account] = await tx
      .update(users)
      .set({ proExpiresAt: sql`(${latest})` })
      .where(theAccount)
      .returning();
    return account as Account;
  });
}

/** The operator's gift of Pro, in place of any earlier one. A date in the past withdraws it. */
export const grantPro = (db: Database, userId: string, until: Date) =>
  recordEntitlement(db, { source: 'operator', purchaseId: userId, userId, expiresAt: until });
