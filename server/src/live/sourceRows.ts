import { MAX_FLIGHT_NUMBER_LENGTH, MAX_OPERATOR_NAME_LENGTH } from '@spotting/core/entry/fields';
import { registrationProblem } from '@spotting/core/entry/registration';
import {
  FLIGHT_DIRECTIONS,
  liveFlightSchema,
  type FlightDirection,
  type LiveFlight,
} from '@spotting/core/wire/live';
import { catalog } from '@spotting/data/catalog';
import { z } from 'zod';
import { ATTRIBUTION, type SourceReply } from './aeroDataBox';
import { typeOfModel } from './typeOfModel';

const NOT_FLYING = new Set(['Canceled', 'CanceledUncertain', 'Diverted']);

/** A part that is absent, null or unreadable is left out, and the rest of its row is kept. */
const maybe = <Part extends z.ZodType>(part: Part) => part.optional().catch(undefined);

const text = maybe(z.string().trim().min(1).max(MAX_OPERATOR_NAME_LENGTH));

/** "2023-08-01 19:00+02:00" becomes "2023-08-01T19:00:00+02:00". */
const time = maybe(
  z
    .object({ local: z.string() })
    .transform(({ local }) => local.replace(/ (\d\d:\d\d)/, 'T$1:00'))
    .pipe(liveFlightSchema.shape.time),
);

const movement = maybe(
  z.object({
    airport: maybe(z.object({ name: text, icao: text })),
    scheduledTime: time,
    revisedTime: time,
    runwayTime: time,
  }),
);

const rowSchema = z.object({
  number: z
    .string()
    .overwrite((number) => number.replace(/\s/g, ''))
    .min(1)
    .max(MAX_FLIGHT_NUMBER_LENGTH),
  status: text,
  codeshareStatus: text,
  airline: maybe(z.object({ name: text, icao: text })),
  aircraft: maybe(z.object({ reg: text, model: text })),
  departure: movement,
  arrival: movement,
});

const unlessUnknown = (name?: string) => (name?.startsWith('Unknown') ? undefined : name);

function readRow(raw: unknown, direction: FlightDirection) {
  const row = rowSchema.safeParse(raw).data;
  if (!row || row.codeshareStatus === 'IsCodeshared' || NOT_FLYING.has(row.status ?? '')) return;
  const here = row[direction];
  const at = here?.runwayTime ?? here?.revisedTime ?? here?.scheduledTime;
  if (!at) return;

  const other = row[direction === 'departure' ? 'arrival' : 'departure']?.airport;
  const otherIcao = catalog.airport(other?.icao ?? '')?.icao;
  const airline = row.airline?.icao
    ? catalog.airline(row.airline.icao)
    : catalog.airlineOfFlightNumber(row.number);
  const { reg, model } = row.aircraft ?? {};
  const flight: LiveFlight = {
    direction,
    time: at,
    flightNumber: row.number,
    airlineId: airline?.id,
    airlineName: airline ? undefined : unlessUnknown(row.airline?.name),
    otherIcao,
    otherName: otherIcao ? undefined : unlessUnknown(other?.name),
    typeCode: model && typeOfModel(model),
    registration: reg && !registrationProblem(reg) ? reg : undefined,
    attribution: ATTRIBUTION,
  };
  return { flight, key: `${direction} ${row.number} ${here?.scheduledTime ?? at}` };
}

/** The flights of overlapping replies, each once, earliest first. */
export function flightsOf(replies: SourceReply[]): LiveFlight[] {
  const flights = new Map<string, LiveFlight>();
  for (const direction of FLIGHT_DIRECTIONS) {
    for (const raw of replies.flatMap((reply) => reply[`${direction}s`] ?? [])) {
      const row = readRow(raw, direction);
      if (row) flights.set(row.key, row.flight);
    }
  }
  return [...flights.values()].sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
}
