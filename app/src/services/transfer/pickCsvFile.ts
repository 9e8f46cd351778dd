import { checkCsvSize, decodeCsv } from '@spotting/core/csv/decodeCsv';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { readPickedFile } from './csvFiles';

export interface CsvFile {
  name: string;
  text: string;
  /** How many photos came with it. */
  photoCount?: number;
  /** Attaches them once the rows are in the logbook, and says what went wrong, if anything did. */
  afterImport?: (
    rows: { entryId: string; photoNames: string[] }[],
    report: (share: number) => void,
  ) => Promise<string | undefined>;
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
  return { name: picked.name, text: decodeCsv(await readPickedFile(picked, checkCsvSize)) };
}
