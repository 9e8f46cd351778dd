import { liveFlightsSchema } from '@spotting/core/wire/live';
import { z } from 'zod';
import { storedValue } from '../storage/storedValue';

export const KEEP_BOARD_MS = 5 * 60_000;

const boardSchema = z.object({
  icao: z.string(),
  receivedAt: z.number(),
  flights: liveFlightsSchema,
});

export type Board = z.infer<typeof boardSchema>;

/** The last result, for when the next call fails. */
export const keptBoard = storedValue('live/last', boardSchema);

export const isCurrent = ({ receivedAt }: Board): boolean =>
  Math.abs(Date.now() - receivedAt) < KEEP_BOARD_MS;

/** Once its flights are too old they are erased, and only the airport is remembered. */
export async function readKeptBoard(): Promise<Board | null> {
  const board = await keptBoard.read();
  if (!board || isCurrent(board)) return board ?? null;
  const emptied = { ...board, receivedAt: 0, flights: [] };
  await keptBoard.write(emptied);
  return emptied;
}
