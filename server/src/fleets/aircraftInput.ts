import { aircraftTypeCodeSchema, MAX_REGISTRATION_LENGTH } from '@spotting/core/entry/fields';
import { registrationKey, registrationProblem } from '@spotting/core/entry/registration';
import { listedSpelling } from '@spotting/core/register/listedSpelling';
import { foldText } from '@spotting/core/text/foldText';
import type { FleetAircraft, FleetAirline } from '@spotting/core/wire/fleets';
import { catalog } from '@spotting/data/catalog';

/** An aircraft as an operator writes it, in a form or a CSV row. */
export type AircraftInput = Record<'airline' | 'registration' | 'type' | 'status', string>;

export type CheckedAircraft =
  { aircraft: FleetAircraft; problem?: undefined } | { aircraft?: undefined; problem: string };

const MAX_NAME_LENGTH = 60;

const plain = (text: string) => foldText(text).trim().replace(/\s+/g, ' ');
const quoted = (text: string) => `"${text.trim().slice(0, MAX_NAME_LENGTH)}"`;

/** A designator that the type table lacks is allowed: the table may be older than the aircraft. */
function typeCodeOf(typed: string): string | undefined {
  const code = typed.toUpperCase();
  if (catalog.aircraftType(code)) return code;
  if (typed === '' || typed.length > MAX_NAME_LENGTH) return undefined;
  const [named, other] = catalog.searchAircraftTypes(typed, { match: 'exact', limit: 2 });
  if (named) return other ? undefined : named.code;
  return /^[A-Z]/.test(code) ? aircraftTypeCodeSchema.safeParse(code).data : undefined;
}

/** Makes the check for one form or file. Airlines may be given by ICAO code, IATA code or name. */
export function aircraftChecker(airlines: FleetAirline[]) {
  const airlineIds = new Map(
    airlines.flatMap(({ id, iata = id, name }) =>
      [name, iata, id].map((key) => [plain(key), id] as const),
    ),
  );
  const typeCodes = new Map<string, string | undefined>();

  return function check(input: AircraftInput): CheckedAircraft {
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
    if (!typeCodes.has(type)) typeCodes.set(type, typeCodeOf(type));
    const aircraftTypeCode = typeCodes.get(type);
    if (!aircraftTypeCode) {
      return {
        problem: `Type ${quoted(input.type)} does not name one type. Use an ICAO designator such as A20N.`,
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
