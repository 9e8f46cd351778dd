import type { Entry } from '@spotting/core/entry/entry';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { textArray, uuidArray } from '../db/arrays';
import type { Database } from '../db/database';
import { entries } from './tables';

const MAX_PAGE_BYTES = 8 * 1024 * 1024;

export async function readEntries(db: Database, userId: string, ids: string[]) {
  // A subquery and not a join, so that it is one index probe an id.
  const { rows } = await db.execute<{ json: string | null }>(sql`
    select string_agg((select json from entries where user_id = ${userId} and id = wanted), ',') as json
    from unnest(${uuidArray(ids)}) as wanted`);
  const found: Entry[] = JSON.parse(`[${rows[0]?.json ?? ''}]`);
  return new Map(found.map((entry) => [entry.id, entry]));
}

/** Numbers the rows from `afterSeq + 1`. The caller holds the lock on the account's head. */
export async function writeEntries(
  tx: Database,
  userId: string,
  afterSeq: number,
  versions: Entry[],
): Promise<void> {
  const ids = uuidArray(versions.map((entry) => entry.id));
  const texts = textArray(versions.map((entry) => JSON.stringify(entry)));
  await tx.execute(sql`
    insert into entries (user_id, id, seq, json)
    select ${userId}, id, ${afterSeq} + place, json
    from unnest(${ids}, ${texts}) with ordinality as written (id, json, place)
    on conflict (user_id, id) do update set seq = excluded.seq, json = excluded.json`);
}

/** For the transaction that deletes the account, which holds the lock on its head. */
export async function deleteEntries(tx: Database, userId: string): Promise<void> {
  await tx.delete(entries).where(eq(entries.userId, userId));
}

export async function hasEntriesBetween(db: Database, userId: string, after: number, upTo: number) {
  if (after >= upTo) return false;
  const found = await db
    .select({ seq: entries.seq })
    .from(entries)
    .where(and(eq(entries.userId, userId), gt(entries.seq, after), lte(entries.seq, upTo)))
    .orderBy(entries.seq)
    .limit(1);
  return found.length > 0;
}

/** The next entries in counter order, as the text of a JSON array. */
export async function readPage(
  db: Database,
  userId: string,
  { after, upTo, limit }: { after: number; upTo: number; limit: number },
): Promise<{ json: string; lastSeq: number }> {
  if (after >= upTo) return { json: '[]', lastSeq: upTo };
  const { rows } = await db.execute<{ json: string | null; last: string | null }>(sql`
    select string_agg(json, ',') as json, max(seq)::text as last
    from (
      select seq, json, sum(octet_length(json)) over (order by seq rows unbounded preceding) as bytes
      from entries
      where user_id = ${userId} and seq > ${after} and seq <= ${upTo}
      order by seq
      limit ${limit}
    ) as page
    where bytes <= ${MAX_PAGE_BYTES}`);
  return { json: `[${rows[0]?.json ?? ''}]`, lastSeq: Number(rows[0]?.last ?? upTo) };
}
