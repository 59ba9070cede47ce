import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** An ISO 8601 string, epoch milliseconds or a Date. All formatters use the device's time zone. */
type DateInput = string | number | Date;

/** Follows the device's 12- or 24-hour convention. */
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** "8 Jan 2027" */
export function formatDate(date: DateInput): string {
  return format(date, 'd MMM yyyy');
}

/** "8 Jan", with the year if it differs from that of `now`. */
export function formatShortDate(date: DateInput, now: DateInput = Date.now()): string {
  return isSameYear(date, now) ? format(date, 'd MMM') : formatDate(date);
}

/** "Today", "Yesterday" or "Wed 6 Jan". */
export function formatDay(date: DateInput, now: DateInput = Date.now()): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return `${format(date, 'EEE')} ${formatShortDate(date, now)}`;
}

export function formatTime(date: DateInput): string {
  return TIME_FORMAT.format(new Date(date));
}

/** "Today, 6:05 PM" */
export function formatDateTime(date: DateInput, now: DateInput = Date.now()): string {
  return `${formatDay(date, now)}, ${formatTime(date)}`;
}

export function formatScore(score: number): string {
  return String(Math.round(score));
}

/** "1 set" or "2 sets". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
