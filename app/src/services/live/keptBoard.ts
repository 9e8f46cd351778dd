import { liveFlightsSchema } from '@spotting/core/wire/live';
import { z } from 'zod';
import { storedValue } from '../storage/storedValue';

export const KEEP_BOARD_MS = 5 * 60_000;

const boardSchema = z.object({
  /** Absent from what the first release kept. */
  userId: z.string().optional(),
  icao: z.string(),
  receivedAt: z.number(),
  flights: liveFlightsSchema,
});

export type Board = z.infer<typeof boardSchema>;

/** The last result, for when the next call fails. */
export const keptBoard = storedValue('live/last', boardSchema);

export const isCurrent = ({ receivedAt }: Board): boolean =>
  Math.abs(Date.now() - receivedAt) < KEEP_BOARD_MS;

/** The account's own. Once its flights are too old they are erased, and only the airport is kept. */
export async function readKeptBoard(userId: string): Promise<Board | null> {
  const board = await keptBoard.read();
  if (!board) return null;
  const isOwn = (board.userId ?? userId) === userId;
  if (isCurrent(board)) return isOwn ? board : null;
  const emptied = { userId, ...board, receivedAt: 0, flights: [] };
  await keptBoard.write(emptied);
  return isOwn ? emptied : null;
}
