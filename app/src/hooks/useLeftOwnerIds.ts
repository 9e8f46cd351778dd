import { useQuery } from '@tanstack/react-query';
import { leftOwnerIds } from '../services/session/leftLogbooks';
import { useSession } from '../store/sessionStore';

/** The accounts that signed out and left a logbook on this phone. */
export function useLeftOwnerIds() {
  const userId = useSession(({ user }) => user?.id);
  return useQuery({ queryKey: ['leftOwners', userId], queryFn: () => leftOwnerIds(userId) });
}
