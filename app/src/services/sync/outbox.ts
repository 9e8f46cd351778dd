import {
  backupStateOf,
  hasConflict,
  missingPhotoCountOf,
  type LocalEntry,
} from '../logbook/localEntry';
import type { Logbook } from '../logbook/logbook';

function include(ids: Set<string>, id: string, included: unknown): void {
  if (included) ids.add(id);
  else ids.delete(id);
}

/** Which records still need the server or the user. It mirrors the flags stored in them. */
export class Outbox {
  readonly pending = new Set<string>();
  readonly withUnsentPhotos = new Set<string>();
  readonly failed = new Set<string>();
  readonly conflicted = new Set<string>();
  unsentPhotoCount = 0;
  missingPhotoCount = 0;

  constructor(logbook: Logbook) {
    logbook.forEach((entry) => {
      if (hasConflict(entry) || backupStateOf(entry) !== 'backedUp') this.follow(undefined, entry);
    });
    logbook.subscribe((changes) => {
      for (const { before, after } of changes) this.follow(before, after);
    });
  }

  private follow(before: LocalEntry | undefined, after: LocalEntry): void {
    include(this.pending, after.id, after.syncState === 'pending');
    include(this.withUnsentPhotos, after.id, after.unsentPhotoIds);
    include(this.failed, after.id, backupStateOf(after) === 'failed');
    include(this.conflicted, after.id, hasConflict(after));
    this.missingPhotoCount +=
      missingPhotoCountOf(after) - (before ? missingPhotoCountOf(before) : 0);
    this.unsentPhotoCount +=
      (after.unsentPhotoIds?.length ?? 0) - (before?.unsentPhotoIds?.length ?? 0);
  }
}
