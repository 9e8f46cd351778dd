import type { FleetAircraft } from '@spotting/core/wire/fleets';

export type GridRow =
  | { kind: 'type'; key: string; typeCode: string }
  | { kind: 'stored'; key: string }
  | { kind: 'tiles'; key: string; aircraft: FleetAircraft[] };

function tileRows(aircraft: FleetAircraft[], columns: number): GridRow[] {
  return aircraft.flatMap((first, at): GridRow[] =>
    at % columns === 0
      ? [{ kind: 'tiles', key: first.registrationKey, aircraft: aircraft.slice(at, at + columns) }]
      : [],
  );
}

/** A heading and its tiles for each of these types that has any, then the stored aircraft. */
export function gridRows(
  aircraft: FleetAircraft[],
  typeCodes: string[],
  columns: number,
): GridRow[] {
  const active = aircraft.filter(({ status }) => status === 'active');
  const stored = aircraft.filter(({ status }) => status === 'stored');
  const rows = typeCodes.flatMap((typeCode): GridRow[] => {
    const ofType = active.filter(({ aircraftTypeCode }) => aircraftTypeCode === typeCode);
    if (ofType.length === 0) return [];
    return [{ kind: 'type', key: `type ${typeCode}`, typeCode }, ...tileRows(ofType, columns)];
  });
  if (stored.length > 0) rows.push({ kind: 'stored', key: 'stored' }, ...tileRows(stored, columns));
  return rows;
}
