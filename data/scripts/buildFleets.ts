import { writeFileSync } from 'node:fs';

import { packAircraft } from '@spotting/core/fleets/packedFleet';

import { FAA_RULES } from '../sources/fleets/faaRules';
import { aircraftUnderRule, downloadFaaRegister } from './fleets/faaRegister';
import { readSeriesFolder } from './fleets/series';

/** Raise it with every change to the series, or servers and phones keep the list they have. */
const SERIES_COMPILED_AT = '2027-01-06T12:30:00.000Z';
/** Likewise for the FAA rules. It is added, in milliseconds, to the register's own date. */
const FAA_RULES_REVISION = 1;

const sources = new URL('../sources/fleets/', import.meta.url);
const register = downloadFaaRegister();
const faaListedAt = new Date(
  Date.parse(register.meta.generatedAt) + FAA_RULES_REVISION,
).toISOString();
const records = Object.values(register.records);

const fleets = readSeriesFolder(sources)
  .sort((a, b) => a.airline.name.localeCompare(b.airline.name, 'en'))
  .map(({ airline, aircraft: compiled }) => {
    const rule = FAA_RULES[airline.id];
    const aircraft = [...compiled, ...(rule ? aircraftUnderRule(records, rule) : [])];
    const fromRegister = compiled.length === 0;
    console.log(`${airline.id} ${aircraft.length} (${compiled.length} model-compiled)`);
    return {
      airline: {
        ...airline,
        fleetUpdatedAt: fromRegister ? faaListedAt : SERIES_COMPILED_AT,
        fleetSource: fromRegister ? 'faa-register' : 'model-compiled',
      },
      packed: packAircraft(
        aircraft.map(({ registration, typeCode }) => ({
          registrationDisplay: registration,
          aircraftTypeCode: typeCode,
          status: 'active',
        })),
      ),
    };
  });

writeFileSync(
  new URL('../tables/fleets.json', import.meta.url),
  `[\n${fleets.map((fleet) => JSON.stringify(fleet)).join(',\n')}\n]\n`,
);
