import type { RegisterReading } from '@spotting/core/register/readRegisterFile';
import type { RegisterInfo } from '@spotting/core/wire/register';
import { and, eq, sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { aircraftRegisters as registers } from './tables';

const inUse = eq(registers.stage, 'in-use');

export async function readRegisterInfo(db: Database): Promise<RegisterInfo | undefined> {
  const { version, aircraftCount, credit, loadedAt } = registers;
  const [row] = await db
    .select({ version, aircraftCount, credit, loadedAt })
    .from(registers)
    .where(inUse);
  return row && { ...row, loadedAt: row.loadedAt.toISOString() };
}

export async function readPackedRegister(db: Database) {
  const { version, packed } = registers;
  const [row] = await db.select({ version, packed }).from(registers).where(inUse);
  return row;
}

/** Takes the place of any earlier preview, and gives the version to apply. */
export async function keepPreview({ db, now }: Context, reading: RegisterReading): Promise<string> {
  const packed = JSON.stringify(reading.packed);
  const version = createHash('sha256').update(packed).digest('hex').slice(0, 32);
  const row = {
    version,
    aircraftCount: reading.aircraftCount,
    credit: '',
    loadedAt: now(),
    packed,
  };
  await db
    .insert(registers)
    .values({ stage: 'previewed', ...row })
    .onConflictDoUpdate({ target: registers.stage, set: { ...row, packed: sql`excluded.packed` } });
  return version;
}

const stale = (message: string) => new HttpError(409, 'invalid_request', message);

/** `seen` is the version that the operator's page showed in use, or empty for none. */
async function dropInUse(tx: Database, seen: string): Promise<void> {
  await tx.execute(sql`lock table ${registers} in exclusive mode`);
  const [dropped] = await tx
    .delete(registers)
    .where(inUse)
    .returning({ version: registers.version });
  if ((dropped?.version ?? '') !== seen) {
    throw stale('The register has changed since you opened that page. Look at it again.');
  }
}

export const applyPreview = (
  { db, now }: Context,
  { version, seen, credit }: Record<'version' | 'seen' | 'credit', string>,
): Promise<void> =>
  db.transaction(async (tx) => {
    await dropInUse(tx, seen);
    const applied = await tx
      .update(registers)
      .set({ stage: 'in-use', credit, loadedAt: now() })
      .where(and(eq(registers.stage, 'previewed'), eq(registers.version, version)))
      .returning({ version: registers.version });
    if (applied.length === 0) {
      throw stale('Another file has been previewed since. Choose yours again.');
    }
  });

export const removeRegister = (db: Database, seen: string): Promise<void> =>
  db.transaction((tx) => dropInUse(tx, seen));
