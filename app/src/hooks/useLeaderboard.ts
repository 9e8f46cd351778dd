import type { LeaderboardTab } from '@spotting/core/wire/leaderboard';
import { useEffect } from 'react';
import { leaderboardApi } from '../api/leaderboard';
import { api } from '../store/sessionStore';
import { useSyncStatus } from '../store/sync/syncStore';
import { queryClient } from './queryClient';
import { useServerQuery } from './useServerQuery';

const leaderboard = leaderboardApi(api);
const readAgain = () => queryClient.invalidateQueries({ queryKey: ['leaderboard'] });

/** Also read again when this phone's entries have all been sent. */
export function useLeaderboard(tab: LeaderboardTab) {
  useEffect(
    () =>
      useSyncStatus.subscribe((now, before) => {
        if (now.waitingEntries === 0 && before.waitingEntries > 0) void readAgain();
      }),
    [],
  );
  return useServerQuery(['leaderboard', tab], () => leaderboard.read(tab));
}

export async function reportName(userId: string): Promise<void> {
  await leaderboard.report(userId);
  await readAgain();
}
