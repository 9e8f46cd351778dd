import type { Entitlement, ProductId } from '@spotting/core/wire/billing';

export interface Product {
  id: ProductId;
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  /** Waiting for a parent's approval, or for a slow payment. */
  | { status: 'pending' }
  /** The store took the payment, and our server has yet to confirm it. */
  | { status: 'unconfirmed'; error: unknown };

/** One account's subscription. Only the server grants Pro, so each `Entitlement` is its answer. */
export interface Billing {
  /** No money changes hands. */
  isSimulated: boolean;
  products(): Promise<Product[]>;
  /** Rejects when the purchase failed. */
  purchase(id: ProductId): Promise<PurchaseResult>;
  /** May ask for the store's password, so it runs only on a tap. */
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}
