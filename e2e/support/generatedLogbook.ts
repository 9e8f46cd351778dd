import type { Entry } from '@spotting/core/entry/entry';
import { createEntry } from '@spotting/core/sync/edit';
import { starterAirlines, starterFleet } from '@spotting/data/starterFleets';
import { seededRandom } from './seededRandom';

const AIRPORTS = (
  'EGLL EGKK EGCC EGSS EIDW EHAM EDDF EDDM LFPG LSZH LOWW LEMD LEBL LPPT LIRF EKCH ESSA EFHK ' +
  'LTFM KJFK KLAX KORD KATL KSFO KMIA CYYZ MMMX SBGR OMDB OTHH WSSS VHHH RJTT RKSI YSSY NZAA'
).split(' ');
const WORDS = (
  'runway 27L 09R arrival departure go-around special livery retro sunset backlit crosswind ' +
  'heavy rain contrail taxiing towed stand hangar delivery flight window seat late diverted'
).split(' ');
const FIRST_DAY = Date.UTC(2006, 0, 1);
const SPAN_MS = 20 * 365 * 86_400_000;

/** A repeatable logbook of listed aircraft over twenty years, about 440 bytes an entry. */
export function generatedLogbook(count: number, seed = 1): Entry[] {
  const random = seededRandom(seed);
  const fleets = starterAirlines().map((airline) => starterFleet(airline.id)!);
  const aircraft = fleets.flatMap(({ airline, aircraft }) =>
    aircraft.map((one) => ({ ...one, iata: airline.iata })),
  );
  const words = (length: number) => Array.from({ length }, () => random.pick(WORDS)).join(' ');

  let place = random.pick(AIRPORTS);
  let time = FIRST_DAY;
  return Array.from({ length: count }, (_, index) => {
    // Outings of about a dozen sightings, minutes apart.
    if (index === 0 || random.chance(1 / 12)) {
      place = random.pick(AIRPORTS);
      time = FIRST_DAY + Math.floor((SPAN_MS * index) / count / 60_000) * 60_000;
    }
    time += (1 + random.below(9)) * 60_000;
    const seen = random.pick(aircraft);
    const flown = random.chance(0.1);
    const fields = {
      kind: flown ? ('flown' as const) : ('spotted' as const),
      registrationRaw: seen.registrationDisplay,
      airlineId: seen.airlineId,
      aircraftTypeCode: seen.aircraftTypeCode,
      airportIcao: place,
      ...(flown && { originIcao: place, destIcao: random.pick(AIRPORTS) }),
      flightNumber: `${seen.iata}${1 + random.below(2000)}`,
      observedAt: `${new Date(time).toISOString().slice(0, 19)}+00:00`,
      notes: words(4 + random.below(17)),
    };
    const now = () => time + random.below(60_000);
    return createEntry({ id: random.uuid(), fields }, { now, newId: random.uuid });
  });
}
