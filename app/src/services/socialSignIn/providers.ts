import type { SocialSignIn } from '@spotting/core/wire/accounts';
import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform, TurboModuleRegistry } from 'react-native';

export type Provider = SocialSignIn['method'];

type Proof = Pick<SocialSignIn, 'nonceSecret' | 'authorizationCode'> & { idToken: string | null };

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

async function askGoogle(): Promise<Proof | undefined> {
  // Loading the library throws where its native module is missing.
  const { GoogleSignin } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@react-native-google-signin/google-signin') as typeof import('@react-native-google-signin/google-signin');
  GoogleSignin.configure(googleClients());
  await GoogleSignin.hasPlayServices();
  // Otherwise Android picks the last account again, with its old token, and offers no choice.
  await GoogleSignin.signOut();
  const answer = await GoogleSignin.signIn();
  return answer.type === 'cancelled' ? undefined : { idToken: answer.data.idToken };
}

async function askApple(): Promise<Proof | undefined> {
  const nonceSecret = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret);
  try {
    // No scopes: the account needs neither a real name nor an address.
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      requestedScopes: [],
      nonce,
    });
    return {
      idToken: identityToken,
      nonceSecret,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}

/** Shows the provider's own sign-in. Undefined if the user backed out. */
export async function requestSignIn(method: Provider): Promise<SocialSignIn | undefined> {
  const proof = await (method === 'apple' ? askApple() : askGoogle());
  if (!proof) return undefined;
  if (!proof.idToken) throw new Error(`The ${method} sign-in gave no ID token.`);
  return { ...proof, method, idToken: proof.idToken };
}
