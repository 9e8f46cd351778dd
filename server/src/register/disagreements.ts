import { combineLookups, type ListedAircraft } from '@spotting/core/register/aircraftLookup';
import { COUNTRY_PREFIX } from '@spotting/core/register/keyPatterns';
import { withoutSeparators } from '@spotting/core/register/packedRegister';
import { memoize } from '@spotting/core/text/memoize';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import type { Database } from '../db/database';
import { fleetAircraft } from '../fleets/tables';
import { allRegisters } from './loadedRegister';

export interface Disagreements {
  /** Active, and missing from a register that covers their country. */
  unknown: FleetAircraft[];
  otherType: { listed: FleetAircraft; registered: ListedAircraft }[];
  /** The airline's, says the register. `listed` is there when another airline's list has it. */
  lacking: { listed?: FleetAircraft; registered: ListedAircraft }[];
}

const COUNTRY = new RegExp(`^${COUNTRY_PREFIX}`);

/** Gives a function that compares one airline's list with the registers. */
export async function compareWithRegisters(db: Database) {
  // Model-compiled series are no better evidence than the lists themselves.
  const registers = (await allRegisters(db)).filter(({ source }) => source !== 'model-compiled');
  const lookup = combineLookups(registers);
  const rows = await db.select().from(fleetAircraft).orderBy(fleetAircraft.registrationKey);
  const byKey = new Map(rows.map((row) => [row.registrationKey, row]));
  const covers = memoize((prefix) =>
    registers.some((register) => register.suggest(withoutSeparators(prefix), 1).length > 0),
  );

  return (airlineId: string): Disagreements => {
    const found: Disagreements = { unknown: [], otherType: [], lacking: [] };
    for (const listed of rows.filter((row) => row.airlineId === airlineId)) {
      const known = lookup.find(listed.registrationKey);
      const [registered] = known;
      if (!registered) {
        const country =
          COUNTRY.exec(listed.registrationDisplay)?.[0] ?? listed.registrationKey.charAt(0);
        if (listed.status === 'active' && covers(country)) found.unknown.push(listed);
      } else if (!known.some((one) => one.aircraftTypeCode === listed.aircraftTypeCode)) {
        found.otherType.push({ listed, registered });
      }
    }

    const keys = registers
      .flatMap((register) => register.ofAirline(airlineId))
      .map((one) => one.registrationKey);
    for (const key of new Set(keys)) {
      const registered = lookup.find(key).find((one) => one.airlineId === airlineId);
      const listed = byKey.get(key);
      if (registered && listed?.airlineId !== airlineId) found.lacking.push({ listed, registered });
    }
    return found;
  };
}
