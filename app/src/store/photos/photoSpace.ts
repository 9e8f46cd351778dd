import { create } from 'zustand';
import { photosApi } from '../../api/photos';
import type { OpenLogbook } from '../../services/logbook/openLogbook';
import { freeUpSpace } from '../../services/photos/freeUpSpace';
import { photoFiles } from '../../services/photos/photoFiles';
import { oneAtATime } from '../../utils/oneAtATime';
import { useLogbook } from '../logbookStore';
import { changePreferences, usePreferences } from '../preferencesStore';
import { apiFor } from '../sessionStore';
import { photosMustWait } from '../sync/networkStore';
import { ensureOriginal } from './originalPhotos';

interface PhotoSpace {
  bytes: number;
  /** While all photos are to be kept: how many may still have to be downloaded. */
  toDownload: number;
}

export const usePhotoSpace = create<PhotoSpace>(() => ({ bytes: 0, toDownload: 0 }));

export const measurePhotoSpace = async () =>
  usePhotoSpace.setState({ bytes: await photoFiles.bytesUsed() });

/** So that each sync does not ask the file system about every photo again. */
const knownToBeHere = new WeakMap<OpenLogbook, Set<string>>();
const inTurn = oneAtATime();
let downloading: Promise<void> | undefined;

async function downloadAll(): Promise<void> {
  const { open, entries } = useLogbook.getState();
  const isWanted = () =>
    usePreferences.getState().keepAllPhotos && useLogbook.getState().open === open;
  if (!open?.userId || !isWanted()) return;
  const here = knownToBeHere.get(open) ?? new Set();
  knownToBeHere.set(open, here);

  const wanted: string[] = [];
  for (const { photoIds, missingPhotoIds } of entries) {
    for (const id of photoIds) {
      if (here.has(id) || missingPhotoIds?.includes(id)) continue;
      const hasBoth = (await photoFiles.has(id, 'full')) && (await photoFiles.has(id, 'thumbnail'));
      if (hasBoth) here.add(id);
      else wanted.push(id);
    }
  }
  usePhotoSpace.setState({ toDownload: wanted.length });
  for (const [done, id] of wanted.entries()) {
    if (!isWanted() || photosMustWait()) return;
    if (await ensureOriginal(id)) await open.loadPhoto(id, 'thumbnail');
    usePhotoSpace.setState({ toDownload: wanted.length - done - 1 });
  }
}

/** Downloads what this phone lacks, newest first, if the user has asked to keep every photo. */
export function keepAllPhotos(): Promise<void> {
  return (downloading ??= inTurn(downloadAll).finally(() => (downloading = undefined)));
}

/** Also stops keeping every photo, which would only bring them back. */
export async function freePhotoSpace() {
  await changePreferences({ keepAllPhotos: false });
  return inTurn(async () => {
    const { open, entries } = useLogbook.getState();
    if (!open?.userId) throw new Error('Only an account has a backup.');
    knownToBeHere.delete(open);
    const ids = entries.flatMap((entry) => entry.photoIds);
    const api = photosApi(apiFor(open.userId));
    return freeUpSpace(ids, { files: photoFiles, api, loadPhoto: open.loadPhoto }).finally(
      measurePhotoSpace,
    );
  });
}
