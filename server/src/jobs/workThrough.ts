import type { Context } from '../context';

/** Does a job for each item in turn. One that fails is logged, and holds up none of the others. */
export async function workThrough<Item>(
  { log }: Context,
  items: Item[],
  stop: AbortSignal | undefined,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const item of items) {
    if (stop?.aborted) return;
    await work(item).catch((error: unknown) =>
      log.error(error, `A background job failed for ${JSON.stringify(item)}.`),
    );
  }
}
