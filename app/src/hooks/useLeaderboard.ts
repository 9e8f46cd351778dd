import type { LeaderboardTab } from '@spotting/core/wire/leaderboard';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { leaderboardApi } from '../api/leaderboard';
import { useNetwork } from '../store/networkStore';
import { api, useSession } from '../store/sessionStore';
import { useSyncStatus } from '../store/syncStore';

/** Read again when the connection returns, and when this phone's entries have all been sent. */
export function useLeaderboard(tab: LeaderboardTab) {
  const userId = useSession((session) => session.user?.id);
  const query = useQuery({
    queryKey: ['leaderboard', userId, tab],
    queryFn: () => leaderboardApi(api).read(tab),
  });

  const { refetch } = query;
  useEffect(() => {
    const stops = [
      useNetwork.subscribe((now, before) => now.online && !before.online && void refetch()),
      useSyncStatus.subscribe((now, before) => {
        if (now.waitingEntries === 0 && before.waitingEntries > 0) void refetch();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [refetch]);
  return query;
}
