import { useIsFocused } from '@react-navigation/native';
import { liveWindowAt } from '@spotting/core/live/liveWindow';
import { LIVE_NOT_CONFIGURED } from '@spotting/core/wire/live';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { ApiError, isApiFailure } from '../../api/apiError';
import { liveApi } from '../../api/live';
import {
  isCurrent,
  KEEP_BOARD_MS,
  keptBoard,
  readKeptBoard,
  type Board,
} from '../../services/live/keptBoard';
import { useHomeAirport } from '../../store/homeAirportStore';
import { useNetwork } from '../../store/networkStore';
import { api } from '../../store/sessionStore';

const REFRESH_MS = 2 * 60_000;

export type LiveProblem = 'offline' | 'unavailable' | 'notConfigured';

function problemOf(error: Error | null): LiveProblem | undefined {
  if (!error) return undefined;
  if (isApiFailure(error, 'unreachable')) return 'offline';
  const code = error instanceof ApiError && error.details.code;
  return code === LIVE_NOT_CONFIGURED ? 'notConfigured' : 'unavailable';
}

async function loadBoard(icao: string): Promise<Board> {
  const flights = await liveApi(api).flights(icao, liveWindowAt(Date.now()));
  const board = { icao, flights, receivedAt: Date.now() };
  keptBoard.write(board).catch(console.warn);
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

/** The flights of the chosen airport, or else of the one seen last, or else of the home airport. */
export function useLiveBoard(chosenIcao: string | undefined) {
  const online = useNetwork((network) => network.online);
  const home = useHomeAirport();
  const isFocused = useIsFocused();
  const kept = useQuery({ queryKey: ['keptBoard'], queryFn: readKeptBoard });
  const icao = chosenIcao ?? (kept.isPending ? undefined : (kept.data?.icao ?? home));

  const query = useQuery({
    queryKey: ['live', icao],
    queryFn: () => loadBoard(icao ?? ''),
    enabled: icao !== undefined && online && isFocused,
    staleTime: REFRESH_MS,
    refetchInterval: REFRESH_MS,
    refetchOnWindowFocus: true,
  });
  const keptHere = kept.data && kept.data.icao === icao ? kept.data : undefined;

  return {
    icao,
    board: useWhileCurrent(query.data ?? keptHere),
    problem: online ? problemOf(query.isFetching ? null : query.error) : 'offline',
    isStarting: kept.isPending,
    isFetching: query.isFetching,
    refresh: () => void query.refetch(),
  };
}
