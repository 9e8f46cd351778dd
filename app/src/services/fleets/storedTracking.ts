import { latestChoices } from '@spotting/core/fleets/tracking';
import { trackingChoiceSchema, type TrackingChoice } from '@spotting/core/wire/fleets';
import { z } from 'zod';
import { SIGNED_OUT_OWNER } from '../logbook/logbook';
import { storedValue } from '../storage/storedValue';

const choicesSchema = z.array(trackingChoiceSchema);

export const storedTracking = (userId: string | undefined) =>
  storedValue(`fleets/tracked/${userId ?? SIGNED_OUT_OWNER}`, choicesSchema);

/** Gives one owner's stars to another, who never loses one to them. Resolves to all that `to` has. */
export async function moveTracking(from: string | undefined, to: string | undefined) {
  const own = (await storedTracking(to).read()) ?? [];
  const moved = from !== to && (await storedTracking(from).read());
  if (!moved) return own;

  const choices = latestChoices([...own, ...moved.filter(({ tracked }) => tracked)]);
  await storedTracking(to).write(choices);
  await storedTracking(from).erase();
  return choices;
}

/** An account takes over the stars that were set signed out. */
export const readTracking = (userId: string | undefined): Promise<TrackingChoice[]> =>
  moveTracking(undefined, userId);
