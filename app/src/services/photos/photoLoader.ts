import type { PhotoSize } from '@spotting/core/wire/photos';
import type { PhotosApi } from '../../api/photos';
import { photoFileName, type PhotoFileStore } from './photoFileStore';

export type PhotoLoader = (id: string, size: PhotoSize) => Promise<string | undefined>;

/** Gives a photo's address on this phone, first downloading and keeping it if it is not here. */
export function createPhotoLoader(files: PhotoFileStore, api: PhotosApi | undefined): PhotoLoader {
  const downloads = new Map<string, Promise<void>>();

  function download(from: PhotosApi, id: string, size: PhotoSize): Promise<void> {
    const name = photoFileName(id, size);
    const running =
      downloads.get(name) ??
      from
        .download(id, size)
        .then((jpeg) => files.write(id, size, jpeg))
        .finally(() => downloads.delete(name));
    downloads.set(name, running);
    return running;
  }

  return async (id, size) => {
    const kept = await files.uri(id, size);
    if (kept || !api) return kept;
    await download(api, id, size);
    return files.uri(id, size);
  };
}
