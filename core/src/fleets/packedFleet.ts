import type { FleetAircraft, FleetAirline } from '../wire/fleets';

/**
 * A fleet as the app bundles and stores it: `A319 active G-EUOA G-EUOE;A320 stored G-EUUA`.
 * One string costs nothing to load, and can be searched without being parsed.
 */
export interface PackedFleet {
  airline: FleetAirline;
  packed: string;
}

type Listed = Pick<FleetAircraft, 'registrationDisplay' | 'aircraftTypeCode' | 'status'>;

/** A listed spelling holds only capitals, digits and hyphens, so its key is quick to make. */
export function withoutHyphens(listed: string): string {
  return listed.replace(/-/g, '');
}

export function packAircraft(aircraft: readonly Listed[]): string {
  const groups = new Map<string, string[]>();
  for (const { aircraftTypeCode, status, registrationDisplay } of aircraft) {
    const heading = `${aircraftTypeCode} ${status}`;
    const group = groups.get(heading);
    if (group) group.push(registrationDisplay);
    else groups.set(heading, [registrationDisplay]);
  }
  return [...groups]
    .map(([heading, registrations]) => `${heading} ${registrations.sort().join(' ')}`)
    .sort()
    .join(';');
}

export interface PackedGroup {
  aircraftTypeCode: string;
  status: FleetAircraft['status'];
  registrations: string[];
}

export function unpackGroups(packed: string): PackedGroup[] {
  if (packed === '') return [];
  return packed.split(';').map((group) => {
    const words = group.split(' ');
    return {
      aircraftTypeCode: words[0] ?? '',
      status: words[1] === 'stored' ? 'stored' : 'active',
      registrations: words.slice(2),
    };
  });
}

export function unpackAircraft({ airline, packed }: PackedFleet): FleetAircraft[] {
  return unpackGroups(packed).flatMap(({ aircraftTypeCode, status, registrations }) =>
    registrations.map((registrationDisplay) => ({
      airlineId: airline.id,
      registrationKey: withoutHyphens(registrationDisplay),
      registrationDisplay,
      aircraftTypeCode,
      status,
    })),
  );
}
