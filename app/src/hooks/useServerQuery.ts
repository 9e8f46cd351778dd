import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { ApiError, isApiFailure } from '../api/apiError';
import { reportAs } from '../services/diagnostics/reportFailure';
import { renewSession, useSession } from '../store/sessionStore';
import { useNetwork } from '../store/sync/networkStore';

/** A weak signal can come back without the system noticing that it had gone. */
const RETRY_UNREACHED_MS = 10_000;

const isUnreached = (error: unknown) => error instanceof ApiError && error.isOffline;

/** Rethrows. If the server says that Pro has ended, the phone learns it first, and locks. */
export async function noticeLostPro(error: unknown): Promise<never> {
  if (isApiFailure(error, 'needsPro')) {
    await renewSession().catch(reportAs('session'));
  }
  throw error;
}

interface Options<Data> extends Pick<UseQueryOptions<Data>, 'placeholderData' | 'staleTime'> {
  enabled?: boolean;
  refreshEveryMs?: number;
}

/**
 * What the server holds for the signed-in account. It is read again when its screen is shown, the
 * app comes to the front, the connection returns or the user signs in again.
 */
export function useServerQuery<Data>(
  key: unknown[],
  load: () => Promise<Data>,
  { enabled = true, refreshEveryMs, ...options }: Options<Data> = {},
) {
  const online = useNetwork((network) => network.online);
  const isFocused = useIsFocused();
  const userId = useSession(({ user }) => user?.id);
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const query = useQuery({
    ...options,
    queryKey: [...key, userId],
    queryFn: () => load().catch(noticeLostPro),
    enabled: enabled && isSignedIn && isFocused,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) =>
      online && (isUnreached(state.error) ? RETRY_UNREACHED_MS : (refreshEveryMs ?? false)),
  });
  const error = query.isFetching ? null : query.error;
  return {
    data: query.data,
    error,
    isOffline: !online || isUnreached(error),
    isFetching: query.isFetching,
    retry: () => void query.refetch(),
  };
}
