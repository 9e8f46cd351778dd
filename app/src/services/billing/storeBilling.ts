import { isProductId, PRODUCT_IDS, type Entitlement } from '@spotting/core/wire/billing';
import type { BillingApi } from '../../api/billing';
import type { Billing } from './billing';
import type { NativeStore, OwnedPurchase } from './nativeStore';

/** App Store or Google Play purchases, which the server checks with the store. */
export function storeBilling(native: NativeStore, api: BillingApi, accountId: string): Billing {
  /** A transaction is finished only once the server has it, so that none is lost in between. */
  async function deliver({ proof, transactionId }: OwnedPurchase): Promise<Entitlement> {
    const entitlement = await api.redeem({ store: native.store, proof });
    await native.finish(transactionId);
    return entitlement;
  }

  const owned = async () => (await native.owned()).filter((item) => isProductId(item.productId));

  async function entitlement(): Promise<Entitlement> {
    const results = await Promise.allSettled((await owned()).map(deliver));
    const current = await api.entitlement();
    const failure = results.find((result) => result.status === 'rejected');
    if (failure && !current.isPro) throw failure.reason;
    return current;
  }

  return {
    isSimulated: false,
    entitlement,

    async products() {
      const offered = await native.products(PRODUCT_IDS);
      return PRODUCT_IDS.flatMap((id) =>
        offered.filter((product) => product.id === id).map(({ price }) => ({ id, price })),
      );
    },

    async purchase(id) {
      // Google would sell the other plan as a second subscription, and charge for both.
      const paidFor = await owned();
      if (paidFor.length > 0) {
        const current = await entitlement();
        if (current.isPro) return { status: 'purchased', entitlement: current };
      }
      const result = await native.purchase(id, accountId);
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
