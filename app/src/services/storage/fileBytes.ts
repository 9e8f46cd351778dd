import type { ByteSource } from '@spotting/core/photos/readZip';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from './pickedFile';

export function bytesOf({ uri }: PickedFile): ByteSource {
  const file = new File(uri);
  const { size } = file;
  return {
    size,
    async read(from, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = Math.min(from, size);
        return handle.readBytes(Math.max(0, Math.min(length, size - from)));
      } finally {
        handle.close();
      }
    },
  };
}
