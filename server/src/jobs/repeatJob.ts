import type { FastifyInstance } from 'fastify';

/**
 * Runs `job` at start and then by the clock, never twice at once. A failure is logged. Closing the
 * server aborts `stop` and waits, so a job leaves what is undone in the database for its next run.
 */
export function repeatJob(
  app: Pick<FastifyInstance, 'addHook' | 'log'>,
  everyMs: number,
  job: (stop: AbortSignal) => Promise<unknown>,
): void {
  const stop = new AbortController();
  let running: Promise<unknown> | undefined;
  function run() {
    running ??= job(stop.signal)
      .catch((error: unknown) => app.log.error(error, 'A background job failed.'))
      .finally(() => (running = undefined));
  }
  const timer = setInterval(run, everyMs).unref();
  run();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    stop.abort();
    await running;
  });
}
