import { entryOf, type Entry } from '@spotting/core/entry/entry';
import { chosenCoverOf, withCoverFirst } from '@spotting/core/sync/cover';
import { isContentLost, isCoverLost } from '@spotting/core/sync/lostEdits';
import type { LocalEntry } from './localEntry';

/** The entry as it stands, then as each change that lost would have it. All hold every photo. */
export function offersOf(entry: LocalEntry): Entry[] {
  const kept = entryOf(entry);
  const lost = (entry.lostEdits ?? []).map((version) => ({
    ...(isContentLost(version, kept) ? version : kept),
    updatedAt: version.updatedAt,
    coverChoices: version.coverChoices,
    photoIds: withCoverFirst(
      kept.photoIds,
      isCoverLost(version, kept) ? chosenCoverOf(version) : undefined,
    ),
  }));
  const needsLiveOffer = kept.unseenPhotos && lost.every((version) => version.deletedAt);
  return needsLiveOffer ? [kept, ...lost, { ...kept, deletedAt: undefined }] : [kept, ...lost];
}
