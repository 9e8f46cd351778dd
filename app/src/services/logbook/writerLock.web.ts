const LOCK_NAME = 'spotting-logbook-writer';

const forever = () => new Promise<never>(() => undefined);

/** Resolves once this tab may write, which it then may until it is closed. */
export async function becomeOnlyWriter(onWaiting: () => void): Promise<void> {
  if (!navigator.locks) {
    throw new Error('A browser can keep the logbook safe only over HTTPS or on localhost.');
  }
  const { held = [] } = await navigator.locks.query();
  if (held.some((lock) => lock.name === LOCK_NAME)) onWaiting();
  await new Promise<void>((granted, failed) => {
    navigator.locks
      .request(LOCK_NAME, () => {
        granted();
        return forever();
      })
      .catch(failed);
  });
  // Asks the browser not to evict the logbook when the disk runs low.
  void navigator.storage.persist();
}
