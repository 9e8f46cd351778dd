type Listener = (what: string, error: unknown) => void;

let listener: Listener | undefined;

/** The app hands failures to its log. Services run without one in Node. */
export function listenForFailures(next: Listener): void {
  listener = next;
}

/** For work that has no screen to fail on. `what` names the work, and holds nothing of the user's. */
export function reportFailure(what: string, error: unknown): void {
  console.warn(what, error);
  listener?.(what, error);
}

/** For `.catch(reportAs('store the draft'))`. */
export const reportAs = (what: string) => (error: unknown) => reportFailure(what, error);
