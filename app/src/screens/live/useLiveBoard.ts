import { liveWindowAt } from '@spotting/core/live/liveWindow';
import { LIVE_NOT_CONFIGURED } from '@spotting/core/wire/live';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { ApiError, isApiFailure } from '../../api/apiError';
import { liveApi } from '../../api/live';
import { useServerQuery } from '../../hooks/useServerQuery';
import { reportAs } from '../../services/diagnostics/reportFailure';
import {
  isCurrent,
  KEEP_BOARD_MS,
  keptBoard,
  readKeptBoard,
  type Board,
} from '../../services/live/keptBoard';
import { api } from '../../store/sessionStore';
import { useNetwork } from '../../store/sync/networkStore';
import { useLiveAirport } from './useLiveAirport';

const REFRESH_MS = 2 * 60_000;

export type LiveProblem = 'offline' | 'unavailable' | 'notConfigured';

function problemOf(error: Error | null): LiveProblem | undefined {
  if (!error) return undefined;
  if (isApiFailure(error, 'unreachable')) return 'offline';
  const code = error instanceof ApiError && error.details.code;
  return code === LIVE_NOT_CONFIGURED ? 'notConfigured' : 'unavailable';
}

async function loadBoard(userId: string, icao: string): Promise<Board> {
  const flights = await liveApi(api).flights(icao, liveWindowAt(Date.now()));
  const board = { userId, icao, flights, receivedAt: Date.now() };
  keptBoard.write(board).catch(reportAs('keeping live flights'));
  return board;
}

/** The board, until it is five minutes old. */
function useWhileCurrent(board: Board | undefined): Board | undefined {
  const subscribe = useCallback(
    (onExpiry: () => void) => {
      const left = (board?.receivedAt ?? 0) + KEEP_BOARD_MS - Date.now();
      // A timer may fire a moment early.
      const timer = left > 0 ? setTimeout(onExpiry, left + 100) : undefined;
      return () => clearTimeout(timer);
    },
    [board],
  );
  return useSyncExternalStore(subscribe, () => (board && isCurrent(board) ? board : undefined));
}

export function useLiveBoard(userId: string) {
  const online = useNetwork((network) => network.online);
  const kept = useQuery({
    queryKey: ['keptBoard', userId],
    queryFn: () => readKeptBoard(userId),
    // Read once each time that Live opens: later on, the board in memory is the newer.
    gcTime: 0,
    staleTime: Infinity,
  });
  const airport = useLiveAirport(kept.data?.icao);
  const icao = kept.isPending ? undefined : airport.icao;

  const query = useServerQuery(['live', icao], () => loadBoard(userId, icao ?? ''), {
    enabled: icao !== undefined,
    staleTime: REFRESH_MS,
    refreshEveryMs: REFRESH_MS,
  });
  const keptHere = kept.data && kept.data.icao === icao ? kept.data : undefined;

  return {
    icao,
    choose: airport.choose,
    board: useWhileCurrent(query.data ?? keptHere),
    problem: online ? problemOf(query.error) : 'offline',
    isStarting: kept.isPending,
    isFetching: query.isFetching,
    refresh: query.retry,
  };
}
