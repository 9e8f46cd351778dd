import { MAX_PHOTOS_PER_ENTRY } from '@spotting/core/entry/entry';
import { photoIdFor, printOf } from '@spotting/core/photos/photoId';
import { askForCamera, askForPhotos } from '../../services/permissions/photoPermission';
import { arrivalOf, type Arrival } from '../../services/photos/arrival';
import { photoFiles } from '../../services/photos/photoFiles';
import { importPhoto, UnreadablePhotoError } from '../../services/photos/photoImport';
import { pickPhotos, recoverPickedPhotos, takePhoto } from '../../services/photos/photoPicker';
import { discardPickedCopy } from '../../services/storage/pickedCopy';
import type { PickedFile } from '../../services/storage/pickedFile';
import { getEntry } from '../logbookStore';
import type { DraftStore, PhotoTrouble } from './draftStore';

type Access = NonNullable<PhotoTrouble['denied']>;
type Choose = () => Promise<PickedFile[]>;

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

  pick(): Promise<void> {
    return this.open('photos', askForPhotos, () => pickPhotos(this.room));
  }

  take(): Promise<void> {
    return this.open('camera', askForCamera, takePhoto);
  }

  /** Finishes a pick that the app was ended in the middle of. */
  recover(): Promise<void> {
    return this.collect(recoverPickedPhotos);
  }

  /** Gives the draft its own copies of another entry's photos. */
  copy(photoIds: readonly string[]): Promise<void> {
    return this.add(
      photoIds.map((id) => async () => {
        const source = await photoFiles.readOriginal(id);
        if (!source) throw new Error('The photo is no longer on this phone.');
        return { source, print: printOf(id) };
      }),
    );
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

  private async open(what: Access, ask: () => Promise<boolean>, choose: Choose): Promise<void> {
    // To the picker, a limit of 0 means no limit.
    if (this.room === 0) return this.report({ full: true });
    await this.collect(async () => {
      if (!(await ask())) {
        this.report({ denied: what });
        return [];
      }
      await this.drafts.change({ picking: true });
      return choose();
    });
  }

  private collect(choose: Choose): Promise<void> {
    this.report(undefined);
    this.picking ??= choose()
      .catch(() => {
        this.report({ pickerFailed: true });
        return [];
      })
      .then((files) => {
        this.picking = undefined;
        void this.add(files.map((file) => () => arrivalOf(file))).then(() => {
          for (const { uri } of files) discardPickedCopy(uri);
        });
        void this.drafts.change({ picking: undefined });
      });
    return this.whenStored();
  }

  /** A file that turns out unreadable gives its place to the next. */
  private add(waiting: (() => Promise<Arrival>)[]): Promise<void> {
    const { id } = this.drafts.draft;
    let places = Math.min(waiting.length, this.room);
    this.countInProgress(places);
    return (this.stored = this.stored.then(async () => {
      const trouble: PhotoTrouble = {};
      for (const [done, arrive] of waiting.entries()) {
        if (!this.isShowing(id)) return;
        if (places === 0) {
          trouble.leftOut = waiting.length - done;
          break;
        }
        const isStored = await this.store(id, arrive, trouble);
        if (!isStored && waiting.length - done > places) continue;
        places--;
        if (this.isShowing(id)) this.countInProgress(-1);
      }
      if (Object.keys(trouble).length > 0 && this.isShowing(id)) this.report(trouble);
    }));
  }

  private async store(
    draftId: string,
    arrive: () => Promise<Arrival>,
    trouble: PhotoTrouble,
  ): Promise<boolean> {
    let name = '';
    try {
      const { source, print, takenAt } = await arrive();
      if ('name' in source) name = source.name;
      const { photoIds = [], removedPhotoIds = [] } = getEntry(draftId) ?? {};
      const id = photoIdFor(print, draftId, [
        ...this.drafts.draft.photoIds,
        ...photoIds,
        ...removedPhotoIds,
      ]);
      await importPhoto(id, source);
      const { draft } = this.drafts;
      if (!this.isShowing(draftId)) await this.drafts.removeUnsavedFiles(draft, [id]);
      else
        void this.drafts.change({
          photoIds: [...draft.photoIds, id],
          photoTimes: takenAt ? { ...draft.photoTimes, [id]: takenAt } : draft.photoTimes,
        });
      return true;
    } catch (error) {
      if (error instanceof UnreadablePhotoError) (trouble.unreadable ??= []).push(name);
      else trouble.unstored = (trouble.unstored ?? 0) + 1;
      return false;
    }
  }

  private isShowing(draftId: string): boolean {
    return !this.drafts.closed && this.drafts.draft.id === draftId;
  }

  private countInProgress(step: number): void {
    this.drafts.state.setState((state) => ({ photosInProgress: state.photosInProgress + step }));
  }
}
