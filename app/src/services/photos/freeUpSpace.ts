import { MAX_PHOTOS_CHECKED } from '@spotting/core/wire/photos';
import type { PhotosApi } from '../../api/photos';
import type { PhotoFileStore } from './photoFileStore';
import type { PhotoLoader } from './photoLoader';

/**
 * Removes the full-size files of those photos that the server says, at this moment, it holds whole.
 * Their thumbnails stay. Resolves to how many full-size files went, and how many had to stay.
 */
export async function freeUpSpace(
  ids: readonly string[],
  { files, api, loadPhoto }: { files: PhotoFileStore; api: PhotosApi; loadPhoto: PhotoLoader },
): Promise<{ freed: number; kept: number }> {
  let [found, freed] = [0, 0];
  for (let start = 0; start < ids.length; start += MAX_PHOTOS_CHECKED) {
    const here: string[] = [];
    for (const id of ids.slice(start, start + MAX_PHOTOS_CHECKED)) {
      if (await files.has(id, 'full')) here.push(id);
    }
    found += here.length;
    for (const id of here.length > 0 ? await api.heldAmong(here) : []) {
      await loadPhoto(id, 'thumbnail');
      await files.remove(id, ['full']);
      freed++;
    }
  }
  return { freed, kept: found - freed };
}
