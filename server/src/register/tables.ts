import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** The operator's register, and the last one previewed, which any server copy can then apply. */
export const aircraftRegisters = pgTable('aircraft_registers', {
  stage: text({ enum: ['previewed', 'in-use'] }).primaryKey(),
  version: text().notNull(),
  aircraftCount: integer().notNull(),
  credit: text().notNull(),
  loadedAt: instant().notNull(),
  /** A `PackedRegister` as JSON, exactly as phones download it. */
  packed: text().notNull(),
});
