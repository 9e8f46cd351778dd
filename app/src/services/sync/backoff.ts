const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 120_000;

/** Doubles with each failure in a row. The jitter keeps phones from all coming back together. */
export function backoffMs(failures: number, random: number, longestMs = LONGEST_WAIT_MS): number {
  const ceiling = Math.min(longestMs, FIRST_WAIT_MS * 2 ** failures);
  return ceiling * (0.5 + random / 2);
}
