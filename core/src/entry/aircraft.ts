import { UNLISTED } from '../reference/records';
import { foldText } from '../text/foldText';
import { DAY_MS } from '../time/durations';
import type { Entry } from './entry';
import { UNKNOWN } from './registration';

type Keyed = Pick<Entry, 'registrationKey'>;
export type Identified = Keyed &
  Partial<Pick<Entry, 'airlineId' | 'operatorName' | 'aircraftTypeCode' | 'constructionNumber'>>;

/** Aircraft change hands and registrations are reissued, so an entry this old yields to the lists. */
export const OWN_ENTRY_HOLDS_MS = 2 * 365.25 * DAY_MS;

// A short number with no nationality mark, such as 205 or J-015, is unique only in its own service.
const SERVICE_SERIAL = /^(?:\d{2,5}|[A-MO-Z]\d{1,3})$/;
const PUNCTUATION = /[\s.,'\u2019/-]+/g;
const LEADING_ZEROS = /^0+(?=.)/;

const squeezed = (text: string) => foldText(text).replace(PUNCTUATION, '');

export const isUnidentified = (entry: Keyed): boolean => entry.registrationKey === UNKNOWN;

/** Whether the entry still lacks its registration or its type. */
export const isToFinish = (entry: Keyed & Pick<Entry, 'aircraftTypeCode'>): boolean =>
  isUnidentified(entry) || entry.aircraftTypeCode === UNLISTED;

export const isServiceSerial = (key: string): boolean => SERVICE_SERIAL.test(key);

/**
 * What two entries of one aircraft share, or undefined for one that was not identified. It is the
 * registration key, with the operator (or else the type) for a serial that several services use.
 */
export function aircraftKeyOf(entry: Identified): string | undefined {
  const { registrationKey: key, airlineId, operatorName, aircraftTypeCode } = entry;
  if (key === UNKNOWN) return undefined;
  if (!isServiceSerial(key)) return key;
  return `${key}/${airlineId || (operatorName ? squeezed(operatorName) : `/${aircraftTypeCode}`)}`;
}

/** What stays the same when an aircraft is registered anew: its type and construction number. */
export function airframeKeyOf(entry: Identified): string | undefined {
  const { constructionNumber, aircraftTypeCode } = entry;
  if (!constructionNumber || aircraftTypeCode === UNLISTED || isUnidentified(entry)) {
    return undefined;
  }
  const number = squeezed(constructionNumber).replace(LEADING_ZEROS, '');
  // Words such as "unknown" or "?" name no airframe.
  return /\d/.test(number) ? `${aircraftTypeCode}/${number}` : undefined;
}
