import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  /** The SQLSTATE. */
  code?: string;
  constraint?: string;
}

/** The database's own error. Drizzle's wrapper quotes the query's values, so it is never logged. */
export const driverErrorOf = (error: unknown): DriverError | undefined =>
  error instanceof DrizzleQueryError ? error.cause : undefined;

export const LOCK_TIMED_OUT = '55P03';

/** A lost connection, a deadlock, a lack of resources, a time-out or a shutdown. */
const PASSING_STATES = /^(08|25P03|40|53|55P03|57)/;

/** Whether the same request may well succeed shortly. A fault of the link has no severity. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = driverErrorOf(error);
  return cause !== undefined && (!('severity' in cause) || PASSING_STATES.test(cause.code ?? ''));
}
