import type { TimeWindow } from '@spotting/core/live/liveWindow';
import type { Airport } from '@spotting/core/reference/records';
import { toObservedAt, wallClockAt } from '@spotting/core/time/observedAt';
import type { LiveFlight } from '@spotting/core/wire/live';
import { starterFleet } from './starterFleets';

const SLOT_MS = 20 * 60_000;
const SLOTS_A_DAY = 72;
/** An odd number of them, so that each airline both arrives and departs. */
const HUBS = [
  ['BAW', 'EGLL'],
  ['DLH', 'EDDF'],
  ['UAE', 'OMDB'],
  ['DAL', 'KATL'],
  ['KLM', 'EHAM'],
  ['SIA', 'WSSS'],
  ['AFR', 'LFPG'],
] as const;
const STAND_IN_HUB = 'KJFK';

/** A made-up timetable, the same every day, flown by aircraft of the starter fleets. */
export function sampleFlights(
  airport: Pick<Airport, 'icao' | 'timeZone'>,
  { from, to }: TimeWindow,
): LiveFlight[] {
  const fleets = HUBS.map(([airlineId, hub]) => ({ hub, fleet: starterFleet(airlineId) }));
  const flights: LiveFlight[] = [];
  for (let slot = Math.ceil(from / SLOT_MS); slot * SLOT_MS <= to; slot++) {
    const turn = slot % SLOTS_A_DAY;
    const { hub, fleet } = fleets[turn % fleets.length] ?? {};
    const aircraft = fleet?.aircraft[(turn * 37) % fleet.aircraft.length];
    if (!fleet || !aircraft) continue;
    flights.push({
      direction: turn % 2 === 0 ? 'departure' : 'arrival',
      time: toObservedAt(wallClockAt(slot * SLOT_MS, airport.timeZone), airport.timeZone),
      flightNumber: `${fleet.airline.iata}${100 + turn * 11}`,
      airlineId: fleet.airline.id,
      otherIcao: hub === airport.icao ? STAND_IN_HUB : hub,
      typeCode: aircraft.aircraftTypeCode,
      registration: aircraft.registrationDisplay,
      isSample: true,
    });
  }
  return flights;
}
