import { lte, max, min, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Routes } from '../http/routes';
import { repeatJob } from '../jobs/repeatJob';
import { workThrough } from '../jobs/workThrough';
import { countSomePushes } from './countPushes';
import { isDue } from './dueChanges';
import { tallyChanges } from './tables';

const LOOK_EVERY_MS = 1000;
/** An account that pushed this lately may be in a first backup, which counting would slow. */
const QUIET_MS = 3000;
const LONGEST_WAIT_MS = 20_000;

/** Counts a part for each account that is due, and says whether any has more. */
export async function countDueAccounts(context: Context, stop?: AbortSignal) {
  const { db, now } = context;
  const ago = (ms: number) => new Date(now().getTime() - ms).toISOString();
  const { userId, pushedAt } = tallyChanges;
  const due = await db
    .select({ userId })
    .from(tallyChanges)
    .where(isDue(now()))
    .groupBy(userId)
    .having(or(lte(max(pushedAt), ago(QUIET_MS)), lte(min(pushedAt), ago(LONGEST_WAIT_MS))));

  let hasMore = false;
  await workThrough(context, due, stop, async (account) => {
    if (await countSomePushes(context, account.userId)) hasMore = true;
  });
  return hasMore;
}

/** A reader counts its own pushes. This brings in everyone else's. */
export const countInBackground: Routes = (app, context) =>
  // What is left at a stop stays in the database, for another copy or the next start.
  repeatJob(app, LOOK_EVERY_MS, async (stop) => {
    while (await countDueAccounts(context, stop));
  });
