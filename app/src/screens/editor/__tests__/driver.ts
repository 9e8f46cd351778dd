import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { renderScreen } from '../../../../test/render';
import { followSession } from '../../../store/activeLogbook';
import { useLogbook } from '../../../store/logbookStore';
import { useSession } from '../../../store/sessionStore';
import EntryEditorScreen from '../EntryEditorScreen';

/** An account with Heathrow as its home. It has no token, so nothing is sent anywhere. */
export async function beUser(details: { id?: string; isPro?: boolean } = {}) {
  const user: any = { id: randomUUID(), proExpiresAt: null, homeAirportIcao: 'EGLL', ...details };
  await act(async () => {
    useSession.setState({ status: 'expired', user });
    await followSession();
  });
  return user;
}

export async function showEditor(params?: object) {
  const view = renderScreen('EntryEditor', EntryEditorScreen, params);
  // Opening inside `act` also runs the form's effects, which `findBy` can leave for later.
  await act(async () => {});
  await screen.findByLabelText('Registration', { includeHiddenElements: true });
  return view;
}

/** Ends the app with no warning, and opens the editor again. */
export async function relaunch(params?: object) {
  await act(async () => screen.unmount());
  return showEditor(params);
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });
export const tap = (name: string | RegExp) => act(async () => fireEvent.press(button(name)));
export const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
export const typed = (label: string) => screen.getByLabelText(label).props.value;

export const entries = () => useLogbook.getState().entries;

export async function saveAndNext() {
  const count = entries().length;
  await tap('Save and next');
  await waitFor(() => expect(entries()).toHaveLength(count + 1));
}
