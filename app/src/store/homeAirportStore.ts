import { changePreferences, loadPreferences, usePreferences } from './preferencesStore';
import { changeProfile, useSession } from './sessionStore';
import { runSyncTask } from './sync/syncTasks';

/** The choice made on this phone, if it counts for whoever is signed in. */
function unsentChoice() {
  const { unsentHome } = usePreferences.getState();
  return unsentHome?.userId === useSession.getState().user?.id ? unsentHome : undefined;
}

/** The home airport's ICAO code. It works signed out and offline. */
export function getHomeAirport(): string | undefined {
  const choice = unsentChoice();
  return choice ? (choice.icao ?? undefined) : useSession.getState().user?.homeAirportIcao;
}

export function useHomeAirport(): string | undefined {
  useSession(getHomeAirport);
  return usePreferences(getHomeAirport);
}

export async function sendHomeAirport(): Promise<void> {
  const choice = unsentChoice();
  if (!choice || useSession.getState().status !== 'signedIn') return;
  await changeProfile({ homeAirportIcao: choice.icao });
  if (choice === usePreferences.getState().unsentHome) {
    await changePreferences({ unsentHome: undefined });
  }
}

/** Resolves once it is kept on the phone. The account gets it when the server can be reached. */
export async function setHomeAirport(icao: string | null): Promise<void> {
  await changePreferences({ unsentHome: { icao, userId: useSession.getState().user?.id } });
  void runSyncTask('homeAirport');
}

/** An account takes over the airport that was chosen signed out, unless it has its own. */
export async function adoptHomeAirport(): Promise<void> {
  await loadPreferences();
  const { unsentHome } = usePreferences.getState();
  const { user } = useSession.getState();
  if (!user || !unsentHome || unsentHome.userId) return;
  const adopted = user.homeAirportIcao ? undefined : { ...unsentHome, userId: user.id };
  await changePreferences({ unsentHome: adopted });
}

/** The airport of an account that no longer exists goes the way of its entries. */
export async function releaseHomeAirport(isKept: boolean): Promise<void> {
  const icao = isKept ? getHomeAirport() : undefined;
  if (icao || unsentChoice()) await changePreferences({ unsentHome: icao ? { icao } : undefined });
}
