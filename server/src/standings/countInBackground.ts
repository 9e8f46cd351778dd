import type { Routes } from '../http/routes';
import { countAllPushes } from './countPushes';

/** Long enough that a first backup is over before its counting starts. */
const WAIT_MS = 10_000;

/** Readers count whatever is waiting. This keeps that little, however long nobody has read. */
export const countInBackground: Routes = (app, { db, now }) => {
  let counting: Promise<void> | undefined;
  // What is left at a stop stays in the database, for another copy or the next start.
  const stop = new AbortController();
  const timer = setInterval(() => {
    counting ??= countAllPushes(db, new Date(now().getTime() - WAIT_MS), stop.signal)
      .catch((error: unknown) => app.log.error(error))
      .finally(() => (counting = undefined));
  }, WAIT_MS).unref();

  app.addHook('onClose', async () => {
    clearInterval(timer);
    stop.abort();
    await counting;
  });
};
