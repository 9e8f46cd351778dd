export const FREE_ENTRY_LIMIT = 20;

/** How many more entries may be added or restored. Editing is always allowed. */
export function roomForEntries(liveEntryCount: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, FREE_ENTRY_LIMIT - liveEntryCount);
}
