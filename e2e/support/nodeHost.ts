import type { LogbookHost } from '../../app/src/services/logbook/openLogbook';
import { memoryPhotoFiles } from './memoryPhotoFiles';
import { MemoryStorage } from './memoryStorage';
import { seededRandom } from './seededRandom';

let hostsMade = 0;

/** A new phone for `openLogbook`, signed in as Pro when given an account. */
export function nodeHost(
  baseUrl = '',
  account?: { id: string; token: string },
  overrides: Partial<LogbookHost> = {},
): LogbookHost {
  return {
    storage: new MemoryStorage(),
    photoFiles: memoryPhotoFiles(),
    connection: { baseUrl },
    now: Date.now,
    newId: seededRandom(-++hostsMade).uuid,
    credentials: () => account && { userId: account.id, token: account.token, isPro: true },
    onUnauthorized: () => undefined,
    onSyncActivity: () => undefined,
    ...overrides,
  };
}
