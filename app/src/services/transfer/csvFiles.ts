import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardPickedCopy } from '../storage/pickedCopy';

/** `checkSize` may throw, before anything is read. */
export async function readPickedFile(
  { uri }: DocumentPickerAsset,
  checkSize: (byteCount: number) => void,
): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    checkSize(file.size);
    return await file.bytes();
  } finally {
    discardPickedCopy(uri);
  }
}

/** Hands a file to the user. It stays in the cache, since the receiving app may read it later. */
export async function shareCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
