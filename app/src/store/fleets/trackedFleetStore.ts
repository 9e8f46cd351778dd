import { latestChoices, trackedAirlineIds, withChoice } from '@spotting/core/fleets/tracking';
import type { TrackingChoice } from '@spotting/core/wire/fleets';
import { create } from 'zustand';
import { fleetsApi } from '../../api/fleets';
import { readTracking, storedTracking } from '../../services/fleets/storedTracking';
import { oneAtATime } from '../../utils/oneAtATime';
import { apiFor, useSession } from '../sessionStore';
import { runSyncTask } from '../sync/syncTasks';

const useTracking = create<{ userId?: string; airlineIds: readonly string[] }>(() => ({
  airlineIds: [],
}));

const NONE: readonly string[] = [];
const currentUserId = () => useSession.getState().user?.id;

export function useTrackedAirlineIds(): readonly string[] {
  const userId = useSession((session) => session.user?.id);
  return useTracking((state) => (state.userId === userId ? state.airlineIds : NONE));
}

const inTurn = oneAtATime();

/** Shows a change only once it is stored. */
function update(userId: string | undefined, change?: (held: TrackingChoice[]) => TrackingChoice[]) {
  return inTurn(async () => {
    // Otherwise a late reply would take over the stars of whoever uses the phone now.
    if (userId !== currentUserId()) return [];
    const held = await readTracking(userId);
    const choices = change?.(held) ?? held;
    if (change) await storedTracking(userId).write(choices);
    useTracking.setState({ userId, airlineIds: trackedAirlineIds(choices) });
    return choices;
  });
}

/** Sends every choice each time: there are at most 48, and so nothing needs marking as sent. */
export async function syncTrackedFleets(): Promise<void> {
  const userId = currentUserId();
  const choices = await update(userId);
  if (!userId || userId !== currentUserId() || !useSession.getState().token) return;
  const reply = await fleetsApi(apiFor(userId)).track(choices);
  await update(userId, (held) => latestChoices([...held, ...reply.choices]));
}

/** Rejects if the choice could not be stored. If it cannot be sent now, the next sync sends it. */
export async function setFleetTracked(airlineId: string, tracked: boolean): Promise<void> {
  await update(currentUserId(), (held) => withChoice(held, { airlineId, tracked }, Date.now()));
  void runSyncTask('trackedFleets');
}
