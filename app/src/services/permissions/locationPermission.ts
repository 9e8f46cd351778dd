import type { Position } from '@spotting/core/map/sphere';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { reportFailure } from '../diagnostics/reportFailure';

const RECENT_MS = 10 * 60_000;

/**
 * Where the phone is, or undefined if the user says no or it cannot tell. Someone who has refused
 * is asked again only with `askAgain`.
 */
export async function findPhone({
  askAgain,
}: {
  askAgain: boolean;
}): Promise<Position | undefined> {
  try {
    const known = await getForegroundPermissionsAsync();
    const shouldAsk = !known.granted && (askAgain || known.status === 'undetermined');
    const { granted } = shouldAsk ? await requestForegroundPermissionsAsync() : known;
    if (!granted) return undefined;
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await getCurrentPositionAsync({ mayShowUserSettingsDialog: askAgain }));
    return { lat: coords.latitude, lon: coords.longitude };
  } catch (error) {
    // Location is switched off, or there is no fix.
    reportFailure('find the position', error);
    return undefined;
  }
}
