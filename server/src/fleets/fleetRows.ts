import type { Fleet, FleetAircraft, FleetAirline } from '@spotting/core/wire/fleets';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notFound } from '../http/httpError';
import { fleetAircraft, fleetAirlines } from './tables';

const toAirline = (row: typeof fleetAirlines.$inferSelect): FleetAirline => ({
  ...row,
  iata: row.iata ?? undefined,
  fleetUpdatedAt: row.fleetUpdatedAt.toISOString(),
});

export async function readAirlines(db: Database): Promise<FleetAirline[]> {
  const rows = await db
    .select()
    .from(fleetAirlines)
    .orderBy(sql`lower(${fleetAirlines.name})`);
  return rows.map(toAirline);
}

/** The date is read before the aircraft, so a list is never older than the date that it carries. */
export async function readFleet(db: Database, airlineId: string): Promise<Fleet> {
  const [row] = await db
    .select()
    .from(fleetAirlines)
    .where(eq(fleetAirlines.id, airlineId.toUpperCase()));
  if (!row) throw notFound('There is no fleet list for that airline.');
  const aircraft = await db
    .select()
    .from(fleetAircraft)
    .where(eq(fleetAircraft.airlineId, row.id))
    .orderBy(fleetAircraft.aircraftTypeCode, fleetAircraft.registrationKey);
  return { airline: toAirline(row), aircraft };
}

/** Makes writers take turns until the transaction ends. Readers are not held up. */
export async function lockFleets(tx: Database): Promise<void> {
  await tx.execute(sql`lock table ${fleetAircraft} in exclusive mode`);
}

/** Skips an aircraft that a fleet already holds. One JSON parameter carries any number of rows. */
export async function insertAircraft(tx: Database, aircraft: FleetAircraft[]): Promise<void> {
  await tx.execute(sql`
    insert into ${fleetAircraft}
      (airline_id, registration_key, registration_display, aircraft_type_code, status)
    select * from json_to_recordset(${JSON.stringify(aircraft)}::text::json) as given (
      "airlineId" text, "registrationKey" text, "registrationDisplay" text,
      "aircraftTypeCode" text, status text
    )
    on conflict do nothing`);
}

export async function readListedTypeCodes(db: Database): Promise<string[]> {
  const rows = await db
    .selectDistinct({ code: fleetAircraft.aircraftTypeCode })
    .from(fleetAircraft);
  return rows.map(({ code }) => code);
}
