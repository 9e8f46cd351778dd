import { backupStateOf, isPastRestoring } from './localEntry';
import type { Logbook } from './logbook';

/** All that a user would miss of a logbook. */
export interface LogbookContents {
  entries: number;
  recentlyDeleted: number;
  drafts: number;
  /** How many of `entries` are on this phone only, in whole or in part. */
  notBackedUp: number;
}

export function contentsOf(
  logbook: Logbook,
  drafts: readonly unknown[],
  now: number,
): LogbookContents {
  const contents = { entries: 0, recentlyDeleted: 0, drafts: drafts.length, notBackedUp: 0 };
  logbook.forEach((entry) => {
    if (isPastRestoring(entry, now)) return;
    contents[entry.deletedAt ? 'recentlyDeleted' : 'entries']++;
    if (!entry.deletedAt && backupStateOf(entry) !== 'backedUp') contents.notBackedUp++;
  });
  return contents;
}
