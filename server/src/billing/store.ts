import { HttpError, invalidField } from '../http/httpError';

/** A subscription as its store sees it now. */
export interface Purchase {
  /** Stays the same across renewals. */
  id: string;
  expiresAt: Date;
  /** False when it is pending, on hold, paused, refunded or over, whatever its expiry. */
  isPaidUp: boolean;
  /** False once the buyer has cancelled. */
  willRenew: boolean;
  /** The account that the app named when buying. */
  buyerId?: string;
  /** The purchase that this one took over from, on a change of plan. */
  replacesId?: string;
  /** Tells the store that it has been delivered, where the store is waiting to hear. */
  acknowledge?: () => Promise<void>;
}

export interface Store {
  /** Checks what a phone sent, and gives the id of the purchase that it proves. */
  identify: (proof: string) => Promise<string>;
  /** Undefined when the store has no such subscription to Pro. */
  read: (purchaseId: string) => Promise<Purchase | undefined>;
}

/** The stores that this server is set up for. */
export type Stores = Partial<Record<'apple' | 'google', Store>>;

const TIMEOUT_MS = 5000;

export const unknownPurchase = () =>
  invalidField('proof', 'The store does not know this as a purchase of Pro.');

/** The JSON reply, or undefined for one of the `absent` statuses. Any other failure throws. */
export async function callStore(url: string, init: RequestInit, absent: number[] = []) {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const text = await response.text();
  if (absent.includes(response.status)) return undefined;
  if (!response.ok) throw new Error(`${new URL(url).host} answered ${response.status}.`);
  return JSON.parse(text || '{}') as unknown;
}

export const storeUnavailable = () =>
  new HttpError(503, 'store_unavailable', 'The store could not be reached. Try again shortly.');
