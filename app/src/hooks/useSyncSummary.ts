import { STAND_IN_USER_ID } from '../api/standIn/standInUserId';
import { t } from '../i18n/t';
import type { SyncState } from '../services/sync/syncStatus';
import { useSession } from '../store/sessionStore';
import { useSyncStatus } from '../store/sync/syncStore';

export type ShownSyncState = SyncState | 'standIn';

const LOOKS = {
  signedOut: { icon: 'mobile-alt', tone: 'neutral' },
  needsSignIn: { icon: 'user-lock', tone: 'accent' },
  needsPro: { icon: 'lock', tone: 'neutral' },
  offline: { icon: 'wifi', tone: 'accent' },
  failed: { icon: 'exclamation-triangle', tone: 'error' },
  syncing: { icon: 'sync-alt', tone: 'info' },
  waiting: { icon: 'clock', tone: 'info' },
  waitingForWifi: { icon: 'wifi', tone: 'info' },
  photosMissing: { icon: 'image', tone: 'accent' },
  backedUp: { icon: 'check-circle', tone: 'success' },
  standIn: { icon: 'flask', tone: 'accent' },
} as const satisfies Record<ShownSyncState, unknown>;

/** The sync status, with the words, icon and tone that show it. */
export function useSyncSummary() {
  const status = useSyncStatus();
  const isStandIn = useSession(({ user }) => user?.id === STAND_IN_USER_ID);
  const state: ShownSyncState = isStandIn && status.state === 'backedUp' ? 'standIn' : status.state;
  return { ...status, state, ...LOOKS[state], title: t(`sync.state.${state}`) };
}

export type SyncSummary = ReturnType<typeof useSyncSummary>;
