import { createFleetIndex } from '@spotting/core/fleets/fleetIndex';
import { readLogbook, runToEnd, type ImportChoices } from '@spotting/core/transfer/readLogbook';
import { catalog } from '../../catalog';
import { packedStarterFleets } from '../../starterFleets';

const fleets = createFleetIndex(packedStarterFleets);
export const now = Date.parse('2026-06-01T00:00:00Z');

/** Reads a logbook against the real tables. */
export function readText(text: string, choices?: ImportChoices) {
  const reading = runToEnd(readLogbook(text, { catalog, fleets, now }, choices));
  return { ...reading, entries: reading.rows.map((row) => row.fields) };
}
