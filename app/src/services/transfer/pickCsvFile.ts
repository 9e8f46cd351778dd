import { checkCsvSize, decodeCsv } from '@spotting/core/csv/decodeCsv';
import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './csvFiles';

export interface CsvFile {
  name: string;
  text: string;
}

/** Undefined when the user cancels. Throws a `CsvError` for a file that is too big or not text. */
export async function pickCsvFile(): Promise<CsvFile | undefined> {
  // Any type may be picked: phones label CSV files in many ways, and a workbook gets advice.
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return undefined;
  return { name: picked.name, text: decodeCsv(await readPickedFile(picked, checkCsvSize)) };
}
