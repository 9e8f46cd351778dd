import { randomUUID } from 'expo-crypto';
import { isApiFailure } from '../api/apiError';
import { connection } from '../api/connection';
import { reportFailure } from '../services/diagnostics/reportFailure';
import { DraftShelf, releaseDrafts } from '../services/editor/draftShelf';
import { moveTracking } from '../services/fleets/storedTracking';
import { openLogbook, type LogbookHost, type OpenLogbook } from '../services/logbook/openLogbook';
import { releaseLogbook } from '../services/logbook/releaseLogbook';
import { photoFiles } from '../services/photos/photoFiles';
import { countLeftByFreeAccount, forgetAccount } from '../services/session/leftLogbooks';
import { deviceStorage } from '../services/storage/deviceStorage';
import { oneAtATime } from '../utils/oneAtATime';
import { dropErasedDrafts } from './editor/dropErasedDrafts';
import { adoptHomeAirport, releaseHomeAirport } from './homeAirportStore';
import { useLogbook } from './logbookStore';
import { photosMustWait } from './sync/networkStore';
import { dropSession, getIsPro, onTokenRefused, useSession } from './sessionStore';
import { refreshSyncStatus } from './sync/syncStore';
import { runSyncTask, runSyncTasks } from './sync/syncTasks';

// Keeps the open logbook that of whoever is signed in.

const host: LogbookHost = {
  storage: deviceStorage,
  photoFiles,
  connection,
  now: () => Date.now(),
  newId: randomUUID,
  credentials() {
    const { user, token } = useSession.getState();
    return user && token ? { userId: user.id, token, isPro: getIsPro() } : undefined;
  },
  onUnauthorized: onTokenRefused,
  photosMustWait,
  onSyncActivity({ running, error }) {
    refreshSyncStatus();
    // The cached entitlement is out of date.
    if (!running && isApiFailure(error, 'needsPro')) void runSyncTask('session');
    // The round may have brought entries whose photos are to be kept.
    if (!running && !error) void runSyncTask('photos');
  },
};

const inTurn = oneAtATime();

/** Closes the open logbook, runs `meanwhile`, and opens the one that the session calls for. */
function switchLogbook(meanwhile?: () => Promise<void>): Promise<void> {
  return inTurn(async () => {
    const { open, phase } = useLogbook.getState();
    const isCurrent = phase === 'ready' && open?.userId === useSession.getState().user?.id;
    if (isCurrent && !meanwhile) return;
    useLogbook.setState({ phase: phase === 'ready' ? 'switching' : 'loading', entries: [] });
    await open?.close();
    try {
      await meanwhile?.();
    } finally {
      await openForSession();
    }
  });
}

export function reportLoadFailure(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  useLogbook.setState({ phase: 'failed', error: message, entries: [] });
}

/** At once, or they would wait for whoever signs in next. Tracked fleets go with their sync task. */
async function adoptBelongings(userId: string): Promise<void> {
  await DraftShelf.open(userId);
  await adoptHomeAirport();
}

/** None of this is a reason to keep the logbook shut. */
async function prepareFor(open: OpenLogbook): Promise<void> {
  useLogbook.setState({ leftBehind: 0 });
  try {
    if (open.userId) await adoptBelongings(open.userId);
    else useLogbook.setState({ leftBehind: await countLeftByFreeAccount() });
    await dropErasedDrafts(open);
  } catch (error) {
    reportFailure('switch accounts', error);
  }
}

async function openForSession(): Promise<void> {
  const open = await openLogbook(host, useSession.getState().user?.id).catch(reportLoadFailure);
  if (!open) return;
  await prepareFor(open);
  const publish = () => {
    useLogbook.setState({ phase: 'ready', error: undefined, open, entries: open.index.entries });
    refreshSyncStatus();
  };
  open.logbook.subscribe(() => {
    const shown = useLogbook.getState();
    if (shown.phase === 'ready' && shown.open === open) publish();
  });
  publish();
  open.engine?.start();
  void runSyncTasks();
}

/** Resolves once the logbook of whoever is signed in is open, or has failed to open. */
export const followSession = (): Promise<void> => switchLogbook();

interface Choice {
  keepEntries: boolean;
}

/** What is kept goes to the signed-out logbook, and so on into an account that is signed in. */
async function release(userId: string, choice: Choice): Promise<void> {
  await releaseDrafts(photoFiles, userId, choice);
  await releaseLogbook(host, userId, choice);
  if (choice.keepEntries) await moveTracking(userId, undefined);
  await forgetAccount(userId, choice);
}

/** For the status `accountGone`: signs out, keeping the entries as the signed-out logbook or not. */
export function leaveGoneAccount(choice: Choice): Promise<void> {
  const userId = useSession.getState().user?.id;
  return switchLogbook(async () => {
    if (userId) await release(userId, choice);
    await releaseHomeAirport(choice.keepEntries);
    await dropSession();
  });
}

/** Moves the logbook that another account left on this phone into the open one, or erases it. */
export const releaseLeftLogbook = (userId: string, choice: Choice): Promise<void> =>
  switchLogbook(() => release(userId, choice));
