import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { renderScreen } from '../../../../test/render';
import { followSession } from '../../../store/activeLogbook';
import { useImport } from '../../../store/import/importStore';
import { deleteEntries, useLogbook } from '../../../store/logbookStore';
import ExportScreen from '../ExportScreen';
import ImportScreen from '../ImportScreen';
import PasteListScreen from '../PasteListScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ROWS = Array.from({ length: 12 }, (_, at) => `N${at + 1}AB,2024-05-14,Köln Bonn\n`).join('');
const SHEET = `Reg,Date,Airport\n${ROWS}`;

const entries = () => useLogbook.getState().entries;
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 10_000 }));

async function pick(content: string | Uint8Array, folder = Paths.cache) {
  const copy = new File(folder, 'picked.csv');
  copy.write(content);
  const assets = [{ uri: copy.uri, name: 'log.csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await press(/^Choose (a|another) file$/);
  return copy;
}

beforeAll(followSession);
beforeEach(async () => {
  await deleteEntries(entries().map(({ id }) => id));
  useImport.setState({ finished: undefined });
});

it("writes nothing until asked, removes the picker's copy, and shares an export", async () => {
  const { unmount } = renderScreen('Import', ImportScreen);
  const copy = await pick(SHEET);
  await screen.findByText('Import 12 entries', {}, { timeout: 10_000 });
  expect([entries().length, copy.exists]).toEqual([0, false]);
  await press('Import 12 entries');
  await screen.findByText('12 entries imported');
  const oldestFirst = entries()
    .map(({ registrationRaw }) => registrationRaw)
    .reverse();
  expect(oldestFirst).toEqual(SHEET.match(/N\d+AB/g));
  unmount();

  renderScreen('Export', ExportScreen);
  await press('Export as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(options).toMatchObject({ mimeType: 'text/csv' });
  expect((await new File(uri).text()).match(/EDDK/g)).toHaveLength(12);
});

it('keeps the order of a file that runs newest first', async () => {
  renderScreen('Import', ImportScreen);
  const sheet = `${SHEET}N99AB,2024-05-13,Köln Bonn\n`;
  await pick(sheet);
  await press('Import 13 entries');
  await screen.findByText('13 entries imported');
  expect(entries().map(({ registrationRaw }) => registrationRaw)).toEqual(sheet.match(/N\d+AB/g));
});

it('reads the file in place on Android, and never removes one that is not a copy', async () => {
  renderScreen('Import', ImportScreen);
  const original = await pick(SHEET, Paths.document);
  await screen.findByText('Import 12 entries', {}, { timeout: 10_000 });
  expect(original.exists).toBe(true);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ copyToCacheDirectory: Platform.OS === 'ios' }),
  );
});

it('carries on after a full disk with no duplicates, and undoes both attempts', async () => {
  renderScreen('Import', ImportScreen);
  await pick(SHEET);
  await screen.findByText('Import 12 entries', {}, { timeout: 10_000 });
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));
  await press('Import 12 entries');
  await screen.findByText(/The import stopped after .* Disk full/);
  expect(entries().length).toBeLessThan(12);

  await press(/^Import \d+ entr/);
  await screen.findByText('12 entries imported');
  expect(entries()).toHaveLength(12);
  await press('Undo the import');
  await press('Undo');
  await screen.findByText('Bring your logbook with you');
  expect(entries()).toHaveLength(0);
});

it('refuses a huge file without reading it, and does nothing on Cancel', async () => {
  renderScreen('Import', ImportScreen);
  const size = jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(60 * 2 ** 20);
  const bytes = jest.spyOn(File.prototype, 'bytes');
  await pick(SHEET);
  await screen.findByText(/over 50 MB/);
  expect(bytes).not.toHaveBeenCalled();
  size.mockRestore();

  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose a file');
  await act(async () => {});
  expect(screen.getByText('Bring your logbook with you')).toBeOnTheScreen();
});

it('takes a list from the clipboard, and keeps it until it is imported', async () => {
  const { unmount } = renderScreen('PasteList', PasteListScreen);
  jest.mocked(getStringAsync).mockRejectedValueOnce(new Error('Denied'));
  await press('Paste');
  await screen.findByText(/There is no text to paste/);
  jest.mocked(getStringAsync).mockResolvedValueOnce('14 May 2024\nHeathrow\nG-EUPD/G');
  await press('Paste');
  await screen.findByDisplayValue(/G-EUPD/);
  unmount();

  renderScreen('PasteList', PasteListScreen);
  await press('Preview');
  await press('Import 2 entries');
  await press('Paste another list');
  expect(
    entries()
      .map((entry) => entry.registrationKey)
      .sort(),
  ).toEqual(['GEUPD', 'GEUPG']);
  expect(screen.getByLabelText('List of aircraft')).toHaveDisplayValue('');
});
