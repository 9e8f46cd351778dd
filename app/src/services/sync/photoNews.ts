import { unlessEmpty } from '@spotting/core/entry/entry';
import { sameIds } from '@spotting/core/sync/versions';
import type { LocalEntry } from '../logbook/localEntry';
import type { PhotoFileStore } from '../photos/photoFileStore';

// How a record changes when the server says which photos it has.

/** The photos that the server lacks, and whether this phone could send each. */
export type PhotoNews = ReadonlyMap<string, 'here' | 'elsewhere'>;

export async function locatePhotos(files: PhotoFileStore, missingIds: Iterable<string>) {
  const news = new Map<string, 'here' | 'elsewhere'>();
  for (const id of missingIds) news.set(id, (await files.has(id, 'full')) ? 'here' : 'elsewhere');
  return news;
}

/** `news` must come from a reply that covers this entry. */
export function withPhotoNews(entry: LocalEntry, news: PhotoNews): LocalEntry {
  if (!entry.missingPhotoIds && (news.size === 0 || entry.erased)) return entry;
  const { unsentPhotoIds = [], missingPhotoIds = [], refusedPhotos } = entry;
  const open = entry.photoIds.filter((id) => !refusedPhotos?.[id]);
  const unsent = open.filter((id) => news.get(id) === 'here' || unsentPhotoIds.includes(id));
  const missing = open.filter((id) => !entry.deletedAt && news.has(id) && !unsent.includes(id));
  if (sameIds(unsent, unsentPhotoIds) && sameIds(missing, missingPhotoIds)) return entry;
  return { ...entry, unsentPhotoIds: unlessEmpty(unsent), missingPhotoIds: unlessEmpty(missing) };
}

export function afterPhotoUpload(entry: LocalEntry, photoId: string, refusal?: string): LocalEntry {
  if (!entry.unsentPhotoIds?.includes(photoId)) return entry;
  return {
    ...entry,
    unsentPhotoIds: unlessEmpty(entry.unsentPhotoIds.filter((id) => id !== photoId)),
    ...(refusal && { refusedPhotos: { ...entry.refusedPhotos, [photoId]: refusal } }),
  };
}
