import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { cameraFile, pictureFile } from '../../../../test/imageManipulator';
import { button, launchWith, press, record } from '../../../../test/logbookSetup';
import { renderScreen, renderWithProviders } from '../../../../test/render';
import { photoFiles } from '../../../services/photos/photoFiles';
import { pickShoot } from '../../../services/photos/shootPicker';
import { useEntry, useLogbook } from '../../../store/logbookStore';
import { openReview } from '../../../store/photos/reviewFlow';
import EntryGallery from '../../entry/EntryGallery';
import PhotoReviewScreen from '../PhotoReviewScreen';

jest.mock('expo-image-manipulator', () => require('../../../../test/imageManipulator'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(),
}));

const DAY = '2024-05-14';
const folder = new Directory(Paths.document, 'photos');
const fileCount = () => (folder.exists ? folder.list().length : 0);
const entries = () => useLogbook.getState().entries;
const counts = () =>
  Object.fromEntries(entries().map((entry) => [entry.registrationRaw, entry.photoIds.length]));
const shot = (time: string, name = `${time}.jpg`) =>
  cameraFile(name, { DateTimeOriginal: `2024:05:14 ${time}` });

async function review(files: object[]) {
  const assets: any = await Promise.all(files);
  const picker = Platform.OS === 'ios' ? launchImageLibraryAsync : getDocumentAsync;
  jest.mocked<any>(picker).mockResolvedValueOnce({ canceled: false, assets });
  await act(async () => openReview(await pickShoot(), DAY));
  const view = renderScreen('PhotoReview', PhotoReviewScreen, { day: DAY });
  await act(async () => {});
  return { ...view, assets };
}

const threeShots = () => ['10:00:10', '10:00:11', '10:30:05'].map((time) => shot(time));

beforeEach(async () => {
  jest.restoreAllMocks();
  if (folder.exists) folder.delete();
  const at = (time: string) => ({ observedAt: `${DAY}T${time}:00+01:00` });
  await launchWith('pro', [record('G-EUOA', at('10:00')), record('G-XLEA', at('10:30'))]);
});

it('attaches nothing until asked and nothing twice, and again after an Undo', async () => {
  const text = { uri: pictureFile('Dear spotter'), name: 'notes.txt', fileName: 'notes.txt' };
  const { currentRoute, assets } = await review([...threeShots(), text]);
  expect(screen.getByText(/^notes.txt could not be read/)).toBeOnTheScreen();
  expect(fileCount()).toBe(0);
  await press('Attach 3 photos');
  await waitFor(() => expect(currentRoute()?.name).toBe('Tabs'));
  expect(counts()).toEqual({ 'G-EUOA': 2, 'G-XLEA': 1 });
  expect(assets.filter(({ uri }: any) => new File(uri).exists)).toEqual([]);
  await press('Undo');
  await waitFor(() => expect(fileCount()).toBe(0));

  await review(threeShots());
  await press('Attach 3 photos');
  await waitFor(() => expect(counts()).toEqual({ 'G-EUOA': 2, 'G-XLEA': 1 }));
  await review(threeShots());
  expect(screen.getByText('3 photos are already attached.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Attach/ })).toBeNull();
});

it('swaps a seventh photo in, moves one and leaves one out', async () => {
  await review(Array.from({ length: 8 }, (_, at) => shot(`10:00:0${at}`, `${at}.jpg`)));
  await press('7.jpg, left out');
  await press('In place of 0.jpg');
  expect([button('7.jpg'), button('0.jpg, left out')]).toHaveLength(2);
  await press('1.jpg');
  await press(/^Move to G-XLEA/);
  await press('2.jpg');
  await press('Leave out');
  await press('Attach 6 photos');
  await waitFor(() => expect(counts()).toEqual({ 'G-EUOA': 5, 'G-XLEA': 1 }));
});

it('logs a burst with no entry at its own time, filled in as the editor does, under the same Undo', async () => {
  await review([...threeShots(), shot('13:05:40'), shot('13:05:41')]);
  await press('Log it');
  await press('Add and next');
  expect(screen.getByText(/^Enter the registration/)).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Registration'), 'G-EUOA'));
  await press('Add and next');
  expect(entries()).toHaveLength(2);
  await press('Attach 5 photos');
  await screen.findByText('5 photos attached.');
  expect(entries()[0]).toMatchObject({
    observedAt: `${DAY}T13:05:00+01:00`,
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    photoIds: [expect.anything(), expect.anything()],
  });
  await press('Undo');
  await waitFor(() => expect(counts()).toEqual({ 'G-EUOA': 0, 'G-XLEA': 0 }));
});

it('brings back corrections and typed registrations after a kill, and keeps none after Attach', async () => {
  const shots = () => [...threeShots(), shot('13:05:40')];
  const kept = async () =>
    AsyncStorage.multiGet(
      (await AsyncStorage.getAllKeys()).filter((key) => /^reviewing/.test(key)),
    );
  const first = await review(shots());
  await press('10:00:11.jpg');
  await press('Leave out');
  await press('Log it');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Registration'), 'G-EUPJ'));
  await press('Add and next');
  // A kill runs no clean-up, so storage is put back as it was.
  const atKill = await kept();
  await act(async () => first.unmount());
  expect(await kept()).toEqual([]);
  await AsyncStorage.multiSet(atKill as [string, string][]);

  await review(shots().reverse());
  expect(screen.getByText(/corrections .* are back/)).toBeOnTheScreen();
  await press('Attach 3 photos');
  await waitFor(() => expect(counts()).toEqual({ 'G-EUOA': 1, 'G-XLEA': 1, 'G-EUPJ': 1 }));
  await waitFor(async () => expect(await kept()).toEqual([]));
});

it('stops at Cancel with what is attached kept, and carries on when asked', async () => {
  await review(threeShots());
  const { adopt } = photoFiles;
  let carryOn = () => {};
  jest.spyOn(photoFiles, 'adopt').mockImplementationOnce(async (...given) => {
    await new Promise<void>((resolve) => (carryOn = resolve));
    return adopt(...given);
  });
  await press('Attach 3 photos');
  await waitFor(() => expect(photoFiles.adopt).toHaveBeenCalled());
  await press('Cancel');
  await act(async () => carryOn());
  await screen.findByText('1 photo attached. 2 were not: 10:00:11.jpg, 10:30:05.jpg.');
  expect([counts(), fileCount()]).toEqual([{ 'G-EUOA': 1, 'G-XLEA': 0 }, 2]);
  await press('Attach 2 photos');
  await waitFor(() => expect(counts()).toEqual({ 'G-EUOA': 2, 'G-XLEA': 1 }));
});

it('keeps what was attached before the disk filled, names the rest, and finishes it', async () => {
  await review(threeShots());
  const { adopt } = photoFiles;
  jest
    .spyOn(photoFiles, 'adopt')
    .mockImplementationOnce(adopt)
    .mockImplementationOnce(adopt)
    .mockRejectedValueOnce(new Error('No space left on device'));
  await press('Attach 3 photos');
  await screen.findByText(/^1 photo attached. 2 were not: 10:00:11.jpg, 10:30:05.jpg. .*No space/);
  expect(fileCount()).toBe(2);
  await press('Attach 2 photos');
  await waitFor(() => expect(counts()).toEqual({ 'G-EUOA': 2, 'G-XLEA': 1 }));
});

it('adds a photo from the entry itself, and shares it under its date and registration', async () => {
  const { id } = entries()[0]!;
  const Gallery = () => <EntryGallery entry={useEntry(id)!} />;
  renderWithProviders(<Gallery />);
  const assets: any = [await shot('09:00:00'), await shot('09:00:00', 'copy.jpg')];
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  await press('Add photo');
  await screen.findByText('1 photo is already attached.');
  await press('Photo 1 of 1');
  expect(screen.getByText(/LHR · 14 May 2024/)).toBeOnTheScreen();
  await press('Share');
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(uri).toMatch(/\/2024-05-14_G-XLEA_1_\w+\.jpg$/);
  expect([options?.mimeType, new File(uri).textSync()]).toEqual(['image/jpeg', '900x600']);
});
