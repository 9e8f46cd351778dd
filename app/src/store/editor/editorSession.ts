import type { EntryFields } from '@spotting/core/entry/fields';
import { randomUUID } from 'expo-crypto';
import { carriedAfter } from '../../services/editor/carryOver';
import { checkDraft } from '../../services/editor/checkDraft';
import { startDraft, type Draft } from '../../services/editor/draft';
import { keyOf } from '../../services/editor/draftValues';
import { operatorOf } from '../../services/editor/knownAircraft';
import { soleCompletion } from '../../services/editor/suggestions';
import { addEntries, deleteEntries, editEntry, FreeLimitError } from '../logbookStore';
import { aircraftSources } from './aircraftSources';
import { DraftPhotos } from './draftPhotos';
import type { DraftStore } from './draftStore';

const DOUBLE_TAP_MS = 1000;

export interface Saved {
  status: 'saved';
  draft: Draft;
  fields: EntryFields;
}

export type SaveOutcome = Saved | { status: 'ignored' | 'refused' | 'freeLimit' };

/** One visit to the editor: a run of new entries, or one edit. */
export class EditorSession {
  readonly photos: DraftPhotos;
  private lastSavedAt = -Infinity;

  constructor(
    readonly drafts: DraftStore,
    /** The draft as it would be had nothing been restored. */
    private readonly untouched: Draft,
  ) {
    this.photos = new DraftPhotos(drafts);
  }

  /** Resolves to `saved` only when the entry and its photos are stored. */
  async save(then: 'next' | 'close'): Promise<SaveOutcome> {
    const isSecondTap = Date.now() - this.lastSavedAt < DOUBLE_TAP_MS && !this.drafts.hasChanges;
    const { state } = this.drafts;
    if (state.getState().saving || this.drafts.closed || isSecondTap) return { status: 'ignored' };
    state.setState({ saving: true });
    try {
      return await this.store(then);
    } catch (error) {
      if (error instanceof FreeLimitError) return { status: 'freeLimit' };
      state.setState({ storageTrouble: 'save' });
      return { status: 'refused' };
    } finally {
      state.setState({ saving: false });
    }
  }

  /** The return key takes the only suggestion, unless the user has said what the aircraft is. */
  completeRegistration(): void {
    const { values, draft } = this.drafts.state.getState();
    if (draft.original || draft.chosen.aircraftTypeCode || operatorOf(draft.chosen)) return;
    const registrationRaw = soleCompletion(keyOf(values), aircraftSources);
    if (registrationRaw) this.drafts.choose({ registrationRaw });
  }

  /** Deletes a new entry again. An empty form takes it back, so that a slip is quickly put right. */
  async undo({ draft }: Saved): Promise<void> {
    await deleteEntries([draft.id]);
    // The deleted entry keeps its id and its photos, and can still be restored.
    if (this.drafts.closed || this.drafts.hasChanges) return;
    this.lastSavedAt = -Infinity;
    const { prefill, carried, chosen, begunAt } = draft;
    await Promise.all([
      this.drafts.change({ prefill, carried, chosen, begunAt, wasUndone: true }),
      this.photos.copy(draft.photoIds),
    ]);
  }

  startOver(): Promise<void> {
    const { untouched } = this;
    return this.drafts.putAside(
      untouched.original ? untouched : { ...untouched, id: randomUUID() },
    );
  }

  private async store(then: 'next' | 'close'): Promise<SaveOutcome> {
    const { state } = this.drafts;
    const now = Date.now();
    const troubleBefore = state.getState().photoTrouble;
    await this.photos.whenStored();
    if (this.drafts.closed) return { status: 'ignored' };
    // The user has not seen that a photo was left out.
    const { draft, photoTrouble } = state.getState();
    if (photoTrouble && photoTrouble !== troubleBefore) return { status: 'refused' };

    const { fields, problems } = checkDraft(draft, aircraftSources, now);
    state.setState({ problems: problems ?? {} });
    if (!fields) return { status: 'refused' };

    const { id, original, photoIds } = draft;
    await (original
      ? editEntry(original, fields, photoIds)
      : addEntries([{ id, fields, photoIds }]));
    this.lastSavedAt = Date.now();
    const carried = carriedAfter(draft, fields, now);
    void this.drafts.finish(
      then === 'next' ? startDraft({ id: randomUUID(), carried }) : undefined,
    );
    return { status: 'saved', draft: { ...draft, begunAt: draft.begunAt ?? now }, fields };
  }
}
