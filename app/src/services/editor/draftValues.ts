import type { EntryKind, EveryField } from '@spotting/core/entry/fields';
import { registrationKey } from '@spotting/core/entry/registration';
import { airlineCodeOfFlight } from '@spotting/core/reference/flightNumber';
import { UNLISTED } from '@spotting/core/reference/records';
import { catalog } from '@spotting/data/catalog';
import { baseOf, whenOf, type Choices, type Draft } from './draft';
import {
  factAmong,
  versionsOf,
  type AircraftSources,
  type Identity,
  type KnownAircraft,
} from './knownAircraft';

/** What the form shows and would save, the time aside. */
export type DraftValues = Omit<Choices, 'when'> & { kind: EntryKind };

type Witness = Partial<Identity> | undefined;

const NO_AIRLINE = { airlineId: '' };

export const keyOf = (values: Pick<Choices, 'registrationRaw'>): string =>
  registrationKey(values.registrationRaw ?? '');

/** What the logbook and the lists say of the draft's registration, as of the draft's date. */
export function versionsFor(draft: Draft, sources: AircraftSources, now: number): KnownAircraft[] {
  const when = whenOf(draft);
  const key = keyOf({ ...baseOf(draft), ...draft.chosen });
  return key ? versionsOf(key, sources, { now, date: when === 'now' ? undefined : when.date }) : [];
}

export function airlineOfFlight(values: Choices): string | undefined {
  if (!values.flightNumber) return undefined;
  const aircraft = { registrationKey: keyOf(values), aircraftTypeCode: values.aircraftTypeCode };
  return catalog.airlineOfCode(airlineCodeOfFlight(catalog, values.flightNumber, aircraft))?.id;
}

/** Who may say what the aircraft is, most trusted first. */
function witnesses({ chosen, original, prefill = {} }: Draft, known?: KnownAircraft): Witness[] {
  // An entry that was saved with no airline says that there is none.
  if (original) return [chosen, original, NO_AIRLINE];
  const logged = known?.loggedAt ? NO_AIRLINE : undefined;
  const prefilledKey = keyOf(prefill);
  if (keyOf({ ...prefill, ...chosen }) === prefilledKey) return [chosen, prefill, known, logged];
  // A prefill that names another aircraft says nothing about this one.
  return [chosen, known, prefilledKey ? undefined : prefill, logged];
}

export function draftValues(draft: Draft, sources: AircraftSources, now = Date.now()): DraftValues {
  const { chosen, carried } = draft;
  const base = baseOf(draft);
  const value = <Name extends keyof DraftValues>(name: Name) =>
    chosen[name] ?? (base as Choices)[name];

  const known = draft.original ? undefined : factAmong(versionsFor(draft, sources, now), chosen);
  const told = witnesses(draft, known);
  const types = told.flatMap((one) => one?.aircraftTypeCode || []);
  const aircraftTypeCode =
    chosen.aircraftTypeCode || types.find((code) => code !== UNLISTED) || types[0];
  const registrationRaw = value('registrationRaw');
  const flightNumber = value('flightNumber');
  const operator = told.find((one) => (one?.airlineId ?? one?.operatorName) !== undefined) ?? {
    airlineId: airlineOfFlight({ flightNumber, registrationRaw, aircraftTypeCode }),
  };

  const kind = value('kind') ?? carried.kind ?? 'spotted';
  // An imported sighting may have a route, which an edit must not drop.
  const keptRoute = draft.original?.kind === 'spotted' ? draft.original : undefined;
  const routeEnd = (name: 'originIcao' | 'destIcao') =>
    kind === 'flown' ? value(name) : keptRoute?.[name];
  const originIcao = routeEnd('originIcao');
  const airportIcao = value('airportIcao') || originIcao || carried.airportIcao;
  return {
    kind,
    registrationRaw,
    airlineId: operator.airlineId || undefined,
    operatorName: operator.operatorName,
    aircraftTypeCode,
    airportIcao,
    originIcao,
    destIcao: routeEnd('destIcao'),
    flightNumber,
    notes: value('notes'),
    constructionNumber:
      value('constructionNumber') ??
      (known?.aircraftTypeCode === aircraftTypeCode ? known?.constructionNumber : undefined),
    markings: value('markings'),
    placeName:
      value('placeName') ?? (airportIcao === carried.airportIcao ? carried.placeName : undefined),
  } satisfies Omit<EveryField, 'observedAt' | 'dateOnly'>;
}
