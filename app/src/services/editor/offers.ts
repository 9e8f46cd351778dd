import { UNLISTED } from '@spotting/core/reference/records';
import { toObservedAt } from '@spotting/core/time/observedAt';
import dayjs from 'dayjs';
import type { Choices, Draft } from './draft';
import { clockAt, zoneOf } from './draftTime';
import { airlineOfFlight, keyOf, versionsFor, type DraftValues } from './draftValues';
import {
  isSameIdentity,
  operatorOf,
  type AircraftSources,
  type Identity,
  type KnownAircraft,
} from './knownAircraft';

// What the form may have wrong. It says so, and one tap changes it.

const MAX_OTHER_VERSIONS = 2;
/** An aircraft may be logged a little before it arrives. */
const PLAUSIBLY_AHEAD_MS = 3_600_000;

/** Takes an operator and a type as a whole, so that nothing of another aircraft's is left. */
export const choosing = (identity: Identity): Choices => ({
  airlineId: identity.airlineId ?? '',
  operatorName: identity.operatorName ?? '',
  aircraftTypeCode: identity.aircraftTypeCode,
});

/** What the logbook or the lists say of the registration, where the form says otherwise. */
export function otherVersions(
  draft: Draft,
  values: DraftValues,
  sources: AircraftSources,
  now: number,
): KnownAircraft[] {
  const { original } = draft;
  // A saved entry is settled, until its registration is corrected or while it has no type.
  const isSettled =
    original?.registrationKey === keyOf(values) && original.aircraftTypeCode !== UNLISTED;
  if (isSettled) return [];
  const contradicts = (version: KnownAircraft) =>
    version.loggedAt || operatorOf(version)
      ? !isSameIdentity(version, values)
      : version.aircraftTypeCode !== values.aircraftTypeCode;
  return versionsFor(draft, sources, now)
    .filter((version) => version.aircraftTypeCode !== UNLISTED && contradicts(version))
    .slice(0, MAX_OTHER_VERSIONS);
}

/** The airline of a flight number that was just typed, for an aircraft logged before with none. */
export function offeredAirline({ chosen }: Draft, values: DraftValues): string | undefined {
  const isOpen = chosen.flightNumber && chosen.airlineId === undefined && !operatorOf(values);
  return isOpen ? airlineOfFlight(values) : undefined;
}

/** A flight's corrected origin, when the entry's airport is now neither end of the flight. */
export function offeredAirport({ chosen }: Draft, values: DraftValues): string | undefined {
  const { kind, airportIcao, originIcao, destIcao } = values;
  const isAstray = airportIcao !== originIcao && airportIcao !== destIcao;
  return kind === 'flown' && chosen.originIcao && isAstray ? originIcao : undefined;
}

/** Yesterday's date, when the user has set a time that is still to come today. */
export function offeredDay({ chosen }: Draft, values: DraftValues, now: number) {
  const { when } = chosen;
  if (typeof when !== 'object' || !when.time) return undefined;
  if (when.date !== clockAt(now, values.airportIcao).date) return undefined;
  const ahead = Date.parse(toObservedAt(when, zoneOf(values.airportIcao))) - now;
  return ahead > PLAUSIBLY_AHEAD_MS
    ? dayjs(`${when.date}T12:00`).subtract(1, 'day').format('YYYY-MM-DD')
    : undefined;
}
