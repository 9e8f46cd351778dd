import { entitlementSchema, purchaseProofSchema } from '@spotting/core/wire/billing';
import { HttpError } from '../http/httpError';
import type { Routes } from '../http/routes';
import { isPro, recordEntitlement } from './entitlements';

const LOCAL_PLAN_DAYS = { pro_monthly: 30, pro_yearly: 365 };

export const billingRoutes: Routes = (app, { db, now, settings }) => {
  app.post(
    '/billing/entitlement',
    { schema: { body: purchaseProofSchema, response: { 200: entitlementSchema } } },
    async ({ account: { id }, body }) => {
      if (settings.mode === 'production') {
        throw new HttpError(403, 'store_not_offered', 'This server takes no simulated purchases.');
      }
      const account = await recordEntitlement(db, {
        source: 'local',
        purchaseId: id,
        userId: id,
        expiresAt: new Date(now().getTime() + LOCAL_PLAN_DAYS[body.productId] * 86_400_000),
      });
      return {
        isPro: isPro(account, now()),
        expiresAt: account.proExpiresAt?.toISOString() ?? null,
      };
    },
  );
};
