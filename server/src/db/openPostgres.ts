import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../startupError';
import { DRIZZLE_OPTIONS, type Database, type OpenDatabase } from './database';
import { SILENCE_SECONDS, withPooledTransactions } from './pooledTransactions';

const CONNECT_TIMEOUT_MS = 30_000;
const STATEMENT_SECONDS = 60;

// Statements and not start-up parameters, which a pooler would refuse.
const SESSION_SETTINGS = `
  set application_name = 'aircraft-spotting-logbook';
  set lock_timeout = '5s';
  set statement_timeout = '${STATEMENT_SECONDS}s';
  set idle_in_transaction_session_timeout = '${SILENCE_SECONDS}s'`;

/** On a connection of its own with no time-outs, since a migration may take long. */
async function migrateAndPrepare(client: pg.Client, prepare: (db: Database) => Promise<void>) {
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}.`);
  });
  try {
    // Copies that start together take turns. The lock ends with this connection.
    await client.query(`select pg_advisory_lock(hashtext('migrate and seed'))`);
    const exclusive = drizzle({ client, ...DRIZZLE_OPTIONS });
    await migrate(exclusive, { migrationsFolder: MIGRATIONS_DIR });
    await prepare(exclusive);
  } finally {
    await client.end();
  }
}

export async function openPostgres(
  url: string,
  prepare: (db: Database) => Promise<void>,
  onConnectionLost: (error: Error) => void,
): Promise<OpenDatabase> {
  const address = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  // Unheard, an error on a connection ends the process. The pool replaces the connection itself.
  await migrateAndPrepare(new pg.Client(address).on('error', onConnectionLost), prepare);

  const pool = new pg.Pool({
    ...address,
    // For a database that has gone silent, and so will never report its own time-out.
    query_timeout: (STATEMENT_SECONDS + 5) * 1000,
    onConnect: (client) => client.on('error', onConnectionLost).query(SESSION_SETTINGS),
  }).on('error', onConnectionLost);
  return { db: withPooledTransactions(pool), close: () => pool.end() };
}
