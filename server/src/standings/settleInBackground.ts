import type { Routes } from '../http/routes';
import { settleAccounts } from './settle';

/** Long enough that a first backup is over before its counting starts. */
const WAIT_MS = 10_000;

/** Readers settle whatever is waiting. This keeps that little, however long nobody has read. */
export const settleInBackground: Routes = (app, { db, now }) => {
  let settling: Promise<void> | undefined;
  // What is left at a stop stays in the database, for another copy or the next start.
  const stop = new AbortController();
  const timer = setInterval(() => {
    settling ??= settleAccounts(db, new Date(now().getTime() - WAIT_MS), stop.signal)
      .catch((error: unknown) => app.log.error(error))
      .finally(() => (settling = undefined));
  }, WAIT_MS).unref();

  app.addHook('onClose', async () => {
    clearInterval(timer);
    stop.abort();
    await settling;
  });
};
