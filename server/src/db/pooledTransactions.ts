import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { DRIZZLE_OPTIONS, type Database } from './database';
import { driverErrorOf, LOCK_TIMED_OUT } from './driverError';

/** How long a copy may hold a transaction open and say nothing. */
export const SILENCE_SECONDS = 15;

/**
 * PostgreSQL's own time-outs miss a client that froze part-way through sending a statement or
 * reading its result, so whoever meets its locks ends it.
 */
const END_FROZEN_TRANSACTIONS = sql`
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = current_user
    and application_name = current_setting('application_name')
    and xact_start is not null and wait_event_type = 'Client'
    and state_change < now() - make_interval(secs => ${SILENCE_SECONDS})`;

/** Drizzle's own never gives a connection back to the pool when `begin` fails on it. */
export function withPooledTransactions(pool: pg.Pool): Database {
  const db: Database = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    try {
      const connection: Database = drizzle({ client, ...DRIZZLE_OPTIONS });
      const result = await connection.transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      const cause = driverErrorOf(error);
      // After a failed query the connection's state is unknown, so it is closed.
      client.release(cause);
      if (cause?.code === LOCK_TIMED_OUT) await db.execute(END_FROZEN_TRANSACTIONS);
      throw error;
    }
  };
  return db;
}
