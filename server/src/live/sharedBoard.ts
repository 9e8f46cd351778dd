import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@spotting/core/time/durations';
import type { LiveFlight } from '@spotting/core/wire/live';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../context';
import { CALL_OFFSETS, SourceRefusal } from './aeroDataBox';
import { bookCalls, OverBudget } from './callBudget';
import { fetchBoard } from './fetchBoard';
import { liveUnavailable } from './liveUnavailable';
import { liveBoards } from './tables';

const KEEP_BOARD_MS = 5 * 60_000;
const KEEP_FAILURE_MS = 60_000;
/** Longer than any fetch. If its server copy dies, another takes over after this. */
const KEEP_CLAIM_MS = 30_000;
const LEGALLY_WITHHELD = 451;
const POLL_MS = 250;

export async function dropExpiredBoards({ db, now }: Context): Promise<void> {
  await db.delete(liveBoards).where(lte(liveBoards.expiresAt, now()));
}

/** Claims the fetch of an airport and books its calls. Undefined when another request has it. */
function claimFetch(context: Context, icao: string, userId: string) {
  const now = context.now();
  const expiresAt = new Date(now.getTime() + KEEP_CLAIM_MS);
  return context.db.transaction(async (db) => {
    const [claim] = await db
      .insert(liveBoards)
      .values({ icao, state: 'fetching', expiresAt, flights: [] })
      .onConflictDoNothing()
      .returning({ icao: liveBoards.icao });
    return claim && bookCalls({ ...context, db }, userId, CALL_OFFSETS.length);
  });
}

async function refresh(context: Context, icao: string, userId: string, log: FastifyBaseLogger) {
  const { db, now } = context;
  const storeOutcome = (state: 'ready' | 'failed', keepMs: number, flights: LiveFlight[] = []) =>
    db
      .update(liveBoards)
      .set({ state, flights, expiresAt: new Date(now().getTime() + keepMs) })
      .where(eq(liveBoards.icao, icao));

  await dropExpiredBoards(context);
  const turns = await claimFetch(context, icao, userId).catch((error: unknown) => {
    if (!(error instanceof OverBudget)) throw error;
    log.warn(`Live flights were not fetched: ${error.message} is reached.`);
    throw liveUnavailable();
  });
  if (!turns) return;

  try {
    await storeOutcome('ready', KEEP_BOARD_MS, await fetchBoard(context, icao, turns));
  } catch (error) {
    log.warn(error, `Live flights for ${icao} could not be fetched.`);
    const isWithheld = error instanceof SourceRefusal && error.status === LEGALLY_WITHHELD;
    await storeOutcome('failed', isWithheld ? 24 * HOUR_MS : KEEP_FAILURE_MS);
  }
}

/** An airport's flights. However many users and server copies ask, one of them calls the source. */
export async function sharedBoard(
  context: Context,
  icao: string,
  userId: string,
  log: FastifyBaseLogger,
): Promise<LiveFlight[]> {
  for (let waited = 0; waited < KEEP_CLAIM_MS; waited += POLL_MS) {
    const [board] = await context.db
      .select()
      .from(liveBoards)
      .where(and(eq(liveBoards.icao, icao), gt(liveBoards.expiresAt, context.now())));
    if (board?.state === 'ready') return board.flights;
    if (board?.state === 'failed') break;
    await (board ? sleep(POLL_MS) : refresh(context, icao, userId, log));
  }
  throw liveUnavailable();
}
