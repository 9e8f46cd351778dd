import { z } from 'zod';

/** The ids of the subscriptions, the same in every store. */
export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('local'), productId: z.enum(PRODUCT_IDS) }),
]);

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** Null for someone who has never had Pro. */
  expiresAt: z.string().nullable(),
});

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
