import { checkEntryFields, type EveryField } from '@spotting/core/entry/fields';
import type { Draft } from './draft';
import { draftTime } from './draftTime';
import { draftValues, type DraftValues } from './draftValues';
import type { AircraftSources } from './knownAircraft';

/** The fields to save at `now`, or what is wrong with them. Untouched fields are kept exactly. */
export function checkDraft(draft: Draft, sources: AircraftSources, now: number) {
  const values = draftValues(draft, sources);
  const tidy = (name: Exclude<keyof DraftValues, 'kind'>) =>
    values[name] === draft.original?.[name] ? values[name] : values[name]?.trim() || undefined;
  const { observedAt, dateOnly } = draftTime(draft, values.airportIcao, now);
  const fields: EveryField = {
    kind: values.kind,
    registrationRaw: tidy('registrationRaw') ?? '',
    airlineId: tidy('airlineId'),
    operatorName: tidy('operatorName'),
    aircraftTypeCode: values.aircraftTypeCode,
    airportIcao: values.airportIcao,
    originIcao: tidy('originIcao'),
    destIcao: tidy('destIcao'),
    flightNumber: tidy('flightNumber'),
    notes: tidy('notes'),
    constructionNumber: tidy('constructionNumber'),
    markings: tidy('markings'),
    placeName: tidy('placeName'),
    observedAt,
    dateOnly,
  };
  return checkEntryFields(fields, now);
}
