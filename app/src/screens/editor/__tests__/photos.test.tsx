import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { cameraFile, pictureFile } from '../../../../test/imageManipulator';
import { renderScreen } from '../../../../test/render';
import { photoFiles } from '../../../services/photos/photoFiles';
import { useInterruptedEditor } from '../useInterruptedEditor';
import {
  beUser,
  button,
  entries,
  relaunch,
  saveAndNext,
  showEditor,
  tap,
  type,
  typed,
} from './driver';

jest.mock('expo-image-manipulator', () => require('../../../../test/imageManipulator'));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

const permission = jest.mocked<any>(picker.requestMediaLibraryPermissionsAsync);
const library = jest.mocked(picker.launchImageLibraryAsync);
const folder = new Directory(Paths.document, 'photos');
const fileCount = () => (folder.exists ? folder.list().length : 0);

const asset = (content = '900x600', fileName?: string) => ({ uri: pictureFile(content), fileName });
const result = (...assets: object[]): any => ({ canceled: false, assets });

async function add(...assets: object[]) {
  library.mockResolvedValueOnce(result(...assets));
  await tap('Add photos');
  await waitFor(() => expect(screen.queryAllByLabelText('Storing a photo')).toEqual([]));
}

/** Opens the picker, which answers only when told to. */
async function addSlowly() {
  let answer: (picked: any) => void;
  library.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await tap('Add photos');
  return (...assets: object[]) => act(async () => answer(result(...assets)));
}

beforeEach(async () => {
  jest.clearAllMocks();
  if (folder.exists) folder.delete();
  permission.mockResolvedValue({ granted: true });
  await beUser({ isPro: true });
  await showEditor();
  await type('Registration', 'G-EUOA');
});

it('asks for permission on first use, and links to Settings when it is denied', async () => {
  expect(permission).not.toHaveBeenCalled();
  permission.mockResolvedValueOnce({ granted: false, accessPrivileges: 'none' });
  await tap('Add photos');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(library).not.toHaveBeenCalled();

  permission.mockResolvedValueOnce({ granted: false, accessPrivileges: 'limited' });
  await add(asset());
  expect(button('Photo 1, the cover')).toBeOnTheScreen();
  expect(screen.queryByText(/Settings/)).toBeNull();
});

it('removes the picker’s copies, which still hold the GPS position, and no other file', async () => {
  const elsewhere = new File(Paths.document, 'original');
  elsewhere.write('900x600');
  const copies = [asset(), asset('a letter')];
  await add(...copies, { uri: elsewhere.uri });
  expect(copies.map(({ uri }) => new File(uri).exists)).toEqual([false, false]);
  expect(elsewhere.exists).toBe(true);
});

it('asks the picker for the places left, and does not open it for a seventh', async () => {
  await add(asset(), asset());
  await add(asset(), asset(), asset(), asset());
  await tap('Add photos');
  expect(library.mock.calls.map(([options]) => options?.selectionLimit)).toEqual([6, 4]);
  expect(screen.getByText(/up to 6 photos. Remove one/)).toBeOnTheScreen();
});

it('takes a photo with the camera, once that is allowed', async () => {
  const cameraPermission = jest.mocked<any>(picker.requestCameraPermissionsAsync);
  cameraPermission.mockResolvedValueOnce({ granted: false });
  await tap('Take photo');
  expect(screen.getByText(/no access to the camera/)).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  cameraPermission.mockResolvedValueOnce({ granted: true });
  jest.mocked(picker.launchCameraAsync).mockResolvedValueOnce(result(asset()));
  await tap('Take photo');
  await saveAndNext();
  expect([entries()[0]?.photoIds.length, fileCount()]).toEqual([1, 2]);
});

it('names an unreadable file, and gives its place to the next photo', async () => {
  await add(asset('a film', 'landing.mov'), ...Array.from({ length: 6 }, () => asset()));
  expect(button('Photo 6')).toBeOnTheScreen();
  expect(
    screen.getByText('landing.mov could not be read as a picture, and was skipped.'),
  ).toBeOnTheScreen();
});

it('carries on after a cancelled or failed pick, and after a full disk', async () => {
  library.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Add photos');
  expect(screen.queryByRole('alert')).toBeNull();
  library.mockRejectedValueOnce(new Error('Cannot load representation'));
  await tap('Add photos');
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();

  jest.spyOn(photoFiles, 'adopt').mockRejectedValueOnce(new Error('No space left on device'));
  await add(asset(), asset());
  expect(screen.getByText(/^One photo could not be stored/)).toBeOnTheScreen();
  await saveAndNext();
  expect([entries()[0]?.photoIds.length, fileCount()]).toEqual([1, 2]);
});

it('offers the time that a photo was taken, unless the camera had none', async () => {
  // Hermes rolls any month or day over, where Node answers NaN.
  const { parse } = Date;
  const lenient = jest.spyOn(Date, 'parse').mockImplementation((text) => parse(text) || 0);
  await add(await cameraFile('a.jpg', { DateTimeOriginal: '0000:00:00 00:00:00' }));
  lenient.mockRestore();
  expect(screen.queryByText(/Photo taken/)).toBeNull();
  const exif = { DateTimeOriginal: '2024:07:15 13:00:09', OffsetTimeOriginal: '+02:00' };
  await add(await cameraFile('b.jpg', exif));
  await tap('Use this time');
  await saveAndNext();
  expect(entries()[0]?.observedAt).toBe('2024-07-15T12:00:00+01:00');
});

it('holds a save until the picker has handed its photos over', async () => {
  const answer = await addSlowly();
  await tap('Save and next');
  await type('Registration', 'G-EUOAD');
  expect([entries(), button('Save and next').props.accessibilityState.busy]).toEqual([[], true]);
  await answer(asset());
  await waitFor(() => expect(entries()).toMatchObject([{ registrationKey: 'GEUOA' }]));
  expect(await photoFiles.has(entries()[0]!.photoIds[0]!, 'thumbnail')).toBe(true);
});

it('calls off a waiting save when one of its photos is unreadable', async () => {
  const answer = await addSlowly();
  await tap('Save and next');
  await answer(asset('a letter'));
  expect(await screen.findByText(/could not be read as a picture/)).toBeOnTheScreen();
  expect([entries(), typed('Registration')]).toEqual([[], 'G-EUOA']);
});

it('comes back to the entry, with its photos, when Android ends the app behind the picker', async () => {
  await addSlowly();
  await act(async () => screen.unmount());
  const Launch = () => (useInterruptedEditor(), null);
  const { currentRoute } = renderScreen('Tabs', Launch);
  await waitFor(() => expect(currentRoute()?.name).toBe('EntryEditor'));

  jest.mocked(picker.getPendingResultAsync).mockResolvedValueOnce(result(asset(), asset()));
  await relaunch();
  expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
  await relaunch();
  expect([typed('Registration'), button('Photo 2')]).toEqual(['G-EUOA', expect.anything()]);
  expect(picker.getPendingResultAsync).toHaveBeenCalledTimes(1);
});

it("removes the files of a discarded draft, and never a saved entry's", async () => {
  await add(asset(), asset());
  await tap('Photo 2');
  await tap('Remove');
  await saveAndNext();
  expect(fileCount()).toBe(2);

  await relaunch({ entryId: entries()[0]?.id });
  await add(asset());
  await tap('Photo 1, the cover');
  await tap('Remove');
  expect(fileCount()).toBe(4);
  await tap('Back');
  await tap('Discard');
  await waitFor(() => expect(fileCount()).toBe(2));
  expect(await photoFiles.has(entries()[0]!.photoIds[0]!, 'full')).toBe(true);
});

it('keeps the photos through "Start over" and its Undo, and frees them once that is past', async () => {
  await add(asset());
  await relaunch();
  await tap('Start over');
  await tap('Undo');
  await relaunch();
  expect([button('Photo 1, the cover'), fileCount()]).toEqual([expect.anything(), 2]);

  await tap('Start over');
  await relaunch();
  expect([fileCount(), typed('Registration')]).toEqual([0, '']);
});

it('stores nothing that arrives after the draft was discarded', async () => {
  const answer = await addSlowly();
  await tap('Back');
  await tap('Discard');
  await answer(asset());
  await relaunch();
  expect([fileCount(), typed('Registration')]).toEqual([0, '']);
});

it('gives an undone entry back with photos of its own', async () => {
  await add(asset());
  await saveAndNext();
  const [undone] = entries();
  await tap('Undo');
  await screen.findByRole('button', { name: 'Photo 1, the cover' });
  await saveAndNext();
  expect(entries()[0]?.photoIds).not.toEqual(undone?.photoIds);
  expect(fileCount()).toBe(4);
});
