import {
  givesPro,
  PLAY_PRODUCT_ID,
  PRODUCT_IDS,
  PURCHASE_TAKEN,
  type Entitlement,
  type ProductId,
} from '@spotting/core/wire/billing';
import { ApiError } from '../../api/apiError';
import type { BillingApi } from '../../api/billing';
import type { Billing } from './billing';
import type { NativeStore, OwnedPurchase } from './nativeStore';

/** What each store calls a plan. */
const PLANS: Record<
  NativeStore['store'],
  Record<ProductId, { id: string; basePlanId?: string }>
> = {
  apple: { pro_monthly: { id: 'pro_monthly' }, pro_yearly: { id: 'pro_yearly' } },
  google: {
    pro_monthly: { id: PLAY_PRODUCT_ID, basePlanId: 'monthly' },
    pro_yearly: { id: PLAY_PRODUCT_ID, basePlanId: 'yearly' },
  },
};

const isTaken = (error: unknown) =>
  error instanceof ApiError && error.details.code === PURCHASE_TAKEN;

/** App Store or Google Play purchases, which the server checks with the store. */
export function storeBilling(native: NativeStore, api: BillingApi, accountId: string): Billing {
  const plans = PLANS[native.store];

  /** A transaction is finished only once the server has it, so that none is lost in between. */
  async function deliver({ proof, transactionId }: OwnedPurchase): Promise<Entitlement> {
    const entitlement = await api.redeem({ store: native.store, proof }).catch(async (error) => {
      // Its buyer can still restore it. Left open, it would be sent again at every sync.
      if (isTaken(error)) await native.finish(transactionId);
      throw error;
    });
    await native.finish(transactionId);
    return entitlement;
  }

  async function purchases(): Promise<OwnedPurchase[]> {
    const all = [...(await native.unfinished()), ...(await native.owned())];
    const distinct = new Map(all.map((purchase) => [purchase.transactionId, purchase]));
    return [...distinct.values()].filter(({ productId }) => givesPro(productId));
  }

  async function deliverAll(held: OwnedPurchase[]): Promise<Entitlement> {
    const results = await Promise.allSettled(held.map(deliver));
    const current = await api.entitlement();
    const failure = results.find((result) => result.status === 'rejected');
    if (failure && !current.isPro) throw failure.reason;
    return current;
  }

  const entitlement = async () => deliverAll(await purchases());

  return {
    isSimulated: false,
    entitlement,

    async products() {
      const offered = await native.products([...new Set(PRODUCT_IDS.map((id) => plans[id].id))]);
      return PRODUCT_IDS.flatMap((id) =>
        offered
          .filter((offer) => offer.id === plans[id].id && offer.basePlanId === plans[id].basePlanId)
          .map(({ price }) => ({ id, price })),
      );
    },

    async purchase(id) {
      // Nobody pays twice, and Apple would answer with an unfinished transaction and no payment sheet.
      const held = await purchases();
      if (held.length > 0) {
        const current = await deliverAll(held);
        if (current.isPro) return { status: 'purchased', entitlement: current };
      }
      const result = await native.purchase(plans[id].id, accountId, plans[id].basePlanId);
      if (result.status !== 'purchased') return { status: result.status };
      try {
        const current = await deliver(result.purchase);
        return current.isPro
          ? { status: 'purchased', entitlement: current }
          : { status: 'pending' };
      } catch (error) {
        return { status: 'unconfirmed', error };
      }
    },

    async restore() {
      await native.refresh();
      return entitlement();
    },
  };
}
