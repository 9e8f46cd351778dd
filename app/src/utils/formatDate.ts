import type { EntryFields } from '@spotting/core/entry/fields';
import dayjs from 'dayjs';
import { t } from '../i18n/t';

// An entry's time is read from its own digits and never converted, so every phone shows the same.
const calendarDay = (iso: string) => dayjs(`${iso.slice(0, 10)}T12:00:00`);

/** "8 Sep 2024", from a day or an ISO time. */
export const formatDate = (iso: string): string => calendarDay(iso).format('D MMM YYYY');

/** "Sun". */
export const formatWeekday = (iso: string): string => calendarDay(iso).format('ddd');

/** "23:30", the wall-clock time at the place. */
export const formatTime = (iso: string): string => iso.slice(11, 16);

/** "8 Sep 2024, 23:30", or the date alone when the time is unknown. */
export function formatObserved(entry: Pick<EntryFields, 'observedAt' | 'dateOnly'>): string {
  const date = formatDate(entry.observedAt);
  return entry.dateOnly ? date : `${date}, ${formatTime(entry.observedAt)}`;
}

/** "Today", "Yesterday" or "Sun 8 Sep 2024". */
export function formatDayHeading(iso: string, now = Date.now()): string {
  const day = calendarDay(iso);
  if (day.isSame(now, 'day')) return t('common.today');
  if (day.add(1, 'day').isSame(now, 'day')) return t('common.yesterday');
  return day.format('ddd D MMM YYYY');
}

/** The date on this phone of an instant that belongs to no place, such as an expiry. */
export const formatLocalDate = (instant: string | number): string =>
  dayjs(instant).format('D MMM YYYY');

/** "just now", "5 min ago", "3 hours ago" or "on 8 Sep 2024". */
export function formatAgo(instant: string | number, now = Date.now()): string {
  const minutes = dayjs(now).diff(instant, 'minute');
  if (minutes < 1) return t('common.justNow');
  if (minutes < 60) return t('common.minutesAgo', { count: minutes });
  if (minutes < 24 * 60) return t('common.hoursAgo', { count: Math.floor(minutes / 60) });
  return t('common.onDate', { date: formatLocalDate(instant) });
}
