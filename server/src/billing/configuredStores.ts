import { readKey } from '../readKey';
import type { Settings } from '../settings';
import { playStore } from './playStore';
import type { Stores } from './store';

export async function configuredStores(settings: Settings): Promise<Stores> {
  const stores: Stores = {};
  const { APPLE_BUNDLE_ID, APPLE_APP_ID, APPLE_ISSUER_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } =
    settings;
  if (APPLE_BUNDLE_ID && APPLE_APP_ID && APPLE_ISSUER_ID && APPLE_KEY_ID && APPLE_PRIVATE_KEY) {
    // Apple's library is large, and most starts have no use for it.
    const { appStore } = await import('./appStore');
    stores.apple = appStore({
      bundleId: APPLE_BUNDLE_ID,
      appAppleId: APPLE_APP_ID,
      issuerId: APPLE_ISSUER_ID,
      keyId: APPLE_KEY_ID,
      privateKey: readKey('APPLE_PRIVATE_KEY', APPLE_PRIVATE_KEY),
    });
  }
  const { PLAY_PACKAGE_NAME, PLAY_SERVICE_ACCOUNT, PLAY_PRIVATE_KEY } = settings;
  if (PLAY_PACKAGE_NAME && PLAY_SERVICE_ACCOUNT && PLAY_PRIVATE_KEY) {
    stores.google = playStore({
      packageName: PLAY_PACKAGE_NAME,
      serviceAccountEmail: PLAY_SERVICE_ACCOUNT,
      privateKey: readKey('PLAY_PRIVATE_KEY', PLAY_PRIVATE_KEY),
    });
  }
  return stores;
}
