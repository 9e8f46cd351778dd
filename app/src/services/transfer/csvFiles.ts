import { bytesOf } from '../storage/fileBytes';
import { outgoingFile } from '../storage/outgoingFile';
import { discardPickedCopy } from '../storage/pickedCopy';
import type { PickedFile } from '../storage/pickedFile';

/** `checkSize` may throw, before anything is read. */
export async function readPickedFile(picked: PickedFile, checkSize: (byteCount: number) => void) {
  try {
    const { size, read } = bytesOf(picked);
    checkSize(size);
    return await read(0, size);
  } finally {
    discardPickedCopy(picked.uri);
  }
}

export async function shareCsv(name: string, text: string): Promise<void> {
  const file = outgoingFile(name, 'text/csv');
  file.append(text);
  await file.share();
}
