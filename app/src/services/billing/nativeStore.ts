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
  /** Google gives one for each base plan of a product. */
  products(ids: readonly string[]): Promise<{ id: string; basePlanId?: string; price: string }[]>;
  purchase(
    productId: string,
    accountId: string,
    basePlanId: string | undefined,
  ): Promise<
    { status: 'purchased'; purchase: OwnedPurchase } | { status: 'cancelled' | 'pending' }
  >;
  /** The subscriptions that this phone's store account has paid for. */
  owned(): Promise<OwnedPurchase[]>;
  /** What the store is waiting to hear has been delivered, even if it has ended since. */
  unfinished(): Promise<OwnedPurchase[]>;
  /** Makes the store fetch them afresh. */
  refresh(): Promise<void>;
  finish(transactionId: string): Promise<void>;
}

/** Null in a browser and in Expo Go. */
export const findNativeStore = () => requireOptionalNativeModule<NativeStore>('StoreBilling');
