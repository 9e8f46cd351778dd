import { entitlementSchema, type PurchaseProof } from '@spotting/core/wire/billing';
import type { ApiClient } from './client';

const url = '/billing/entitlement';

export const billingApi = ({ call }: ApiClient) => ({
  entitlement: () => call(entitlementSchema, { url }),
  redeem: (data: PurchaseProof) => call(entitlementSchema, { method: 'POST', url, data }),
});

export type BillingApi = ReturnType<typeof billingApi>;
