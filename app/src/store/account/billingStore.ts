import type { Entitlement, ProductId } from '@spotting/core/wire/billing';
import { billingApi } from '../../api/billing';
import type { Billing, PurchaseResult } from '../../services/billing/billing';
import { chooseBilling } from '../../services/billing/chooseBilling';
import { findNativeStore } from '../../services/billing/nativeStore';
import { apiFor, getIsPro, setEntitlement, useSession } from '../sessionStore';

// Each call is tied to one account, so a purchase never lands on whoever signs in next.
export const billingFor = (userId: string) => chooseBilling(apiFor(userId), userId);

export async function buyPro(
  userId: string,
  billing: Billing,
  id: ProductId,
): Promise<PurchaseResult> {
  const result = await billing.purchase(id);
  if (result.status === 'purchased') await setEntitlement(userId, result.entitlement);
  return result;
}

/** With no store at hand, the account may still have Pro from another phone. */
export async function restorePurchases(userId: string): Promise<Entitlement> {
  const billing = await billingFor(userId);
  const entitlement = await (billing?.restore() ?? billingApi(apiFor(userId)).entitlement());
  await setEntitlement(userId, entitlement);
  return entitlement;
}

let deliveredFor: string | undefined;

/**
 * Hands the server what the store says is paid for: once after each launch, while Pro is missing,
 * and whenever the store is waiting to hear. That covers purchases completed outside the app,
 * which Google refunds after three days.
 */
export async function deliverPurchases(): Promise<void> {
  const { status, user } = useSession.getState();
  const native = findNativeStore();
  if (status !== 'signedIn' || !user || !native) return;
  const billing = await billingFor(user.id);
  if (!billing || billing.isSimulated) return;

  const isSettled = deliveredFor === user.id && getIsPro();
  const waiting = [...(await native.unfinished()), ...(isSettled ? [] : await native.owned())];
  if (waiting.length > 0) await setEntitlement(user.id, await billing.entitlement());
  deliveredFor = user.id;
}
