import { and, eq, inArray, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Database } from '../db/database';
import { syncHeads, syncHistory } from './tables';

/** A point in an account's history. The random token tells it from the same count in another. */
export interface Head {
  seq: number;
  token: string;
}

const BEGINNING: Head = { seq: 0, token: 'start' };
const MARK = /^(\d{1,15})\.([\w-]+)$/;
const CURSOR = /^(\d{1,15})\.(.+)$/;
const headColumns = { seq: syncHeads.seq, token: syncHeads.token };

/** A phone that last synced before all of these is told to start over, which loses nothing. */
export const RUNS_KEPT = 1000;
/** Short, in case a whole machine is put back, with this memory in it. */
const LONGEST_RUN_MS = 10 * 60_000;

const lastWritten = new Map<string, Head>();
let runsBegan = 0;

function lastWrittenFor(userId: string): Head | undefined {
  if (Math.abs(Date.now() - runsBegan) > LONGEST_RUN_MS) {
    lastWritten.clear();
    runsBegan = Date.now();
  }
  return lastWritten.get(userId);
}

export const markOf = ({ seq, token }: Head) => `${seq}.${token}`;

/** How far a phone has read, and in which history. */
export const cursorOf = (readUpTo: number, head: Head) => `${readUpTo}.${markOf(head)}`;

export async function readHead(db: Database, userId: string): Promise<Head> {
  const [head] = await db.select(headColumns).from(syncHeads).where(eq(syncHeads.userId, userId));
  return head ?? BEGINNING;
}

/** Makes every other writer of this account wait for the end of the transaction. */
export async function lockHead(tx: Database, userId: string): Promise<Head> {
  const [head] = await tx
    .insert(syncHeads)
    .values({ userId, ...BEGINNING })
    .onConflictDoUpdate({ target: syncHeads.userId, set: { userId } })
    .returning(headColumns);
  return head as Head;
}

/**
 * One row of the history stands for a run of heads with the same token. A copy goes on with its run
 * only if the row is where it left it, which it never is after a restore that lost any of the run.
 */
export async function advanceHead(tx: Database, userId: string, seq: number): Promise<Head> {
  const isOwn = eq(syncHistory.userId, userId);
  const last = lastWrittenFor(userId);
  const [extended] = last
    ? await tx
        .update(syncHistory)
        .set({ seq })
        .where(and(isOwn, eq(syncHistory.seq, last.seq), eq(syncHistory.token, last.token)))
        .returning({ seq: syncHistory.seq, token: syncHistory.token })
    : [];
  const head = extended ?? { seq, token: randomBytes(9).toString('base64url') };
  lastWritten.set(userId, head);
  await tx.update(syncHeads).set(head).where(eq(syncHeads.userId, userId));
  if (extended) return head;

  await tx.insert(syncHistory).values({ userId, ...head });
  await tx.execute(sql`
    delete from sync_history where user_id = ${userId} and seq <= (
      select seq from sync_history where user_id = ${userId}
      order by seq desc offset ${RUNS_KEPT} limit 1)`);
  return head;
}

/** How far the phone has read, or undefined if its cursor or mark is not from this history. */
export async function locate(
  db: Database,
  userId: string,
  head: Head,
  { since, mark }: { since?: string | null; mark?: string | null },
): Promise<number | undefined> {
  const cursor = CURSOR.exec(since || cursorOf(0, BEGINNING));
  if (!cursor) return undefined;

  const claimed = [cursor[2] as string, mark || markOf(BEGINNING)];
  const earlier = claimed.filter((one) => one !== markOf(head) && one !== markOf(BEGINNING));
  if (earlier.length > 0) {
    const marks = earlier.map((one) => MARK.exec(one) ?? []);
    const tokens = marks.map(([, , token = '']) => token);
    const runs = await db
      .select()
      .from(syncHistory)
      .where(and(eq(syncHistory.userId, userId), inArray(syncHistory.token, tokens)));
    const isKnown = marks.every(([, seq, token]) =>
      runs.some((run) => run.token === token && run.seq >= Number(seq)),
    );
    if (!isKnown) return undefined;
  }
  return Number(cursor[1]);
}
