import { z } from 'zod';

/** The plans, by their product ids at Apple. */
export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** At Google the plans are base plans of this one product, so that nobody can pay for both. */
export const PLAY_PRODUCT_ID = 'pro';

/** Whether a store's product gives Pro. 0.1.0 sold the plans as two products at Google too. */
export const givesPro = (storeProductId: unknown): boolean =>
  [PLAY_PRODUCT_ID, ...PRODUCT_IDS].includes(storeProductId as string);

const storeSchema = z.enum(['apple', 'google']);

/** The account's latest store subscription. */
export const subscriptionSchema = z.object({ store: storeSchema, willRenew: z.boolean() });

export const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('local'), productId: z.enum(PRODUCT_IDS) }),
  /** Apple's proof is a signed transaction, and Google's a purchase token. */
  z.object({ store: storeSchema, proof: z.string().max(20_000) }),
]);

/** 409: the purchase was made for another account. */
export const PURCHASE_TAKEN = 'purchase_taken';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** Null for someone who has never had Pro. */
  expiresAt: z.string().nullable(),
  subscription: subscriptionSchema.optional(),
});

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
