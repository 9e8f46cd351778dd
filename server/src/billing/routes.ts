import { DAY_MS } from '@spotting/core/time/durations';
import {
  entitlementSchema,
  purchaseProofSchema,
  type ProductId,
} from '@spotting/core/wire/billing';
import type { Account } from '../accounts/tables';
import type { Routes } from '../http/routes';
import { describeEntitlement, recordEntitlement } from './entitlements';
import { redeemProof, storeNotOffered } from './purchases';

const SIMULATED_DAYS = { pro_monthly: 30, pro_yearly: 365 };
/** A real proof costs a call to its store, whose quota all accounts share. */
const PROOFS_PER_MINUTE = 60;

export const billingRoutes: Routes = (app, context) => {
  const { db, now, settings } = context;
  const response = { 200: entitlementSchema };
  const describe = (account: Account) => describeEntitlement(account, now());

  function simulatePurchase({ id }: Account, productId: ProductId) {
    if (settings.mode === 'production') throw storeNotOffered();
    const expiresAt = new Date(now().getTime() + SIMULATED_DAYS[productId] * DAY_MS);
    return recordEntitlement(db, { source: 'local', purchaseId: id, userId: id, expiresAt });
  }

  app.get('/billing/entitlement', { schema: { response } }, ({ account }) => describe(account));

  app.post(
    '/billing/entitlement',
    {
      config: { rateLimit: { max: PROOFS_PER_MINUTE } },
      schema: { body: purchaseProofSchema, response },
    },
    async ({ account, body }) =>
      describe(
        body.store === 'local'
          ? await simulatePurchase(account, body.productId)
          : await redeemProof(context, account, body.store, body.proof),
      ),
  );
};
