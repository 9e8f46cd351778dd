import { checkEntryFields, type EveryField } from '@spotting/core/entry/fields';
import { isPartialKey, UNKNOWN } from '@spotting/core/entry/registration';
import { UNLISTED } from '@spotting/core/reference/records';
import { t } from '../../i18n/t';
import type { Draft } from './draft';
import { draftTime } from './draftTime';
import { draftValues, keyOf, type DraftValues } from './draftValues';
import type { AircraftSources } from './knownAircraft';

/** The fields to save at `now`, or what is wrong with them. Untouched fields are kept exactly. */
export function checkDraft(draft: Draft, sources: AircraftSources, now: number) {
  const values = draftValues(draft, sources, now);
  const tidy = (name: Exclude<keyof DraftValues, 'kind'>) =>
    values[name] === draft.original?.[name] ? values[name] : values[name]?.trim() || undefined;
  const { observedAt, dateOnly } = draftTime(draft, values.airportIcao, now);
  const fields: EveryField = {
    kind: values.kind,
    registrationRaw: tidy('registrationRaw') ?? '',
    airlineId: tidy('airlineId'),
    operatorName: tidy('operatorName'),
    aircraftTypeCode: values.aircraftTypeCode ?? UNLISTED,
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
  return checkEntryFields(isPartialKey(keyOf(values)) ? asUnidentified(fields) : fields, now);
}

/** A registration that was only partly read is unknown, and the notes keep what was read. */
function asUnidentified(fields: EveryField): EveryField {
  const read = fields.registrationRaw?.toUpperCase() ?? '';
  const note = /[A-Z\d]/.test(read) && t('editor.readAs', { read });
  const notes = [note, fields.notes].filter(Boolean).join('\n') || undefined;
  return { ...fields, registrationRaw: UNKNOWN, notes };
}
