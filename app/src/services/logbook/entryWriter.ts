import { fieldsOf, unlessEmpty, type Entry } from '@spotting/core/entry/entry';
import type { EntryFields, EveryField } from '@spotting/core/entry/fields';
import { coverChoiceOf } from '@spotting/core/sync/cover';
import {
  createEntry,
  erasedVersion,
  nextVersion,
  type Author,
  type Edit,
  type NewEntry,
} from '@spotting/core/sync/edit';
import { lostEditsAmong } from '@spotting/core/sync/lostEdits';
import { editFromForm } from '@spotting/core/sync/rebase';
import { revisionOf } from '@spotting/core/sync/revisions';
import { sameContent, sameIds } from '@spotting/core/sync/versions';
import { backupStateOf, queued, versionsOf, type LocalEntry } from './localEntry';
import type { Logbook } from './logbook';

type OnProgress = (share: number) => void;

/** Something to do to an entry as it stands. In `fields`, an undefined value empties the field. */
export interface Change extends Pick<Edit, 'deleted' | 'addPhotoIds' | 'removePhotoIds'> {
  id: string;
  fields?: Partial<EveryField>;
}

/** The record of `next`, which keeps on offer whatever that overwrote unseen. */
function recordOf(next: Entry, current: LocalEntry, rivals = versionsOf(current)): LocalEntry {
  const added = next.photoIds.filter((id) => !current.photoIds.includes(id));
  return { ...queued(next, current, added), lostEdits: unlessEmpty(lostEditsAmong(rivals, next)) };
}

/** What a user does to entries. Each call resolves once its change is stored and queued. */
export class EntryWriter {
  private readonly author: Author;

  constructor(
    private readonly logbook: Logbook,
    device: Author,
  ) {
    this.author = { ...device, now: () => device.now() + (logbook.position.clockOffsetMs ?? 0) };
  }

  /** Adding an id that is already there does nothing, so a repeated save saves once. */
  add(entries: readonly NewEntry[], onProgress?: OnProgress): Promise<void> {
    // One stamp for all, or entries of one minute would be listed in the order of their buckets.
    const stamp = this.author.now();
    const author = { ...this.author, now: () => stamp };
    return this.logbook.update(
      entries,
      (current, entry) => current ?? queued(createEntry(entry, author), undefined, entry.photoIds),
      onProgress,
    );
  }

  /** `opened` is the version that the editor started from; a sync may have replaced it since. */
  edit(opened: Entry, fields: EntryFields, photoIds: string[]): Promise<void> {
    return this.revise([opened], (current) =>
      this.apply(current, editFromForm(opened, { fields, photoIds }, current)),
    );
  }

  /** A change that is already made does nothing, and neither does one to an erased entry. */
  change(changes: readonly Change[], onProgress?: OnProgress): Promise<void> {
    return this.revise(
      changes,
      (current, change) => {
        const fields = { ...fieldsOf(current), ...change.fields } as EntryFields;
        return current.erased ? current : this.apply(current, { ...change, fields });
      },
      onProgress,
    );
  }

  setDeleted(ids: readonly string[], deleted: boolean, onProgress?: OnProgress): Promise<void> {
    return this.change(
      ids.map((id) => ({ id, deleted })),
      onProgress,
    );
  }

  /** Deletes for good. An entry that a sync has brought back since it was shown is left alone. */
  erase(shown: readonly LocalEntry[]): Promise<void> {
    return this.revise(shown, (current, seen) =>
      current.deletedAt
        ? recordOf(erasedVersion(current, versionsOf(seen), this.author), current)
        : current,
    );
  }

  /** Ends a conflict on every phone, with the content and cover of `chosen`. Resolves to its undo. */
  async resolveConflict(shown: LocalEntry, chosen: Entry): Promise<() => Promise<void>> {
    const offered = versionsOf(shown);
    let made: Entry = shown;
    await this.revise([shown], (current) => {
      made = nextVersion(current, choosing(chosen, offered), this.author);
      return recordOf(made, current);
    });

    // The undo has seen the choice itself, but not the lost edits behind it, so they are lost again.
    const choice = {
      revisions: [revisionOf(made) ?? []].flat(),
      coverChoices: [coverChoiceOf(made) ?? []].flat(),
    };
    const edit = choosing(shown, [shown, choice]);
    return () =>
      this.revise([shown], (current) => {
        const reopened = nextVersion(current, edit, this.author);
        if (shown.unseenPhotos) reopened.unseenPhotos = true;
        return recordOf(reopened, current, [...offered, ...versionsOf(current)]);
      });
  }

  /** Queues everything that the server refused once more. */
  retryFailed(): Promise<void> {
    const failed = this.logbook.filter((entry) => backupStateOf(entry) === 'failed');
    return this.revise(failed, (current) => queued(current, current));
  }

  private apply(current: LocalEntry, edit: Edit): LocalEntry {
    const next = nextVersion(current, edit, this.author);
    const isSame = sameContent(next, current) && sameIds(next.photoIds, current.photoIds);
    return isSame ? current : recordOf(next, current);
  }

  private revise<Item extends { id: string }>(
    items: readonly Item[],
    change: (current: LocalEntry, item: Item) => LocalEntry,
    onProgress?: OnProgress,
  ): Promise<void> {
    return this.logbook.update(
      items,
      (current, item) => {
        if (!current) throw new Error(`No entry ${item.id} in this logbook.`);
        return change(current, item);
      },
      onProgress,
    );
  }
}

function choosing(chosen: Entry, seen: Pick<Entry, 'revisions' | 'coverChoices'>[]): Edit {
  const [photoId] = chosen.photoIds;
  const coverChoices = seen.flatMap((version) => version.coverChoices ?? []);
  return {
    fields: chosen,
    deleted: Boolean(chosen.deletedAt),
    replaces: seen.flatMap((version) => version.revisions ?? []),
    cover: photoId && coverChoices.length > 0 ? { photoId, replaces: coverChoices } : undefined,
  };
}
