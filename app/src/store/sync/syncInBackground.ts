import { reportAs } from '../../services/diagnostics/reportFailure';
import { pause } from '../../utils/pause';
import { useLogbook } from '../logbookStore';
import { loadPreferences } from '../preferencesStore';
import { checkNetwork, startApp } from '../startApp';
import { syncNow, useSyncStatus } from './syncStore';

/** The next chance may be hours away, so one dropped connection does not end this one. */
const TRIES = 3;
const BETWEEN_TRIES_MS = 3000;

/**
 * One background run, which needs no screen: entries, photos and the sync tasks. `launch` is the
 * app's own start. Resolves to whether the server was reached.
 */
export async function syncInBackground(launch: Promise<void>): Promise<boolean> {
  await launch;
  if (useLogbook.getState().phase === 'failed') await startApp();
  if (useLogbook.getState().phase === 'failed') return false;
  await loadPreferences().catch(reportAs('reading the settings'));
  await checkNetwork();
  for (let tries = 1; ; tries++) {
    await syncNow();
    const isOffline = useSyncStatus.getState().state === 'offline';
    if (!isOffline || tries === TRIES) return !isOffline;
    await pause(BETWEEN_TRIES_MS);
  }
}
