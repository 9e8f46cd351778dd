import type { PullReply } from '@spotting/core/wire/sync';
import { afterPull } from './absorb';
import { acceptHistory } from './history';
import { overlap } from './overlap';
import { locatePhotos, withPhotoNews } from './photoNews';
import { entryBatchSize } from './requestSize';
import type { SyncContext } from './syncContext';

/** An entry can be on several pages, and the last has the latest news of its photos. */
function missingAfter(pages: PullReply[]): Set<string> {
  const missing = new Set<string>();
  for (const { entries, missingPhotoIds = [] } of pages) {
    if (missing.size > 0) for (const id of entries.flatMap((it) => it.photoIds)) missing.delete(id);
    for (const id of missingPhotoIds) missing.add(id);
  }
  return missing;
}

export class EntryPuller {
  private readonly pageSize = entryBatchSize();

  constructor(private readonly context: SyncContext) {}

  /** Downloads everything written since the cursor. */
  async pull(): Promise<void> {
    const { logbook, onProgress, onHeadway } = this.context;
    const unstored: PullReply[] = [];
    let received = 0;
    let unstoredCount = 0;
    const sizeBefore = logbook.size;
    // Pages keep coming during a long write. Its failure is thrown where it is next awaited.
    let storing = Promise.resolve();
    const startStoring = async () => {
      await storing;
      storing = this.store(unstored.splice(0));
      storing.catch(() => undefined);
    };
    try {
      let page: PullReply | undefined = await this.fetch(logbook.position.cursor);
      while (page) {
        await acceptHistory(this.context, page);
        if (page.entries.length > 0) onHeadway();
        unstored.push(page);
        received += page.entries.length;
        unstoredCount += page.entries.length;
        onProgress({ task: 'restore', done: received, total: received + page.remaining });

        // A page touches every bucket. Storing only when that doubles the logbook keeps a large
        // restore linear.
        const isDue = unstoredCount >= sizeBefore + received - unstoredCount;
        if (isDue) unstoredCount = 0;
        page = await overlap(
          page.hasMore ? this.fetch(page.cursor) : undefined,
          isDue ? startStoring() : undefined,
        );
      }
    } finally {
      await storing;
      await this.store(unstored);
    }
  }

  private fetch(since: string | undefined): Promise<PullReply> {
    const { entriesApi, logbook } = this.context;
    const { mark } = logbook.position;
    return this.pageSize.fit(Infinity, (limit) => entriesApi.pull({ since, mark, limit }));
  }

  /** Entries first and the cursor last, so that a kill between them only repeats a download. */
  private async store(pages: PullReply[]): Promise<void> {
    const { logbook, photoFiles } = this.context;
    const cursor = pages.at(-1)?.cursor;
    if (cursor === undefined || cursor === logbook.position.cursor) return;
    const news = await locatePhotos(photoFiles, missingAfter(pages));
    await logbook.update(
      pages.flatMap((page) => page.entries),
      (current, held) => withPhotoNews(afterPull(current, held), news),
    );
    await logbook.savePosition({ cursor });
  }
}
