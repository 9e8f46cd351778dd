import type { HistoryFields } from '@spotting/core/wire/sync';
import { queued } from '../logbook/localEntry';
import type { Logbook } from '../logbook/logbook';
import type { SyncContext } from './syncContext';

// Smaller differences are the reply's time on the way, not a wrong clock.
const CLOCK_TOLERANCE_MS = 5000;

/** The server was restored from an older copy, and may lack what it once acknowledged. */
export class ServerWentBack extends Error {}

/**
 * Call this before storing anything that a reply says. The mark is written first so that, wherever
 * the app is killed, nothing counts as backed up beyond the mark that the server will check.
 */
export async function acceptHistory(context: SyncContext, reply: HistoryFields): Promise<void> {
  if (reply.reset) throw new ServerWentBack('The server was restored from an older copy.');
  const { logbook, now } = context;
  const offset = reply.serverTime - now();
  const drift = Math.abs(offset - (logbook.position.clockOffsetMs ?? 0));
  if (drift > CLOCK_TOLERANCE_MS) await logbook.savePosition({ clockOffsetMs: offset });
  if (reply.mark !== logbook.position.mark) await logbook.savePosition({ mark: reply.mark });
}

/** Queues everything again. The old position goes last, so a kill only repeats the reset. */
export async function startOver(logbook: Logbook): Promise<void> {
  await logbook.update(logbook.filter(), (current) =>
    current?.syncState === 'synced' ? queued(current, current) : current,
  );
  await logbook.savePosition({ cursor: undefined, mark: undefined });
}
