import { checkServerAddress } from '../api/checkServerAddress';
import { connection } from '../api/connection';
import { becomeOnlyWriter } from '../services/logbook/writerLock';
import { endQueuedSessions } from '../services/session/endingSessions';
import { watchSyncTriggers } from '../services/sync/syncTriggers';
import { deliverPurchases } from './account/billingStore';
import { followSession, reportLoadFailure } from './activeLogbook';
import { refreshBadges, watchBadges } from './badges/badgeStore';
import { refreshFleets } from './fleets/fleetStore';
import { syncTrackedFleets } from './fleets/trackedFleetStore';
import { sendHomeAirport } from './homeAirportStore';
import { useLogbook } from './logbookStore';
import { keepAllPhotos } from './photos/photoSpace';
import { openBuiltInRegisters, refreshRegisters } from './registerStore';
import { getIsPro, loadSession, renewSession, useSession } from './sessionStore';
import { useNetwork } from './sync/networkStore';
import { refreshSyncStatus, syncNow } from './sync/syncStore';
import { runSyncTasks, setSyncTasks, type SyncTasks } from './sync/syncTasks';

const SYNC_TASKS: Required<SyncTasks> = {
  session: renewSession,
  signOuts: endQueuedSessions,
  purchases: deliverPurchases,
  homeAirport: sendHomeAirport,
  fleets: refreshFleets,
  register: refreshRegisters,
  trackedFleets: syncTrackedFleets,
  badges: refreshBadges,
  photos: keepAllPhotos,
};

const SYNC_TASKS_EVERY_MS = 5 * 60_000;

function watchSession(): void {
  let wasPro = getIsPro();
  useSession.subscribe((session, previous) => {
    const gainedPro = getIsPro() && !wasPro;
    wasPro = getIsPro();
    if (session.user?.id !== previous.user?.id) return void followSession();
    refreshSyncStatus();
    if (gainedPro || (session.token && !previous.token)) void syncNow();
  });
}

let isOnlyWriter = false;
let isWatching = false;
let askForNetwork: (() => Promise<void>) | undefined;

/** An app that was suspended may have missed a change of network. */
export const checkNetwork = async () => askForNetwork?.();

/** Call at launch, and again to retry when the logbook's phase is `failed`. Never rejects. */
export async function startApp(): Promise<void> {
  // At once, since a browser has to fetch them while it still has a connection.
  void openBuiltInRegisters();
  try {
    checkServerAddress(connection);
    if (!isOnlyWriter)
      await becomeOnlyWriter(() => useLogbook.setState({ phase: 'openElsewhere' }));
    isOnlyWriter = true;
    await loadSession();
  } catch (error) {
    return reportLoadFailure(error);
  }

  if (!isWatching) {
    isWatching = true;
    setSyncTasks(SYNC_TASKS);
    watchSession();
    watchBadges();
    askForNetwork = watchSyncTriggers({
      onChanceToSync: () => void syncNow(),
      onLeaving: () => void useLogbook.getState().open?.engine?.syncNow(),
      onConnectivity: useNetwork.setState,
    });
    setInterval(() => void runSyncTasks(), SYNC_TASKS_EVERY_MS);
  }
  await followSession();
}
