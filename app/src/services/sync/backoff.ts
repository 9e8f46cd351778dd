import { ApiError } from '../../api/apiError';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 120_000;
const LONGEST_SENDING_WAIT_MS = 15_000;
const LONGEST_OFFLINE_WAIT_MS = 3000;

/** Short while there is something to send, and shortest on a dead link, which costs no server. */
export function longestWaitMs(error: unknown, hasSomethingToSend: boolean): number {
  if (!hasSomethingToSend) return LONGEST_WAIT_MS;
  const isOffline = error instanceof ApiError && error.isOffline;
  return isOffline ? LONGEST_OFFLINE_WAIT_MS : LONGEST_SENDING_WAIT_MS;
}

/** Doubles with each failure in a row. The jitter keeps phones from all coming back together. */
export function backoffMs(failures: number, random: number, longestMs = LONGEST_WAIT_MS): number {
  const ceiling = Math.min(longestMs, FIRST_WAIT_MS * 2 ** failures);
  return ceiling * (0.5 + random / 2);
}
