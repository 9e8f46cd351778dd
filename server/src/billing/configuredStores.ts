import { createPrivateKey } from 'node:crypto';
import type { Settings } from '../settings';
import { StartupError } from '../startupError';
import { playStore } from './playStore';
import type { Stores } from './store';

function readKey(name: string, pem: string) {
  try {
    // A key copied from JSON, or kept on one line, has its line ends escaped.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    throw new StartupError(`${name}: must be a private key in PEM form.`);
  }
}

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
