import { and, eq, inArray } from 'drizzle-orm';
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

export async function advanceHead(tx: Database, userId: string, seq: number): Promise<Head> {
  const head = { seq, token: randomBytes(9).toString('base64url') };
  await tx.update(syncHeads).set(head).where(eq(syncHeads.userId, userId));
  await tx.insert(syncHistory).values({ userId, ...head });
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
    const seqs = earlier.map((one) => Number(MARK.exec(one)?.[1] ?? 0));
    const known = await db
      .select()
      .from(syncHistory)
      .where(and(eq(syncHistory.userId, userId), inArray(syncHistory.seq, seqs)));
    if (!earlier.every((one) => known.map(markOf).includes(one))) return undefined;
  }
  return Number(cursor[1]);
}
