import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { launchWith, press, record } from '../../../../test/logbookSetup';
import { renderScreen } from '../../../../test/render';
import { photoFiles } from '../../../services/photos/photoFiles';
import { useLogbook } from '../../../store/logbookStore';
import ExportScreen from '../../transfer/ExportScreen';
import ImportScreen from '../../transfer/ImportScreen';

jest.mock('expo-image-manipulator', () => require('../../../../test/imageManipulator'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const JPEG = Uint8Array.from([0xff, 0xd8, ...Buffer.from(' 900x600')]);
const [HERE, BROKEN, ELSEWHERE] = [1, 2, 3].map(
  (at) => `00000000-0000-4000-8000-00000000000${at}`,
) as [string, string, string];
const SLOW = { timeout: 10_000 };

async function exportSelection() {
  const selected = record('G-EUOA', { photoIds: [HERE, BROKEN, ELSEWHERE] });
  await launchWith('free', [selected, record('G-XLEA')]);
  await photoFiles.write(HERE, 'full', JPEG);
  await photoFiles.write(BROKEN, 'full', Uint8Array.of(1));
  renderScreen('Export', ExportScreen, { entryIds: [selected.id] });
  await press('Export with photos');
}

/** Picks the exported file on a new phone. Resolves to the picker's copy of it. */
async function previewExport(uri: string) {
  await launchWith('pro', []);
  const copy = new File(Paths.cache, 'picked.zip');
  copy.write(await new File(uri).bytes());
  const assets = [{ uri: copy.uri, name: 'log.zip', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  renderScreen('Import', ImportScreen);
  await press('Choose a file');
  await screen.findByText('Import 1 entry', {}, SLOW);
  return copy;
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

it('shares a selection as a ZIP with no Pro or connection, and imports it under one Undo', async () => {
  await exportSelection();
  await screen.findByText(/1 photo could not be fetched: 2024-09-08_G-EUOA_3/, {}, SLOW);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(options).toMatchObject({ mimeType: 'application/zip' });
  screen.unmount();

  const copy = await previewExport(uri);
  await press('Import 1 entry');
  await screen.findByText(
    /G-EUOA_2\S+ could not be read.*Not in the ZIP file: \S+G-EUOA_3/,
    {},
    SLOW,
  );
  const [entry] = useLogbook.getState().entries;
  expect([entry?.photoIds.length, copy.exists]).toEqual([1, false]);
  expect([...(await photoFiles.readOriginal(entry!.photoIds[0]!))!]).toEqual([...JPEG]);

  await press('Undo the import');
  await press('Undo');
  await waitFor(() => expect(useLogbook.getState().entries).toEqual([]));
});

it("removes the picker's copy of a ZIP that is previewed and not imported", async () => {
  await exportSelection();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), SLOW);
  screen.unmount();
  const copy = await previewExport(jest.mocked(shareAsync).mock.calls[0]![0]);
  expect(copy.exists).toBe(true);
  screen.unmount();
  expect(copy.exists).toBe(false);
});

it('shares nothing and leaves no half of a ZIP when the disk fills', async () => {
  const { write } = File.prototype;
  const written: File[] = [];
  const spy = jest.spyOn(File.prototype, 'write').mockImplementation(function (
    this: File,
    ...given
  ) {
    if (this.name.endsWith('.zip') && written.push(this) > 1) throw new Error('No space left');
    return write.apply(this, given);
  });
  await exportSelection();
  await screen.findByText(/No space left/, {}, SLOW);
  spy.mockRestore();
  expect([written[0]?.exists, jest.mocked(shareAsync).mock.calls]).toEqual([false, []]);
});
