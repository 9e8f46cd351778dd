import { z } from 'zod';
import { HOUR_MS } from '../time/durations';
import { registrationProblem } from './registration';

export const MAX_NOTES_LENGTH = 500;
export const MAX_OPERATOR_NAME_LENGTH = 60;
export const MAX_FLIGHT_NUMBER_LENGTH = 16;
export const MAX_REGISTRATION_LENGTH = 40;
export const MAX_CONSTRUCTION_NUMBER_LENGTH = 40;
const MAX_MARKINGS_LENGTH = 100;
const MAX_PLACE_NAME_LENGTH = 100;
const MAX_HOURS_AHEAD = 48;
const FIRST_YEAR = 1900;

export const ENTRY_KINDS = ['spotted', 'flown'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

const text = (label: string, limit: number) =>
  z.string(`${label} must be text.`).max(limit, `${label} can have at most ${limit} characters.`);

const code = (pattern: RegExp, message: string) => z.string(message).regex(pattern, message);

export const airportCodeSchema = code(/^[A-Z0-9]{4}$/, 'Choose an airport, or "Unlisted place".');
const airlineIdSchema = code(/^[A-Z0-9]{3}$/, 'An airline is its three-letter ICAO code.');
export const aircraftTypeCodeSchema = code(
  /^[A-Z0-9]{2,4}$/,
  'Choose an aircraft type, or enter its designator of 2 to 4 characters.',
);

/** What a spotter enters. The editor, the importer and the server all check against this. */
export const entryFieldsSchema = z.object({
  kind: z.enum(ENTRY_KINDS, 'The kind is "spotted" or "flown".'),
  registrationRaw: text('A registration', MAX_REGISTRATION_LENGTH).check((context) => {
    const message = registrationProblem(context.value);
    if (message) context.issues.push({ code: 'custom', message, input: context.value });
  }),
  airlineId: airlineIdSchema.optional(),
  operatorName: text('The operator', MAX_OPERATOR_NAME_LENGTH).optional(),
  aircraftTypeCode: aircraftTypeCodeSchema,
  airportIcao: airportCodeSchema,
  originIcao: airportCodeSchema.optional(),
  destIcao: airportCodeSchema.optional(),
  flightNumber: text('A flight number', MAX_FLIGHT_NUMBER_LENGTH).optional(),
  /** Wall-clock time at the place, with that place's UTC offset. Kept exactly. */
  observedAt: z.iso.datetime({
    offset: true,
    error: 'Enter a real date and time, such as 2024-09-08T23:30:00-07:00.',
  }),
  /** The time is unknown, and `observedAt` holds local noon. */
  dateOnly: z.boolean().optional(),
  notes: text('Notes', MAX_NOTES_LENGTH).optional(),
  constructionNumber: text('A construction number', MAX_CONSTRUCTION_NUMBER_LENGTH).optional(),
  /** A code, unit or livery. */
  markings: text('Markings', MAX_MARKINGS_LENGTH).optional(),
  /** A museum, a strip or a viewpoint. */
  placeName: text('A place name', MAX_PLACE_NAME_LENGTH).optional(),
  // A new field goes last: every release must break a tie between two versions the same way.
});

export type EntryFields = z.infer<typeof entryFieldsSchema>;
export type FieldName = keyof EntryFields;
export type FieldProblems = Partial<Record<FieldName, string>>;

/** Each field named, even if empty. Code that copies fields builds this, so that it can miss none. */
export type EveryField = { [Name in FieldName]: EntryFields[Name] | undefined };

export const ENTRY_FIELD_NAMES = entryFieldsSchema.keyof().options;

export function futureDateProblem(observedAt: string, now: number): string | undefined {
  return Date.parse(observedAt) - now > MAX_HOURS_AHEAD * HOUR_MS
    ? `The date is more than ${MAX_HOURS_AHEAD} hours ahead.`
    : undefined;
}

// An import checks thousands of rows. Compiling waits for the first, to keep it out of start-up.
let compiled: typeof entryFieldsSchema | undefined;

/** The checked fields, or the first problem with each field that has one. */
export function checkEntryFields(
  input: Partial<EntryFields>,
  now: number,
): { fields: EntryFields; problems?: undefined } | { fields?: undefined; problems: FieldProblems } {
  const parsed = (compiled ??= z.compile(entryFieldsSchema)).safeParse(input);
  const { observedAt = '' } = input;
  const dateProblem =
    parseInt(observedAt, 10) < FIRST_YEAR
      ? `The year is before ${FIRST_YEAR}. Check the date.`
      : futureDateProblem(observedAt, now);
  if (parsed.success && !dateProblem) return { fields: parsed.data };

  const problems: FieldProblems = dateProblem ? { observedAt: dateProblem } : {};
  for (const issue of parsed.error?.issues ?? []) {
    problems[issue.path[0] as keyof EntryFields] ??= issue.message;
  }
  return { problems };
}
