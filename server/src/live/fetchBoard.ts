import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { CALL_OFFSETS, callSource } from './aeroDataBox';
import { withAircraftDetails } from './aircraftDetails';
import { flightsOf } from './sourceRows';

/** Asks the source for an airport's flights, making each call at its booked instant. */
export async function fetchBoard({ db, now, settings }: Context, icao: string, turns: number[]) {
  const replies = [];
  for (const [index, offset] of CALL_OFFSETS.entries()) {
    await sleep(Math.max(0, (turns[index] ?? 0) - now().getTime()));
    replies.push(await callSource(settings, icao, offset));
  }
  return withAircraftDetails(db, flightsOf(replies));
}
