import type { SocialSignIn } from '@spotting/core/wire/accounts';
import * as Apple from 'expo-apple-authentication';
import { Platform, TurboModuleRegistry } from 'react-native';

export type Provider = SocialSignIn['method'];

const googleClients = () => ({
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

function hasGoogle(): boolean {
  const { webClientId, iosClientId } = googleClients();
  const isConfigured = webClientId && (iosClientId || Platform.OS !== 'ios');
  // Expo Go lacks the native module.
  return Boolean(isConfigured && TurboModuleRegistry.get('RNGoogleSignin'));
}

/** The sign-ins that this build can start. */
export async function availableProviders(): Promise<Provider[]> {
  const hasApple = Platform.OS === 'ios' && (await Apple.isAvailableAsync());
  return (['apple', 'google'] as const).filter((name) =>
    name === 'apple' ? hasApple : hasGoogle(),
  );
}

async function askGoogle(): Promise<string | null | undefined> {
  // Loading the library throws where its native module is missing.
  const { GoogleSignin } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@react-native-google-signin/google-signin') as typeof import('@react-native-google-signin/google-signin');
  GoogleSignin.configure(googleClients());
  await GoogleSignin.hasPlayServices();
  // Otherwise Android picks the last account again, with its old token, and offers no choice.
  await GoogleSignin.signOut();
  const answer = await GoogleSignin.signIn();
  return answer.type === 'cancelled' ? undefined : answer.data.idToken;
}

async function askApple(): Promise<string | null | undefined> {
  try {
    // No scopes: the account needs neither a real name nor an address.
    return (await Apple.signInAsync({ requestedScopes: [] })).identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}

/** Shows the provider's own sign-in. Undefined if the user backed out. */
export async function requestIdToken(provider: Provider): Promise<string | undefined> {
  const idToken = await (provider === 'apple' ? askApple() : askGoogle());
  if (idToken === null) throw new Error(`The ${provider} sign-in gave no ID token.`);
  return idToken;
}
