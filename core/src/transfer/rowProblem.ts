import {
  checkEntryFields,
  MAX_FLIGHT_NUMBER_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_OPERATOR_NAME_LENGTH,
  type EntryFields,
} from '../entry/fields';
import { LATER_FIELDS } from '../sync/laterFields';

// Text that was once read in the wrong encoding, and then saved: "KÃ¶ln".
const GARBLED = /\ufffd|[ÂÃ][\u0080-\u00bf]|â€/;
const PLAIN_REGISTRATION = /^[A-Z0-9]{1,5}-?[A-Z0-9]{1,5}$/i;

export function garbledProblem({ notes, operatorName }: Partial<EntryFields>): string | undefined {
  return (notes && GARBLED.test(notes)) || (operatorName && GARBLED.test(operatorName))
    ? 'The row has garbled letters, from once being opened in the wrong encoding. Retype them.'
    : undefined;
}

/**
 * A function that says why a row's fields are no entry. The reader makes only well-formed codes
 * and dates, so a plain row from the past skips the full check, which is a third of its cost.
 */
export function createRowCheck(now: number) {
  const today = new Date(now).toISOString().slice(0, 10);
  return (fields: Partial<EntryFields>): string | undefined => {
    const { registrationRaw = '', observedAt = today, notes, flightNumber, operatorName } = fields;
    const isPlain =
      PLAIN_REGISTRATION.test(registrationRaw) &&
      observedAt < today &&
      LATER_FIELDS.every((name) => fields[name] === undefined) &&
      (notes?.length ?? 0) <= MAX_NOTES_LENGTH &&
      (flightNumber?.length ?? 0) <= MAX_FLIGHT_NUMBER_LENGTH &&
      (operatorName?.length ?? 0) <= MAX_OPERATOR_NAME_LENGTH;
    const problems = isPlain ? undefined : checkEntryFields(fields, now).problems;
    return problems && Object.values(problems).join(' ');
  };
}
