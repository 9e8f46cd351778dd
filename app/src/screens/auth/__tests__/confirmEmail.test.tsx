import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/render';
import { answers, FREE_USER } from '../../../../test/scriptedServer';
import { signUp, useSession } from '../../../store/sessionStore';
import ConfirmEmailScreen from '../ConfirmEmailScreen';
import SignInScreen from '../SignInScreen';

jest.mock('../../../api/connection', () => require('../../../../test/scriptedServer'));

const email = 'myrtle@example.com';
const user = { ...FREE_USER, email, unconfirmedEmail: email };

it('leads from a sign-up that awaits its code to the form for it', async () => {
  answers['POST /auth/signup'] = () => [200, { token: 'token', user }];
  const { currentRoute } = renderScreen('SignIn', SignInScreen);
  void signUp({ email, password: 'over the fence', displayName: 'Myrtle' });
  await waitFor(() => expect(currentRoute()?.name).toBe('ConfirmEmail'));
});

it('shows a wrong code beside its field, and closes on the right one', async () => {
  useSession.setState({ status: 'signedIn', token: 'token', user });
  answers['POST /me/email/confirm'] = ({ code }) =>
    code === '12345678'
      ? [200, { ...FREE_USER, email }]
      : [400, { code: 'invalid_request', message: 'That code is wrong.', field: 'code' }];
  const { currentRoute } = renderScreen('ConfirmEmail', ConfirmEmailScreen);
  const send = (code: string) => {
    fireEvent.changeText(screen.getByLabelText('Code'), code);
    fireEvent(screen.getByLabelText('Code'), 'submitEditing');
  };

  send('00000000');
  await screen.findByText('That code is wrong.');
  send(' 12345678 ');
  await screen.findByText('Your address is confirmed');
  expect(currentRoute()?.name).toBe('Tabs');
  expect(useSession.getState().user?.unconfirmedEmail).toBeUndefined();
});
