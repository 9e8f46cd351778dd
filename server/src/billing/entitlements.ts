import { PURCHASE_TAKEN, type Entitlement as EntitlementReply } from '@spotting/core/wire/billing';
import { and, desc, eq, inArray, max, min, sql, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/accountRows';
import { isUnconfirmed, users, type Account } from '../accounts/tables';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { entitlements } from './tables';

type Entitlement = typeof entitlements.$inferInsert;
type PurchaseKey = Pick<Entitlement, 'source' | 'purchaseId'>;

/** The operator's gift to an unconfirmed account waits for the confirmation. */
const proEndOf = (account: Account) => (isUnconfirmed(account) ? null : account.proExpiresAt);

export const isPro = (account: Account, now: Date) => Number(proEndOf(account)) > now.getTime();

export const describeEntitlement = (account: Account, now: Date): EntitlementReply => ({
  isPro: isPro(account, now),
  expiresAt: proEndOf(account)?.toISOString() ?? null,
  subscription: account.subscription ?? undefined,
});

export const purchaseTaken = () =>
  new HttpError(
    409,
    PURCHASE_TAKEN,
    'This purchase belongs to another account. Sign in to that one.',
  );

const matching = ({ source, purchaseId }: PurchaseKey) =>
  and(eq(entitlements.source, source), eq(entitlements.purchaseId, purchaseId));

const subscriptionOf = (db: Database, userId: string) =>
  db
    .select({
      value: sql`jsonb_build_object('store', ${entitlements.source}, 'willRenew', ${entitlements.willRenew})`,
    })
    .from(entitlements)
    .where(and(eq(entitlements.userId, userId), inArray(entitlements.source, ['apple', 'google'])))
    .orderBy(desc(entitlements.willRenew), desc(entitlements.expiresAt))
    .limit(1);

/** Changes an account's entitlements, and with them the summary that its own row caches. */
function changeEntitlements(
  db: Database,
  userId: string,
  change: (tx: Database) => Promise<unknown>,
) {
  return db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    await change(tx);
    const summary = (value: SQL) =>
      sql`(${tx.select({ value }).from(entitlements).where(eq(entitlements.userId, userId))})`;
    const [account] = await tx
      .update(users)
      .set({
        proExpiresAt: summary(max(entitlements.expiresAt)),
        proRecheckAt: summary(min(entitlements.recheckAt)),
        subscription: sql`(${subscriptionOf(tx, userId)})`,
      })
      .where(eq(users.id, userId))
      .returning();
    return account as Account;
  });
}

/** Binds a purchase to its account, or updates it, and returns the account as it now is. */
export const recordEntitlement = (db: Database, entitlement: Entitlement) =>
  changeEntitlements(db, entitlement.userId, async (tx) => {
    const [stored] = await tx
      .insert(entitlements)
      .values(entitlement)
      .onConflictDoUpdate({
        target: [entitlements.source, entitlements.purchaseId],
        set: entitlement,
        setWhere: eq(entitlements.userId, entitlement.userId),
      })
      .returning();
    if (!stored) throw purchaseTaken();
  });

/** Takes a purchase away from the account that holds it, unless that is `keeperId`. */
export async function releaseEntitlement(db: Database, key: PurchaseKey, keeperId?: string) {
  const [held] = await db.select().from(entitlements).where(matching(key));
  if (!held || held.userId === keeperId) return;
  await changeEntitlements(db, held.userId, (tx) =>
    tx.delete(entitlements).where(and(matching(key), eq(entitlements.userId, held.userId))),
  );
}

/** The operator's gift of Pro, in place of any earlier one. A date in the past withdraws it. */
export const grantPro = (db: Database, userId: string, until: Date) =>
  recordEntitlement(db, { source: 'operator', purchaseId: userId, userId, expiresAt: until });
