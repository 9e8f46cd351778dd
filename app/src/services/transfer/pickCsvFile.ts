import { checkCsvSize, decodeCsv, isZip } from '@spotting/core/csv/decodeCsv';
import type { Archive } from '@spotting/core/photos/readArchive';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { loadPhotoTools } from '../photos/loadPhotoTools';
import { bytesOf } from '../storage/fileBytes';
import { discardPickedCopy } from '../storage/pickedCopy';
import type { PickedFile } from '../storage/pickedFile';

const WORKBOOK = /\.(xlsx|ods|numbers)$/i;

export interface CsvFile {
  name: string;
  text: string;
  /** The ZIP file that it came in. Its photos are read from the picked file, until `discard`. */
  archive?: Archive & { discard(): void };
}

async function readCsvFile(picked: PickedFile): Promise<CsvFile> {
  const source = bytesOf(picked);
  // A workbook is a ZIP file too, and the CSV reader has advice for it.
  const mayBeArchive = !WORKBOOK.test(picked.name) && isZip(await source.read(0, 4));
  const archive = mayBeArchive ? await (await loadPhotoTools()).readArchive(source) : undefined;
  checkCsvSize((archive?.table ?? source).size);
  const text = decodeCsv(await (archive?.table.read() ?? source.read(0, source.size)));
  const discard = () => discardPickedCopy(picked.uri);
  return { name: picked.name, text, archive: archive && { ...archive, discard } };
}

/** Undefined when the user cancels. Throws a `CsvError` for a file that is too big or not text. */
export async function pickCsvFile(): Promise<CsvFile | undefined> {
  // Any type may be picked: phones label CSV files in many ways, and a workbook gets advice.
  const { assets } = await getDocumentAsync({
    base64: false,
    // Android can read the file where it is, and its copy would be out of reach in Expo Go.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  const [picked] = assets ?? [];
  if (!picked) return undefined;
  let file: CsvFile | undefined;
  try {
    return (file = await readCsvFile(picked));
  } finally {
    if (!file?.archive) discardPickedCopy(picked.uri);
  }
}
