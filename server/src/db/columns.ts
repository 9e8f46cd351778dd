import { timestamp } from 'drizzle-orm/pg-core';

/** A point in time, read as a `Date`. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
