import type { Entry } from '../entry/entry';
import { ENTRY_FIELD_NAMES, type FieldName } from '../entry/fields';
import { DAY_MS } from '../time/durations';
import { LATER_FIELDS } from './laterFields';

export const RESTORE_WINDOW_DAYS = 30;

const IS_FREE_TEXT: Record<FieldName, boolean> = {
  kind: false,
  registrationRaw: false,
  airlineId: false,
  operatorName: true,
  aircraftTypeCode: false,
  airportIcao: false,
  originIcao: false,
  destIcao: false,
  flightNumber: true,
  observedAt: false,
  dateOnly: false,
  notes: true,
  constructionNumber: true,
  markings: true,
  placeName: true,
};

const FREE_TEXT = ENTRY_FIELD_NAMES.filter((name) => IS_FREE_TEXT[name]);
const NO_TEXT = Object.fromEntries(FREE_TEXT.map((name) => [name, undefined]));
const clearedFields = LATER_FIELDS.filter((name) => IS_FREE_TEXT[name]);

export const hasFreeText = (entry: Entry): boolean => FREE_TEXT.some((name) => entry[name]);

/** What is left of a deleted entry that can no longer be restored: enough to keep it deleted. */
export const withoutText = <Version extends Entry>(deleted: Version): Version => ({
  ...deleted,
  ...NO_TEXT,
  clearedFields,
  erased: true,
});

/** An entry whose delete missed some photos stays restorable until the user has chosen. */
export function isExpired({ deletedAt, unseenPhotos }: Entry, now: number): boolean {
  if (!deletedAt || unseenPhotos) return false;
  return now - Date.parse(deletedAt) > RESTORE_WINDOW_DAYS * DAY_MS;
}
