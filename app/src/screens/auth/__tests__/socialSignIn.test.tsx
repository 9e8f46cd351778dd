import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { createHash } from 'node:crypto';
import { Platform, TurboModuleRegistry } from 'react-native';
import { renderScreen } from '../../../../test/render';
import { answers, FREE_USER } from '../../../../test/scriptedServer';
import { requestSignIn } from '../../../services/socialSignIn/providers';
import { useSession } from '../../../store/sessionStore';
import ChooseNameScreen from '../ChooseNameScreen';
import SocialButtons from '../SocialButtons';

jest.mock('../../../api/connection', () => require('../../../../test/scriptedServer'));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').Pressable,
  isAvailableAsync: async () => true,
  signInAsync: jest.fn(),
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (name: string, text: string) =>
      createHash(name).update(text).digest('hex'),
  };
});

const findModule = TurboModuleRegistry.get;
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation((name) => (name === 'RNGoogleSignin' ? {} : findModule(name)));
process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';

const googleSignIn = GoogleSignin.signIn as jest.Mock;
const googleButton = () => screen.findByRole('button', { name: 'Continue with Google' });
const offer = (...signInProviders: string[]) => {
  answers['GET /config'] = () => [200, { stores: [], signInProviders }];
  return renderScreen('SignIn', SocialButtons);
};

beforeEach(() => {
  useSession.setState({ status: 'signedOut', user: undefined, token: undefined });
  answers['POST /auth/signin'] = ({ idToken, displayName }) => {
    if (displayName === 'Taken')
      return [409, { code: 'taken', message: 'That is taken.', field: 'displayName' }];
    if (idToken === 'new' && !displayName)
      return [400, { code: 'display_name_needed', message: '' }];
    return [200, { token: 'session', user: { ...FREE_USER, displayName: displayName ?? idToken } }];
  };
});

it('shows only what the server offers, and signs a known user in', async () => {
  googleSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'known' } });
  offer('google');
  fireEvent.press(await googleButton());
  await waitFor(() => expect(useSession.getState().user?.displayName).toBe('known'));
  expect(screen.queryByTestId('appleSignIn')).toBeNull();
});

it('offers Apple on iOS alone, and sends a new user on to choose a name', async () => {
  googleSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'new' } });
  (signInAsync as jest.Mock).mockResolvedValue({ identityToken: 'new' });
  const { currentRoute } = offer('google', 'apple');
  const google = await googleButton();
  fireEvent.press(screen.queryByTestId('appleSignIn') ?? google);

  const params = { method: Platform.OS === 'ios' ? 'apple' : 'google', idToken: 'new' };
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'ChooseName', params }));
});

it("gives Apple a fresh nonce, and the server its secret and Apple's code", async () => {
  const ask = (signInAsync as jest.Mock).mockResolvedValue({
    identityToken: 'id',
    authorizationCode: 'code',
  });
  const [first, second] = [await requestSignIn('apple'), await requestSignIn('apple')];
  expect(second).toMatchObject({ method: 'apple', idToken: 'id', authorizationCode: 'code' });
  expect(second!.nonceSecret).not.toBe(first!.nonceSecret);
  const nonce = createHash('sha256').update(second!.nonceSecret!).digest('hex');
  expect(ask).toHaveBeenLastCalledWith({ requestedScopes: [], nonce });
});

it('asks again for a name that is taken', async () => {
  renderScreen('ChooseName', ChooseNameScreen, { method: 'google', idToken: 'new' });
  const choose = (name: string) => {
    fireEvent.changeText(screen.getByLabelText('Display name'), name);
    fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  };
  choose('Taken');
  await screen.findByText('That is taken.');
  choose('Fence Line');
  await waitFor(() => expect(useSession.getState().user?.displayName).toBe('Fence Line'));
});

it('tells backing out from a failure', async () => {
  googleSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  (signInAsync as jest.Mock).mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  expect([await requestSignIn('google'), await requestSignIn('apple')]).toEqual([
    undefined,
    undefined,
  ]);

  googleSignIn.mockResolvedValueOnce({ type: 'success', data: { idToken: null } });
  offer('google');
  fireEvent.press(await googleButton());
  expect(await screen.findByText(/gave no ID token/)).toBeOnTheScreen();
});
