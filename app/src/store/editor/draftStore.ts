import type { EntryFields, FieldProblems } from '@spotting/core/entry/fields';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { checkDraft } from '../../services/editor/checkDraft';
import { hasChanges, stamped, type Choices, type Draft } from '../../services/editor/draft';
import type { DraftShelf } from '../../services/editor/draftShelf';
import { readDraft, type DraftReading } from '../../services/editor/readDraft';
import { removePhotoFiles } from '../../services/photos/photoCleanup';
import { photoFiles } from '../../services/photos/photoFiles';
import { getEntry, useLogbook } from '../logbookStore';
import { aircraftSources } from './aircraftSources';

/** Why some photos were not added. The numbers count files, and the list names them. */
export interface PhotoTrouble {
  denied?: 'photos' | 'camera';
  full?: boolean;
  pickerFailed?: boolean;
  leftOut?: number;
  unreadable?: string[];
  unstored?: number;
}

export interface EditorState extends DraftReading {
  draft: Draft;
  /** What the last try at saving found, less what has been put right since. */
  problems: FieldProblems;
  /** The draft is from an earlier visit. */
  restored?: boolean;
  /** What "Start over" put aside, and its id on the shelf. */
  discarded?: { draft: Draft; shelfId: string };
  storageTrouble?: 'draft' | 'save';
  saving?: boolean;
  photosInProgress: number;
  photoTrouble?: PhotoTrouble;
}

export const awaitsPhotos = ({ draft, photosInProgress }: EditorState): boolean =>
  draft.picking === true || photosInProgress > 0;

const read = (draft: Draft, before?: DraftReading) =>
  readDraft(draft, aircraftSources, useLogbook.getState().entries, before);

const stateOf = (draft: Draft): EditorState => ({
  draft,
  ...read(draft),
  problems: {},
  photosInProgress: 0,
});

/** The draft on show. Every change to it is also put on the shelf. */
export class DraftStore {
  readonly state: StoreApi<EditorState>;
  /** The editor has been left, and nothing more may be added to the draft. */
  closed = false;

  constructor(
    private readonly shelf: Pick<DraftShelf, 'keep' | 'drop'>,
    draft: Draft,
    restored: boolean,
  ) {
    this.state = createStore<EditorState>(() => ({ ...stateOf(draft), restored }));
  }

  get draft(): Draft {
    return this.state.getState().draft;
  }

  get hasChanges(): boolean {
    return hasChanges(this.draft) || awaitsPhotos(this.state.getState());
  }

  choose(choices: Choices): void {
    // Typing that was meant for the next aircraft must not reach the one being saved.
    if (this.state.getState().saving) return;
    void this.change({ chosen: { ...this.draft.chosen, ...choices } });
  }

  setToNow(): void {
    void this.change({ chosen: { ...this.draft.chosen, when: 'now' }, begunAt: undefined });
  }

  /** For when the lists have changed under the form. */
  lookUpAgain(): void {
    this.state.setState(read(this.draft));
  }

  /** Shows the change at once, and resolves when it is on the shelf. */
  async change(change: Partial<Draft>): Promise<void> {
    if (this.closed) return;
    const draft = stamped({ ...this.draft, ...change }, Date.now());
    this.state.setState((before) => ({
      draft,
      ...read(draft, before),
      problems: stillWrong(before.problems, draft),
    }));
    await this.shelve(
      hasChanges(draft) || draft.picking ? this.shelf.keep(draft) : this.shelf.drop(draft.id),
    );
  }

  /** Ends the draft on show, saved or not, and moves on to `next` or closes. */
  async finish(next?: Draft): Promise<void> {
    const { draft } = this;
    if (next) this.state.setState(stateOf(next), true);
    else this.close();
    await this.shelve(this.shelf.drop(draft.id));
    await this.removeUnsavedFiles(draft, draft.photoIds);
  }

  /** Moves on to `next`. The draft on show keeps its photos, on the shelf, for `bringBack`. */
  async putAside(next: Draft): Promise<void> {
    const discarded = { draft: this.draft, shelfId: randomUUID() };
    this.state.setState({ ...stateOf(next), discarded }, true);
    const kept = this.shelf.keep({ ...discarded.draft, id: discarded.shelfId, discarded: true });
    await this.shelve(Promise.all([kept, this.shelf.drop(discarded.draft.id)]));
  }

  async bringBack(): Promise<void> {
    const { discarded } = this.state.getState();
    if (!discarded) return;
    this.state.setState({ ...stateOf(discarded.draft), restored: true }, true);
    const kept = this.shelf.keep(discarded.draft);
    await this.shelve(Promise.all([kept, this.shelf.drop(discarded.shelfId)]));
  }

  close(): void {
    this.closed = true;
  }

  /** The logbook looks after the files of photos that an entry has, or had. */
  removeUnsavedFiles({ id, original }: Draft, photoIds: string[]): Promise<void> {
    const saved = [
      ...(original?.photoIds ?? []),
      ...(getEntry(original?.id ?? id)?.photoIds ?? []),
    ];
    return removePhotoFiles(
      photoFiles,
      photoIds.filter((photoId) => !saved.includes(photoId)),
    );
  }

  private async shelve(write: Promise<unknown>): Promise<void> {
    const failed = await write.then(
      () => false,
      () => true,
    );
    const { storageTrouble } = this.state.getState();
    if (storageTrouble !== 'save' && failed !== (storageTrouble === 'draft')) {
      this.state.setState({ storageTrouble: failed ? 'draft' : undefined });
    }
  }
}

function stillWrong(problems: FieldProblems, draft: Draft): FieldProblems {
  const names = Object.keys(problems) as (keyof EntryFields)[];
  if (names.length === 0) return problems;
  const now = checkDraft(draft, aircraftSources, Date.now()).problems ?? {};
  return Object.fromEntries(names.filter((name) => now[name]).map((name) => [name, now[name]]));
}
