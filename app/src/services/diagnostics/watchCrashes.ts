import { pause } from '../../utils/pause';
import { logFailure } from './failureLog';

/** A fatal error ends the app, which waits this long at most for the log to be written. */
const LAST_WRITE_MS = 1000;

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
}

export function watchCrashes(): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const deadline = pause(LAST_WRITE_MS);
    void Promise.race([logFailure('crash', error), deadline]).then(() => handle(error, isFatal));
  });

  // There is one tracker, and a development build's own shows these on screen.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => void logFailure('unhandled rejection', error),
  });
}
