import { setTimeout as sleep } from 'node:timers/promises';
import { registrationKey } from '@spotting/core/entry/registration';
import type { LiveFlight } from '@spotting/core/wire/live';
import { inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { fleetAircraft } from '../fleets/tables';
import { CALL_OFFSETS, callSource } from './aeroDataBox';
import { flightsOf } from './sourceRows';

/** The source gives a type as loose text and an airline by its brand. A fleet list knows better. */
async function withFleetDetails(db: Database, flights: LiveFlight[]): Promise<LiveFlight[]> {
  const keyOf = ({ registration = '' }: LiveFlight) => registrationKey(registration);
  const listed = await db
    .select()
    .from(fleetAircraft)
    .where(inArray(fleetAircraft.registrationKey, [...new Set(flights.map(keyOf))]));
  const byKey = new Map(listed.map((aircraft) => [aircraft.registrationKey, aircraft]));

  return flights.map((flight) => {
    const aircraft = byKey.get(keyOf(flight));
    if (!aircraft) return flight;
    return {
      ...flight,
      airlineId: aircraft.airlineId,
      airlineName: undefined,
      typeCode: aircraft.aircraftTypeCode,
      registration: aircraft.registrationDisplay,
    };
  });
}

/** Asks the source for an airport's flights, making each call at its booked instant. */
export async function fetchBoard({ db, now, settings }: Context, icao: string, turns: number[]) {
  const replies = [];
  for (const [index, offset] of CALL_OFFSETS.entries()) {
    await sleep(Math.max(0, (turns[index] ?? 0) - now().getTime()));
    replies.push(await callSource(settings, icao, offset));
  }
  return withFleetDetails(db, flightsOf(replies));
}
