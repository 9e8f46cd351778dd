import { MAX_REGISTRATION_LENGTH } from '@spotting/core/entry/fields';
import { registrationKey, registrationProblem } from '@spotting/core/entry/registration';
import { listedSpelling } from '@spotting/core/register/listedSpelling';
import { foldText } from '@spotting/core/text/foldText';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { catalog } from '@spotting/data/catalog';
import type { Database } from '../db/database';
import { allRegisters } from '../register/loadedRegister';
import { readAirlines, readListedTypeCodes } from './fleetRows';

/** An aircraft as an operator writes it, in a form or a CSV row. */
export type AircraftInput = Record<'airline' | 'registration' | 'type' | 'status', string>;

export type CheckedAircraft =
  { aircraft: FleetAircraft; problem?: undefined } | { aircraft?: undefined; problem: string };

export type AircraftCheck = (input: AircraftInput) => CheckedAircraft;

export const asInput = (aircraft: FleetAircraft): AircraftInput => ({
  airline: aircraft.airlineId,
  registration: aircraft.registrationDisplay,
  type: aircraft.aircraftTypeCode,
  status: aircraft.status,
});

const MAX_NAME_LENGTH = 60;

const plain = (text: string) => foldText(text).trim().replace(/\s+/g, ' ');
const quoted = (text: string) => `"${text.trim().slice(0, MAX_NAME_LENGTH)}"`;

/** The type table may be older than the aircraft, so a register or a list may know a designator. */
function typeCodeOf(typed: string, otherCodes: ReadonlySet<string>): string | undefined {
  const code = typed.toUpperCase();
  if (catalog.aircraftType(code) || otherCodes.has(code)) return code;
  if (typed === '' || typed.length > MAX_NAME_LENGTH) return undefined;
  const [named, other] = catalog.searchAircraftTypes(typed, { match: 'exact', limit: 2 });
  return other ? undefined : named?.code;
}

/** Makes the check for one form or file. Airlines may be given by ICAO code, IATA code or name. */
export async function aircraftChecker(db: Database): Promise<AircraftCheck> {
  const airlines = await readAirlines(db);
  const registered = (await allRegisters(db)).flatMap((register) => register.typeCodes());
  const otherCodes = new Set([...registered, ...(await readListedTypeCodes(db))]);
  const airlineIds = new Map(
    airlines.flatMap(({ id, iata = id, name }) =>
      [name, iata, id].map((key) => [plain(key), id] as const),
    ),
  );
  const typeCodes = new Map<string, string | undefined>();

  return function check(input) {
    const airlineId = airlineIds.get(plain(input.airline));
    if (!airlineId) {
      return {
        problem: `Airline ${quoted(input.airline)} has no fleet list. Use a code such as BAW.`,
      };
    }

    const registration = input.registration.trim();
    const fault = registrationProblem(registration.slice(0, MAX_REGISTRATION_LENGTH));
    if (fault || registration.length > MAX_REGISTRATION_LENGTH) {
      return { problem: `Registration ${quoted(registration)}: ${fault ?? 'It is too long.'}` };
    }

    const type = plain(input.type);
    if (!typeCodes.has(type)) typeCodes.set(type, typeCodeOf(type, otherCodes));
    const aircraftTypeCode = typeCodes.get(type);
    if (!aircraftTypeCode) {
      return {
        problem: `Type ${quoted(input.type)} does not name one type that the type table or a register knows. Use an ICAO designator such as A20N.`,
      };
    }

    const status = plain(input.status) || 'active';
    if (status !== 'active' && status !== 'stored') {
      return { problem: `Status ${quoted(input.status)} is neither "active" nor "stored".` };
    }

    return {
      aircraft: {
        airlineId,
        registrationKey: registrationKey(registration),
        registrationDisplay: listedSpelling(registration),
        aircraftTypeCode,
        status,
      },
    };
  };
}
