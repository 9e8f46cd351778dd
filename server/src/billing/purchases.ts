import { HOUR_MS } from '@spotting/core/time/durations';
import { and, eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { users, type Account } from '../accounts/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { purchaseTaken, recordEntitlement, releaseEntitlement } from './entitlements';
import { storeUnavailable, unknownPurchase, type Purchase, type Stores } from './store';
import { entitlements } from './tables';

type Held = typeof entitlements.$inferSelect;

/** While a subscription runs, which is how a refund is noticed. */
const RECHECK_RUNNING_MS = 24 * HOUR_MS;
/** Once it has ended, since a late payment brings it back. */
const RECHECK_ENDED_MS = HOUR_MS;
const RECHECK_AFTER_FAILURE_MS = 5 * 60_000;
/** Both stores have given up collecting a payment by then. */
const GIVE_UP_AFTER_MS = 60 * 24 * HOUR_MS;

export const storeNotOffered = () =>
  new HttpError(403, 'store_not_offered', 'This server does not take purchases from that store.');

function nextRecheck(expiresAt: number, now: number): Date | null {
  if (expiresAt > now) return new Date(Math.min(expiresAt, now + RECHECK_RUNNING_MS));
  return now - expiresAt < GIVE_UP_AFTER_MS ? new Date(now + RECHECK_ENDED_MS) : null;
}

/** The account that bought it, if that still exists. Otherwise the first to claim it has it. */
async function findBuyer(db: Database, { buyerId }: Purchase): Promise<string | undefined> {
  if (!buyerId || !z.guid().safeParse(buyerId).success) return undefined;
  const [buyer] = await db.select({ id: users.id }).from(users).where(eq(users.id, buyerId));
  return buyer?.id;
}

async function recordPurchase(
  { db, now }: Context,
  source: keyof Stores,
  purchase: Purchase,
  userId: string,
) {
  const { id: purchaseId, isPaidUp, replacesId } = purchase;
  const time = now().getTime();
  const end = Math.min(purchase.expiresAt.getTime(), isPaidUp ? Infinity : time);
  if (isPaidUp && replacesId) await releaseEntitlement(db, { source, purchaseId: replacesId });
  return recordEntitlement(db, {
    source,
    purchaseId,
    userId,
    expiresAt: new Date(end),
    willRenew: isPaidUp && purchase.willRenew,
    recheckAt: nextRecheck(end, time),
  });
}

/** Asks the store about a phone's proof, and gives the account what was bought. */
export async function redeemProof(
  context: Context,
  account: Account,
  source: keyof Stores,
  proof: string,
): Promise<Account> {
  const { db, log, stores } = context;
  const store = stores[source];
  if (!store) throw storeNotOffered();
  const reportOutage = (error: Error) => {
    log.error(error, `The ${source} store could not be asked about a purchase.`);
    throw storeUnavailable();
  };

  const purchase = await store.read(await store.identify(proof)).catch(reportOutage);
  if (!purchase) throw unknownPurchase();
  if (!purchase.isPaidUp) return account;
  const buyerId = await findBuyer(db, purchase);
  if (buyerId && buyerId !== account.id) throw purchaseTaken();

  // Apple keeps one id when the same person subscribes again from another of their accounts.
  if (buyerId) await releaseEntitlement(db, { source, purchaseId: purchase.id }, buyerId);
  const entitled = await recordPurchase(context, source, purchase, account.id);
  await purchase.acknowledge?.().catch(reportOutage);
  return entitled;
}

async function recheck(context: Context, held: Held): Promise<void> {
  const { db, log, now, stores } = context;
  const source = held.source as keyof Stores;
  try {
    const store = stores[source];
    if (!store) throw storeNotOffered();
    const purchase = await store.read(held.purchaseId);
    const buyerId = purchase && (await findBuyer(db, purchase));
    if (purchase && (buyerId ?? held.userId) === held.userId) {
      await recordPurchase(context, source, purchase, held.userId);
    } else {
      const expiresAt = held.expiresAt < now() ? held.expiresAt : now();
      await recordEntitlement(db, { ...held, expiresAt, willRenew: false, recheckAt: null });
    }
  } catch (error) {
    log.warn(error, `A subscription could not be re-read from the ${source} store.`);
    const recheckAt = new Date(now().getTime() + RECHECK_AFTER_FAILURE_MS);
    await recordEntitlement(db, { ...held, recheckAt });
  }
}

async function recheckAccount(context: Context, account: Account): Promise<Account> {
  const { db, now } = context;
  const due = await db
    .select()
    .from(entitlements)
    .where(and(eq(entitlements.userId, account.id), lte(entitlements.recheckAt, now())));
  for (const held of due) await recheck(context, held);
  const [current = account] = await db.select().from(users).where(eq(users.id, account.id));
  return current;
}

/** A phone sends several calls at once, which share one look at the store. */
const rechecking = new Map<string, Promise<Account>>();

/** The account, after its subscriptions have been re-read if that is due. */
export async function withCurrentEntitlement(context: Context, account: Account): Promise<Account> {
  const { id, proRecheckAt } = account;
  if (!proRecheckAt || proRecheckAt > context.now()) return account;
  const current =
    rechecking.get(id) ?? recheckAccount(context, account).finally(() => rechecking.delete(id));
  rechecking.set(id, current);
  const { proExpiresAt, subscription } = await current;
  return { ...account, proExpiresAt, subscription };
}
