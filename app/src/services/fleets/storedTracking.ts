import { latestChoices } from '@spotting/core/fleets/tracking';
import { trackingChoiceSchema, type TrackingChoice } from '@spotting/core/wire/fleets';
import { z } from 'zod';
import { storedValue } from '../storage/storedValue';

const choicesSchema = z.array(trackingChoiceSchema);

export const storedTracking = (userId: string | undefined) =>
  storedValue(`fleets/tracked/${userId ?? 'signed-out'}`, choicesSchema);

/** An account takes over the stars that were set signed out, but never loses one to them. */
export async function readTracking(userId: string | undefined): Promise<TrackingChoice[]> {
  const own = (await storedTracking(userId).read()) ?? [];
  const signedOut = userId && (await storedTracking(undefined).read());
  if (!signedOut) return own;

  const adopted = latestChoices([...own, ...signedOut.filter(({ tracked }) => tracked)]);
  await storedTracking(userId).write(adopted);
  await storedTracking(undefined).erase();
  return adopted;
}
