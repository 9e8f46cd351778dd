import { sql } from 'drizzle-orm';
import type { Database } from '../src/db/database';

const TABLES = ['entries', 'sync_heads', 'sync_history', 'photos'];

/** Copies one account's synced rows, and returns the way to put that copy back. */
export async function backUpAccount(server: { db: Database }, userId: string) {
  const copies = await server.db.transaction(async (tx) => {
    await tx.execute(sql`select from sync_heads where user_id = ${userId} for update`);
    const rows: string[] = [];
    for (const table of TABLES) {
      const copied = await tx.execute<{ rows: string }>(sql`
        select coalesce(json_agg(t), '[]')::text as rows
        from ${sql.identifier(table)} t where user_id = ${userId}`);
      rows.push(copied.rows[0].rows);
    }
    return rows;
  });
  return () =>
    server.db.transaction(async (tx) => {
      for (const [index, name] of TABLES.entries()) {
        const table = sql.identifier(name);
        await tx.execute(sql`delete from ${table} where user_id = ${userId}`);
        await tx.execute(sql`
          insert into ${table}
          select * from json_populate_recordset(null::${table}, ${copies[index]}::text::json)`);
      }
    });
}
