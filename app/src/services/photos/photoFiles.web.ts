import { PHOTO_SIZES, type PhotoSize } from '@spotting/core/wire/photos';
import { createStore, del, get, set, values } from 'idb-keyval';
import { photoFileName, type PhotoFileStore } from './photoFileStore';

const store = createStore('spotting-logbook-photos', 'files');
const objectUrls = new Map<string, string>();

const read = (id: string, size: PhotoSize) => get<Blob>(photoFileName(id, size), store);

export const photoFiles: PhotoFileStore = {
  has: async (id, size) => (await read(id, size)) !== undefined,

  async uri(id, size) {
    const name = photoFileName(id, size);
    const blob = objectUrls.has(name) ? undefined : await read(id, size);
    if (blob) objectUrls.set(name, URL.createObjectURL(blob));
    return objectUrls.get(name);
  },

  async adopt(id, size, temporaryUri) {
    const blob = await (await fetch(temporaryUri)).blob();
    await set(photoFileName(id, size), blob, store);
  },

  write: (id, size, jpeg) =>
    set(photoFileName(id, size), new Blob([jpeg], { type: 'image/jpeg' }), store),

  async readOriginal(id) {
    const blob = await read(id, 'full');
    return blob && new Uint8Array(await blob.arrayBuffer());
  },

  async remove(id, sizes = PHOTO_SIZES) {
    for (const size of sizes) {
      const name = photoFileName(id, size);
      URL.revokeObjectURL(objectUrls.get(name) ?? '');
      objectUrls.delete(name);
      await del(name, store);
    }
  },

  bytesUsed: async () => (await values<Blob>(store)).reduce((sum, blob) => sum + blob.size, 0),
};
