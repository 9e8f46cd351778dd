import type { EntryFields } from '../entry/fields';
import type { LiveFlight } from '../wire/live';

/** What the editor opens with. It uses the route only if the user says that they flew. */
export function fieldsOfFlight(flight: LiveFlight, airportIcao: string): Partial<EntryFields> {
  const isLeaving = flight.direction === 'departure';
  return {
    kind: 'spotted',
    airportIcao,
    observedAt: flight.time,
    flightNumber: flight.flightNumber,
    airlineId: flight.airlineId,
    operatorName: flight.airlineName,
    aircraftTypeCode: flight.typeCode,
    registrationRaw: flight.registration,
    originIcao: isLeaving ? airportIcao : flight.otherIcao,
    destIcao: isLeaving ? flight.otherIcao : airportIcao,
  };
}
