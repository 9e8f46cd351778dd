import { lte, max, min, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Routes } from '../http/routes';
import { countSomePushes } from './countPushes';
import { tallyChanges } from './tables';

const LOOK_EVERY_MS = 1000;
/** An account that pushed this lately may be in a first backup, which counting would slow. */
const QUIET_MS = 3000;
const LONGEST_WAIT_MS = 20_000;

/** Counts a part for each account that is due, and says whether any has more. */
export async function countDueAccounts({ db, now, log }: Context, stop?: AbortSignal) {
  const ago = (ms: number) => new Date(now().getTime() - ms).toISOString();
  const { userId, pushedAt } = tallyChanges;
  const due = await db
    .select({ userId })
    .from(tallyChanges)
    .groupBy(userId)
    .having(or(lte(max(pushedAt), ago(QUIET_MS)), lte(min(pushedAt), ago(LONGEST_WAIT_MS))));

  let hasMore = false;
  for (const account of due) {
    if (stop?.aborted) return false;
    try {
      if (await countSomePushes(db, account.userId)) hasMore = true;
    } catch (error) {
      log.error(error, `The pushes of account ${account.userId} could not be counted.`);
    }
  }
  return hasMore;
}

/** A reader counts its own pushes. This brings in everyone else's. */
export const countInBackground: Routes = (app, context) => {
  let counting: Promise<void> | undefined;
  // What is left at a stop stays in the database, for another copy or the next start.
  const stop = new AbortController();
  const countAll = async () => {
    while (await countDueAccounts(context, stop.signal));
  };
  const timer = setInterval(() => {
    counting ??= countAll()
      .catch((error: unknown) => app.log.error(error))
      .finally(() => (counting = undefined));
  }, LOOK_EVERY_MS).unref();

  app.addHook('onClose', async () => {
    clearInterval(timer);
    stop.abort();
    await counting;
  });
};
