import type { Entry } from '@spotting/core/entry/entry';
import { isApiFailure } from '../../api/apiError';
import { photoFiles } from '../../services/photos/photoFiles';
import { loadPhoto } from '../logbookStore';

/** The ids of these entries' photos that this phone does not hold at full size. */
export async function missingOriginals(
  entries: readonly Pick<Entry, 'photoIds'>[],
): Promise<string[]> {
  const missing: string[] = [];
  for (const id of entries.flatMap((entry) => entry.photoIds)) {
    if (!(await photoFiles.has(id, 'full'))) missing.push(id);
  }
  return missing;
}

/**
 * Downloads a photo at full size unless it is here already. Resolves to false when no backup has
 * it, and rejects when the server could not be asked.
 */
export async function ensureOriginal(id: string): Promise<boolean> {
  try {
    return (await loadPhoto(id, 'full')) !== undefined;
  } catch (error) {
    if (isApiFailure(error, 'refused')) return false;
    throw error;
  }
}
