import type { EntryKind, EveryField } from '@spotting/core/entry/fields';
import { registrationKey } from '@spotting/core/entry/registration';
import { catalog } from '@spotting/data/catalog';
import { baseOf, type Choices, type Draft } from './draft';
import { knownAircraft, type AircraftSources } from './knownAircraft';

/** What the form shows and would save, the time aside. */
export type DraftValues = Omit<Choices, 'when'> & { kind: EntryKind };

type Identity = Pick<Choices, 'airlineId' | 'operatorName' | 'aircraftTypeCode'>;

/** Who may say what the aircraft is, most trusted first. */
function witnesses(draft: Draft, sources: AircraftSources): (Identity | undefined)[] {
  const { chosen, original, prefill = {} } = draft;
  const airlineId = catalog.airlineOfFlightNumber(
    chosen.flightNumber ?? prefill.flightNumber ?? '',
  )?.id;
  const ofFlight = { airlineId };
  if (original) return [chosen, original, ofFlight];

  const prefilledKey = registrationKey(prefill.registrationRaw ?? '');
  const key = registrationKey(chosen.registrationRaw ?? prefilledKey);
  const known = knownAircraft(key, sources);
  if (key === prefilledKey) return [chosen, prefill, known, ofFlight];
  // A prefill that names another aircraft says nothing about this one.
  return [chosen, known, prefilledKey ? undefined : prefill, ofFlight];
}

export function draftValues(draft: Draft, sources: AircraftSources): DraftValues {
  const { chosen, carried } = draft;
  const base = baseOf(draft);
  const value = <Name extends keyof DraftValues>(name: Name) =>
    chosen[name] ?? (base as Choices)[name];

  const told = witnesses(draft, sources);
  const operator = told.find((one) => (one?.airlineId ?? one?.operatorName) !== undefined);
  const kind = value('kind') ?? carried.kind ?? 'spotted';
  // An imported sighting may have a route, which an edit must not drop.
  const keptRoute = draft.original?.kind === 'spotted' ? draft.original : undefined;
  const routeEnd = (name: 'originIcao' | 'destIcao') =>
    kind === 'flown' ? value(name) : keptRoute?.[name];
  const originIcao = routeEnd('originIcao');
  return {
    kind,
    registrationRaw: value('registrationRaw'),
    airlineId: operator?.airlineId,
    operatorName: operator?.operatorName,
    aircraftTypeCode: told.find((one) => one?.aircraftTypeCode)?.aircraftTypeCode,
    airportIcao: value('airportIcao') || originIcao || carried.airportIcao,
    originIcao,
    destIcao: routeEnd('destIcao'),
    flightNumber: value('flightNumber'),
    notes: value('notes'),
    constructionNumber: value('constructionNumber'),
    markings: value('markings'),
    placeName: value('placeName'),
  } satisfies Omit<EveryField, 'observedAt' | 'dateOnly'>;
}
