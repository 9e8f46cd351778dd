import { PHOTO_SIZES } from '@spotting/core/wire/photos';
import { photoFileName, type PhotoFileStore } from '../../app/src/services/photos/photoFileStore';

/** A phone's photo folder, for running the app's services in Node. */
export function memoryPhotoFiles(files = new Map<string, Uint8Array>()): PhotoFileStore {
  return {
    has: async (id, size) => files.has(photoFileName(id, size)),
    async uri(id, size) {
      const name = photoFileName(id, size);
      return files.has(name) ? name : undefined;
    },
    async adopt(id, size, temporaryUri) {
      files.set(photoFileName(id, size), files.get(temporaryUri)!);
    },
    async write(id, size, jpeg) {
      files.set(photoFileName(id, size), jpeg);
    },
    readOriginal: async (id) => files.get(photoFileName(id, 'full')) as Uint8Array<ArrayBuffer>,
    // For the sync code of 0.1.0.
    async uploadPart(id) {
      const jpeg = files.get(photoFileName(id, 'full'));
      return jpeg && new Blob([jpeg], { type: 'image/jpeg' });
    },
    async remove(id, sizes = PHOTO_SIZES) {
      for (const size of sizes) files.delete(photoFileName(id, size));
    },
    bytesUsed: async () => [...files.values()].reduce((sum, file) => sum + file.length, 0),
  };
}
