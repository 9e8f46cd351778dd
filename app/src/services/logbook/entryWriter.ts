import { entryOf, unlessEmpty, type Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import { createEntry, nextVersion, type Author, type NewEntry } from '@spotting/core/sync/edit';
import { mergeEntries, sameContent, sameIds } from '@spotting/core/sync/merge';
import { lostEditsAmong } from '@spotting/core/sync/revisions';
import { backupStateOf, queued, type LocalEntry } from './localEntry';
import type { Logbook } from './logbook';

type OnProgress = (share: number) => void;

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
    return this.logbook.update(
      entries,
      (current, entry) =>
        current ?? queued(createEntry(entry, this.author), undefined, entry.photoIds),
      onProgress,
    );
  }

  /** `opened` is the version that the editor started from; a sync may have replaced it since. */
  edit(opened: Entry, fields: EntryFields, photoIds: string[]): Promise<void> {
    const fieldsChanged = !sameContent({ ...fields, deletedAt: opened.deletedAt }, opened);
    if (!fieldsChanged && sameIds(photoIds, opened.photoIds)) return Promise.resolve();
    const added = photoIds.filter((id) => !opened.photoIds.includes(id));
    const removed = opened.photoIds.filter((id) => !photoIds.includes(id));

    return this.revise([opened], (current) => {
      const edit = fieldsChanged ? { fields, deleted: false, seen: [opened] } : {};
      const edited = mergeEntries(entryOf(current), {
        ...nextVersion(current, edit, this.author),
        photoIds,
        removedPhotoIds: unlessEmpty(removed),
      });
      const lostEdits = lostEditsAmong([...(current.lostEdits ?? []), entryOf(current)], edited);
      return { ...queued(edited, current, added), lostEdits: unlessEmpty(lostEdits) };
    });
  }

  setDeleted(ids: readonly string[], deleted: boolean, onProgress?: OnProgress): Promise<void> {
    return this.revise(
      ids.map((id) => ({ id })),
      (current) =>
        Boolean(current.deletedAt) === deleted
          ? current
          : queued(nextVersion(current, { deleted }, this.author), current),
      onProgress,
    );
  }

  /** Ends a conflict with `chosen`, the entry itself or one of its lost edits, on every phone. */
  resolveConflict(shown: LocalEntry, chosen: Entry): Promise<void> {
    const seen = [...(shown.lostEdits ?? []), shown];
    const edit = { fields: chosen, deleted: Boolean(chosen.deletedAt), seen };
    return this.revise([shown], (current) => {
      const resolved = nextVersion(current, edit, this.author);
      const lostEdits = lostEditsAmong([...(current.lostEdits ?? []), entryOf(current)], resolved);
      return { ...queued(resolved, current), lostEdits: unlessEmpty(lostEdits) };
    });
  }

  /** Queues everything that the server refused once more. */
  retryFailed(): Promise<void> {
    const failed = this.logbook.filter((entry) => backupStateOf(entry) === 'failed');
    return this.revise(failed, (current) => queued(current, current));
  }

  private revise(
    items: readonly { id: string }[],
    change: (current: LocalEntry) => LocalEntry,
    onProgress?: OnProgress,
  ): Promise<void> {
    return this.logbook.update(
      items,
      (current, { id }) => {
        if (!current) throw new Error(`No entry ${id} in this logbook.`);
        return change(current);
      },
      onProgress,
    );
  }
}
