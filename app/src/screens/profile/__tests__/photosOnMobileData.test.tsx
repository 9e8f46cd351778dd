import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { button, launchWith, network, press, record } from '../../../../test/logbookSetup';
import { renderWithProviders } from '../../../../test/render';
import { photoFiles } from '../../../services/photos/photoFiles';
import { useNetwork } from '../../../store/sync/networkStore';
import { usePreferences } from '../../../store/preferencesStore';
import PhotoSettings from '../PhotoSettings';
import SyncCard from '../SyncCard';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({}),
  useIsFocused: () => true,
}));

const history = { mark: '1.a', serverTime: Date.now() };
const noNews = { entries: [], cursor: '1', hasMore: false, remaining: 0, ...history };
const stored = { received: 1, photo: { id: '', remotePath: '', width: 1, height: 1, ...history } };

test.each([
  ['Upload now', () => press('Upload now')],
  [
    'the setting',
    async () => {
      await act(async () => fireEvent.press(screen.getByText('Photo storage')));
      await act(async () => fireEvent.press(screen.getByRole('switch', { name: /mobile data/ })));
      await press('Close');
    },
  ],
])('on mobile data a photo says that it waits for Wi-Fi, and %s sends it', async (_, allow) => {
  network.mockImplementation(async ({ url }) => ({
    status: 200,
    data: url === '/sync' ? noNews : stored,
  }));
  useNetwork.setState({ onMobileData: true });
  usePreferences.setState({ photosOnMobileData: false });
  const photoIds = [randomUUID()];
  await photoFiles.write(photoIds[0], 'full', new Uint8Array(1));
  await launchWith('pro', [record('G-EUOA', { photoIds, unsentPhotoIds: photoIds })]);
  renderWithProviders(
    <>
      <SyncCard />
      <PhotoSettings />
    </>,
  );
  expect(await screen.findByText('Waiting for Wi-Fi')).toBeTruthy();

  await allow();
  await waitFor(() => expect(button('Sync now')).toBeTruthy());
  expect(await screen.findByText('Backed up')).toBeTruthy();
});
