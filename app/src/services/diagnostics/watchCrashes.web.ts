import { logFailure } from './failureLog';

export function watchCrashes(): void {
  addEventListener('error', ({ error }) => void logFailure('crash', error));
  addEventListener(
    'unhandledrejection',
    ({ reason }) => void logFailure('unhandled rejection', reason),
  );
}
