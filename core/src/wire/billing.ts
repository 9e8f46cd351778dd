import { z } from 'zod';

/** The ids of the subscriptions, the same in every store. */
export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const isProductId = (id: unknown): id is ProductId => PRODUCT_IDS.includes(id as ProductId);

export const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('local'), productId: z.enum(PRODUCT_IDS) }),
  /** Apple's proof is a signed transaction, and Google's a purchase token. */
  z.object({ store: z.enum(['apple', 'google']), proof: z.string().max(20_000) }),
]);

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** Null for someone who has never had Pro. */
  expiresAt: z.string().nullable(),
});

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
