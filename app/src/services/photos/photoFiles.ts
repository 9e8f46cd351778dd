import { PHOTO_SIZES, type PhotoSize } from '@spotting/core/wire/photos';
import { Directory, File, Paths } from 'expo-file-system';
import { photoFileName, type PhotoFileStore } from './photoFileStore';

const FOLDER = 'photos';

const fileOf = (id: string, size: PhotoSize) =>
  new File(Paths.document, FOLDER, photoFileName(id, size));

async function moveIn(source: File, id: string, size: PhotoSize): Promise<void> {
  new Directory(Paths.document, FOLDER).create({ idempotent: true });
  await source.move(fileOf(id, size), { overwrite: true });
}

export const photoFiles: PhotoFileStore = {
  has: async (id, size) => fileOf(id, size).exists,

  async uri(id, size) {
    const file = fileOf(id, size);
    return file.exists ? file.uri : undefined;
  },

  adopt: async (id, size, temporaryUri) => moveIn(new File(temporaryUri), id, size),

  async write(id, size, jpeg) {
    // Written aside first, so that a kill cannot leave half a photo under its real name.
    const partial = new File(Paths.cache, photoFileName(id, size));
    partial.write(jpeg);
    await moveIn(partial, id, size);
  },

  async readOriginal(id) {
    const file = fileOf(id, 'full');
    return file.exists ? file.bytes() : undefined;
  },

  async remove(id, sizes = PHOTO_SIZES) {
    for (const size of sizes) {
      const file = fileOf(id, size);
      if (file.exists) file.delete();
    }
  },

  async bytesUsed() {
    const folder = new Directory(Paths.document, FOLDER);
    return (folder.exists && folder.size) || 0;
  },
};
