import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../startupError';
import { DRIZZLE_OPTIONS, type Database, type OpenDatabase } from './database';

const CONNECT_TIMEOUT_MS = 30_000;

export async function openPostgres(
  url: string,
  prepare: (db: Database) => Promise<void>,
  onConnectionLost: (error: Error) => void,
): Promise<OpenDatabase> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, an error on a connection ends the process. The pool replaces the connection itself.
  pool
    .on('error', onConnectionLost)
    .on('connect', (client) => client.on('error', onConnectionLost));

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}.`);
  });
  try {
    // Copies that start together take turns. The lock ends with this connection.
    await client.query(`select pg_advisory_lock(hashtext('migrate and seed'))`);
    const exclusive = drizzle({ client, ...DRIZZLE_OPTIONS });
    await migrate(exclusive, { migrationsFolder: MIGRATIONS_DIR });
    await prepare(exclusive);
  } finally {
    client.release(true);
  }
  return { db: drizzle({ client: pool, ...DRIZZLE_OPTIONS }), close: () => pool.end() };
}
