import { registrationKey } from '@spotting/core/entry/registration';
import { combineLookups, type ListedAircraft } from '@spotting/core/register/aircraftLookup';
import type { LiveFlight } from '@spotting/core/wire/live';
import { inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import { fleetAircraft } from '../fleets/tables';
import { allRegisters } from '../register/loadedRegister';

const keyOf = ({ registration = '' }: LiveFlight) => registrationKey(registration);

/** A model-compiled series is not believed against the type that the source states. */
function registeredAs({ typeCode }: LiveFlight, [aircraft, another]: ListedAircraft[]) {
  const isDoubted =
    aircraft?.source === 'model-compiled' && typeCode && typeCode !== aircraft.aircraftTypeCode;
  return another || isDoubted ? undefined : aircraft;
}

/** The source gives a type as loose text and an airline by its brand. A list or register knows better. */
export async function withAircraftDetails(
  db: Database,
  flights: LiveFlight[],
): Promise<LiveFlight[]> {
  const listed = await db
    .select()
    .from(fleetAircraft)
    .where(inArray(fleetAircraft.registrationKey, [...new Set(flights.map(keyOf))]));
  const byKey = new Map(listed.map((aircraft) => [aircraft.registrationKey, aircraft]));
  const registers = combineLookups(await allRegisters(db));

  return flights.map((flight) => {
    const aircraft =
      byKey.get(keyOf(flight)) ?? registeredAs(flight, registers.find(keyOf(flight)));
    if (!aircraft) return flight;
    return {
      ...flight,
      ...(aircraft.airlineId && { airlineId: aircraft.airlineId, airlineName: undefined }),
      typeCode: aircraft.aircraftTypeCode,
      registration: aircraft.registrationDisplay,
    };
  });
}
