import { Platform } from 'react-native';
import { billingApi } from '../../api/billing';
import type { ApiClient } from '../../api/client';
import { fetchServerConfig } from '../../api/serverConfig';
import type { Billing } from './billing';
import { localBilling } from './localBilling';
import { findNativeStore } from './nativeStore';
import { storeBilling } from './storeBilling';

/** The way to buy that both this build and its server have, or null if there is none. */
export async function chooseBilling(client: ApiClient, accountId: string): Promise<Billing | null> {
  const { stores } = await fetchServerConfig(client);
  const native = findNativeStore();
  if (native && stores.includes(native.store)) {
    return storeBilling(native, billingApi(client), accountId);
  }
  // A phone's release build never simulates. The browser build is the same for every server.
  const maySimulate = __DEV__ || Platform.OS === 'web';
  return maySimulate && stores.includes('local') ? localBilling(billingApi(client)) : null;
}
