import { requireOptionalNativeModule } from 'expo';

export interface OwnedPurchase {
  productId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  proof: string;
  /** What `finish` takes. */
  transactionId: string;
}

/** The Swift and Kotlin in app/modules/store-billing. */
export interface NativeStore {
  store: 'apple' | 'google';
  products(ids: readonly string[]): Promise<{ id: string; price: string }[]>;
  purchase(
    productId: string,
    accountId: string,
  ): Promise<
    { status: 'purchased'; purchase: OwnedPurchase } | { status: 'cancelled' | 'pending' }
  >;
  /** The subscriptions that this phone's store account has paid for. */
  owned(): Promise<OwnedPurchase[]>;
  /** Makes the store fetch them afresh. */
  refresh(): Promise<void>;
  finish(transactionId: string): Promise<void>;
}

/** Null in a browser, in Expo Go, and in a build that does not link the module. */
export const findNativeStore = () => requireOptionalNativeModule<NativeStore>('StoreBilling');
