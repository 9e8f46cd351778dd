import type { Share } from '@spotting/core/badges/metrics';
import { sql } from 'drizzle-orm';
import { textArray } from '../db/arrays';
import type { Database } from '../db/database';
import type { Counts } from './tallyChange';

type AircraftChange = {
  /** Registrations that are new to the logbook, less those that have left it. */
  gained: number;
  /** Whether one of the new ones is in a fleet list. */
  inFleets: boolean;
};

export async function countAircraft(
  tx: Database,
  userId: string,
  steps: Counts,
): Promise<AircraftChange> {
  if (steps.length === 0) return { gained: 0, inFleets: false };
  const keys = textArray(steps.map(([key]) => key));
  const counts = textArray(steps.map(([, count]) => String(count)));
  const { rows } = await tx.execute<AircraftChange>(sql`
    with steps as (
      select * from unnest(${keys}, ${counts}::int[]) as step (registration_key, step)
    ), counted as (
      insert into counted_aircraft (user_id, registration_key, entries)
      select ${userId}, registration_key, step from steps
      on conflict (user_id, registration_key)
        do update set entries = counted_aircraft.entries + excluded.entries
      returning registration_key, entries
    ), arrived as (
      select registration_key, step from steps intersect select * from counted
    )
    select
      ((select count(*) from arrived) - (select count(*) from counted where entries = 0))::int as gained,
      exists (select from arrived join fleet_aircraft using (registration_key)) as "inFleets"`);
  return rows[0] as AircraftChange;
}

/** The account's progress in each fleet, with `alsoCaught` taken as logged too. */
export async function readFleetShares(tx: Database, userId: string, alsoCaught: string[] = []) {
  const { rows } = await tx.execute<{ types: Share[] }>(sql`
    select json_agg(json_build_object('size', size, 'caught', caught)) as types
    from (
      select airline_id, count(*) as size, count(logged.registration_key) as caught
      from fleet_aircraft
      left join (
        select registration_key from counted_aircraft where user_id = ${userId} and entries > 0
        union select unnest(${textArray(alsoCaught)})
      ) as logged using (registration_key)
      where status = 'active'
      group by airline_id, aircraft_type_code
    ) as shares
    group by airline_id`);
  return rows.map(({ types }) => types);
}
