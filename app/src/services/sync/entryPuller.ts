import type { PullReply } from '@spotting/core/wire/sync';
import { afterPull } from './absorb';
import { BatchSize } from './batchSize';
import { acceptHistory } from './history';
import { overlap } from './overlap';
import type { SyncContext } from './syncContext';

const LARGEST_PAGE = 5000;

export class EntryPuller {
  private readonly pageSize = new BatchSize(LARGEST_PAGE);

  constructor(private readonly context: SyncContext) {}

  /** Downloads everything written since the cursor. */
  async pull(): Promise<void> {
    const { logbook, onProgress } = this.context;
    const unstored: PullReply[] = [];
    let received = 0;
    let unstoredCount = 0;
    try {
      let page: PullReply | undefined = await this.fetch(logbook.position.cursor);
      while (page) {
        await acceptHistory(this.context, page);
        unstored.push(page);
        received += page.entries.length;
        unstoredCount += page.entries.length;
        onProgress({ task: 'restore', done: received, total: received + page.remaining });

        // A page touches every bucket. Storing only when that doubles the logbook keeps a large
        // restore linear.
        const isDue = unstoredCount >= logbook.size;
        if (isDue) unstoredCount = 0;
        page = await overlap(
          page.hasMore ? this.fetch(page.cursor) : undefined,
          isDue ? this.store(unstored.splice(0)) : undefined,
        );
      }
    } finally {
      await this.store(unstored);
    }
  }

  private fetch(since: string | undefined): Promise<PullReply> {
    const { entriesApi, logbook } = this.context;
    const query = { since, mark: logbook.position.mark, limit: this.pageSize.current };
    return this.pageSize.adaptTo(entriesApi.pull(query));
  }

  /** Entries first and the cursor last, so that a kill between them only repeats a download. */
  private async store(pages: PullReply[]): Promise<void> {
    const { logbook } = this.context;
    const cursor = pages.at(-1)?.cursor;
    if (cursor === undefined || cursor === logbook.position.cursor) return;
    await logbook.update(
      pages.flatMap((page) => page.entries),
      afterPull,
    );
    await logbook.savePosition({ cursor });
  }
}
