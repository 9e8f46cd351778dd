import { MAX_PHOTOS_PER_ENTRY } from '@spotting/core/entry/entry';
import { randomUUID } from 'expo-crypto';
import { askForPhotos } from '../../services/permissions/photoPermission';
import { importPhoto, UnreadablePhotoError } from '../../services/photos/photoImport';
import {
  pickPhotos,
  recoverPickedPhotos,
  type PickedPhoto,
} from '../../services/photos/photoPicker';
import { discardPickedCopy } from '../../services/storage/pickedCopy';
import type { DraftStore, PhotoTrouble } from './draftStore';

/** The photos of the draft on show. A photo joins the draft only once its files are stored. */
export class DraftPhotos {
  private stored: Promise<void> = Promise.resolve();
  private picking?: Promise<void>;

  constructor(private readonly drafts: DraftStore) {}

  private get room(): number {
    const { draft, photosInProgress } = this.drafts.state.getState();
    return Math.max(0, MAX_PHOTOS_PER_ENTRY - draft.photoIds.length - photosInProgress);
  }

  /** Waits for the picker too, which hands photos over some time after it has closed. */
  async whenStored(): Promise<void> {
    await this.picking;
    await this.stored;
  }

  async pick(): Promise<void> {
    // To the picker, a limit of 0 means no limit.
    if (this.room === 0) return this.report({ full: true });
    await this.collect(async () => {
      if (!(await askForPhotos())) {
        this.report({ denied: true });
        return [];
      }
      await this.drafts.change({ picking: true });
      return pickPhotos(this.room);
    });
  }

  /** Finishes a pick that the app was ended in the middle of. */
  recover(): Promise<void> {
    return this.collect(recoverPickedPhotos);
  }

  add(picked: PickedPhoto[]): Promise<void> {
    const fitting = picked.slice(0, this.room);
    const trouble: PhotoTrouble = { leftOut: picked.length - fitting.length };
    const { id } = this.drafts.draft;
    this.countInProgress(fitting.length);
    // One at a time: a decoded photo can take 100 MB.
    return (this.stored = this.stored.then(async () => {
      for (const photo of fitting) await this.store(id, photo, trouble);
      for (const { uri } of picked) discardPickedCopy(uri);
      if (Object.values(trouble).some(Boolean) && this.isShowing(id)) this.report(trouble);
    }));
  }

  async remove(id: string): Promise<void> {
    const { draft } = this.drafts;
    this.report(undefined);
    await this.drafts.change({ photoIds: draft.photoIds.filter((other) => other !== id) });
    await this.drafts.removeUnsavedFiles(draft, [id]);
  }

  makeCover(id: string): void {
    const others = this.drafts.draft.photoIds.filter((other) => other !== id);
    void this.drafts.change({ photoIds: [id, ...others] });
  }

  report(photoTrouble: PhotoTrouble | undefined): void {
    this.drafts.state.setState({ photoTrouble });
  }

  private collect(choose: () => Promise<PickedPhoto[]>): Promise<void> {
    this.report(undefined);
    this.picking ??= choose()
      .catch(() => {
        this.report({ pickerFailed: true });
        return [];
      })
      .then((picked) => {
        this.picking = undefined;
        void this.add(picked);
        void this.drafts.change({ picking: undefined });
      });
    return this.whenStored();
  }

  private async store(draftId: string, { uri, takenAt }: PickedPhoto, trouble: PhotoTrouble) {
    if (!this.isShowing(draftId)) return;
    const id = randomUUID();
    try {
      await importPhoto(id, uri);
      const { draft } = this.drafts;
      if (!this.isShowing(draftId)) return await this.drafts.removeUnsavedFiles(draft, [id]);
      void this.drafts.change({
        photoIds: [...draft.photoIds, id],
        photoTimes: takenAt ? { ...draft.photoTimes, [id]: takenAt } : draft.photoTimes,
      });
    } catch (error) {
      const cause = error instanceof UnreadablePhotoError ? 'unreadable' : 'unstored';
      trouble[cause] = (trouble[cause] ?? 0) + 1;
    } finally {
      if (this.isShowing(draftId)) this.countInProgress(-1);
    }
  }

  private isShowing(draftId: string): boolean {
    return !this.drafts.closed && this.drafts.draft.id === draftId;
  }

  private countInProgress(step: number): void {
    this.drafts.state.setState((state) => ({ photosInProgress: state.photosInProgress + step }));
  }
}
