import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  /** The SQLSTATE. */
  code?: string;
  constraint?: string;
}

/** The database's own error. Drizzle's wrapper quotes the query's values, so it is never logged. */
export const driverErrorOf = (error: unknown): DriverError | undefined =>
  error instanceof DrizzleQueryError ? error.cause : undefined;
