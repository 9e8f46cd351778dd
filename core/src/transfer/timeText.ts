export interface ClockReading {
  /** HH:mm. */
  time: string;
  /** Such as `:30` or `:30.250`. Empty for a whole minute. */
  seconds: string;
  /** `Z` or such as `+01:00`, when the text names its offset. */
  offset?: string;
}

const MAX_TEXT_LENGTH = 80;
const CLOCK =
  /^(\d{1,2})(?:[:.h]?(\d\d)(?:[:.](\d\d(?:\.\d+)?))?)?\s*(?:([ap])\.?m\.?)?\s*\(?(?:l|lt|local|h|hrs|uhr|[a-z]{1,2}[sd]t|[cew]et|(z|(?:utc|gmt)?[+-]\d\d?(?::?\d\d)?|utc|gmt))?\)?$/i;
const OFFSET = /^(?:z|utc|gmt)?(?:([+-])(0?\d|1\d|2[0-3])(?::?([0-5]\d))?)?$/i;
const CLOCK_AFTER_DATE = /(?:T|\s)(\d{1,2}:\d\d.*)$/;
// A spreadsheet's own numbers: days since 1899, and the time as a fraction of a day.
const SERIAL = /^(\d{5})[.,](\d+)$/;
// Seconds or milliseconds since 1970.
const TIMESTAMP = /^(\d{10})(?:\d{3})?$/;
const DAY_FRACTION = /^0[.,](\d|\d{3,})$/;

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

/** `UTC+1` as `+01:00`, and `UTC` alone as `Z`. */
export function readOffset(text: string): string | undefined {
  const found = text ? OFFSET.exec(text) : null;
  if (!found) return undefined;
  const [, sign, hours = '', minutes = '00'] = found;
  return sign ? `${sign}${twoDigits(hours)}:${minutes}` : 'Z';
}

function clockOfFraction(digits: string): string {
  const minutes = Math.min(Math.round(Number(`0.${digits}`) * 1440), 1439);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** Reads 14:05, 14.05, 1405, 1405Z, 2:05 PM and the like. */
export function readClock(text: string): ClockReading | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const found = CLOCK.exec(text.replace(DAY_FRACTION, (_, digits) => clockOfFraction(digits)));
  if (!found) return undefined;
  const [, hourText, minute, second = '00', half, zone = ''] = found;
  let hour = Number(hourText);
  if (half ? hour > 12 : minute === undefined) return undefined;
  if (half) hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  if (hour > 23 || Number(minute) > 59 || Number(second) >= 60) return undefined;
  const offset = readOffset(zone);
  if (zone && !offset) return undefined;
  return {
    time: `${twoDigits(hour)}:${minute ?? '00'}`,
    seconds: second === '00' ? '' : `:${second}`,
    offset,
  };
}

/** The date and the time in a cell that may hold both. With only one of them, the time is empty. */
export function splitDateAndTime(text: string): { day: string; time: string } {
  if (text.length <= 10 && text[5] !== '.' && !(Number(text) >= 1e9))
    return { day: text, time: '' };
  const seconds = TIMESTAMP.exec(text)?.[1];
  if (seconds)
    return splitDateAndTime(new Date(Number(seconds) * 1000).toISOString().replace('.000', ''));
  const serial = SERIAL.exec(text);
  if (serial) return { day: serial[1] ?? '', time: clockOfFraction(serial[2] ?? '') };
  const clock = text.length > MAX_TEXT_LENGTH ? null : CLOCK_AFTER_DATE.exec(text);
  const day = clock ? text.slice(0, clock.index).replace(/ at$/, '') : text;
  return { day, time: clock?.[1] ?? '' };
}
