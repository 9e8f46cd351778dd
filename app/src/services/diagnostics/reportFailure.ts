/** For work that has no screen to fail on. `what` names the work, and holds nothing of the user's. */
export function reportFailure(what: string, error: unknown): void {
  console.warn(what, error);
}
