import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { invalidField } from '../http/httpError';
import { airports } from './tables';

/** The airport, or a 400 that names `field`. */
export async function requireAirport(db: Database, field: string, icao: string) {
  const [airport] = await db.select().from(airports).where(eq(airports.icao, icao));
  if (!airport) throw invalidField(field, `No airport has the code ${icao}.`);
  return airport;
}
