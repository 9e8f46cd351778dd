import type { SocialSignIn } from '@spotting/core/wire/accounts';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { readKey } from '../readKey';
import type { Settings } from '../settings';
import { appleGrants, type AppleGrants } from './appleGrants';

interface IdentityProvider {
  issuers: string[];
  clientIds: string[];
  keys: JWTVerifyGetKey;
  /** Apple's, when the server has a Sign in with Apple key. */
  grants?: AppleGrants;
}

export type IdentityProviders = Partial<Record<SocialSignIn['method'], IdentityProvider>>;

/** Every app that runs in Expo Go shares this audience. */
const EXPO_GO = 'host.exp.Exponent';

function configuredGrants(settings: Settings): AppleGrants | undefined {
  const { APPLE_TEAM_ID: teamId, APPLE_SIGN_IN_KEY_ID: keyId, APPLE_SIGN_IN_KEY: pem } = settings;
  if (!teamId || !keyId || !pem) return undefined;
  return appleGrants({ teamId, keyId, privateKey: readKey('APPLE_SIGN_IN_KEY', pem) });
}

/** A provider with no client id is left out: with no audience, any app's tokens would pass. */
export function configuredProviders(
  settings: Settings,
  keysAt: (url: URL) => JWTVerifyGetKey = createRemoteJWKSet,
): IdentityProviders {
  const { GOOGLE_CLIENT_IDS = [], APPLE_CLIENT_IDS = [], mode } = settings;
  const providers: IdentityProviders = {};
  if (GOOGLE_CLIENT_IDS.length > 0) {
    providers.google = {
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      clientIds: GOOGLE_CLIENT_IDS,
      keys: keysAt(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    };
  }
  const appleIds = APPLE_CLIENT_IDS.filter((id) => mode === 'local' || id !== EXPO_GO);
  if (appleIds.length > 0) {
    providers.apple = {
      issuers: ['https://appleid.apple.com'],
      clientIds: appleIds,
      keys: keysAt(new URL('https://appleid.apple.com/auth/keys')),
      grants: configuredGrants(settings),
    };
  }
  return providers;
}
