import {
  differenceInCalendarDays,
  differenceInMinutes,
  differenceInYears,
  format,
  isSameYear,
  parse,
  parseISO,
} from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { formatCount } from './formatNumber';

const DAYS_IN_WEEK = 7;

/**
 * Convert an ISO string, epoch milliseconds or Date to a Date. A date-only
 * string becomes local midnight; `new Date(string)` would use UTC and shift the day.
 */
export function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** The API's date-only form: "2026-03-04". */
export function formatIsoDate(value) {
  return format(parseDate(value), 'yyyy-MM-dd');
}

/** "Mar 4, 1941" */
export function formatDate(value) {
  return format(parseDate(value), 'MMM d, yyyy');
}

/** "Mar 4", with the year when it differs from the year of `now`. */
export function formatShortDate(value, now = Date.now()) {
  const date = parseDate(value);
  return isSameYear(date, now) ? format(date, 'MMM d') : formatDate(date);
}

/** "2:05 PM" */
export function formatTime(value) {
  return format(parseDate(value), 'h:mm a');
}

/** "14:05" becomes "2:05 PM", with no time zone conversion. */
export function formatClockTime(clockTime) {
  // January 1 has no daylight-saving gap that would move the hour.
  return formatTime(parse(clockTime, 'HH:mm', new Date(2000, 0, 1)));
}

/** "Today", "Yesterday", "Tomorrow" or the short date. */
export function formatDay(value, now = Date.now()) {
  const dayOffset = differenceInCalendarDays(parseDate(value), now);
  const relativeDays = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
  return relativeDays[dayOffset] ?? formatShortDate(value, now);
}

/** "Today, 2:05 PM" or "Mar 4, 2:05 PM" */
export function formatDateTime(value, now = Date.now()) {
  return `${formatDay(value, now)}, ${formatTime(value)}`;
}

/** "Just now", "5m ago", "3h ago", "2d ago", then the short date from 7 days. */
export function formatRelativeTime(value, now = Date.now()) {
  const minutes = differenceInMinutes(now, parseDate(value));
  if (minutes < 1) {
    return 'Just now';
  }
  if (minutes < minutesInHour) {
    return `${minutes}m ago`;
  }
  if (minutes < minutesInDay) {
    return `${Math.floor(minutes / minutesInHour)}h ago`;
  }
  const days = Math.floor(minutes / minutesInDay);
  return days < DAYS_IN_WEEK ? `${days}d ago` : formatShortDate(value, now);
}

/** "84 years", or "Under 1 year" for an infant. */
export function formatAge(dob, now = Date.now()) {
  const years = differenceInYears(now, parseDate(dob));
  return years < 1 ? 'Under 1 year' : formatCount(years, 'year');
}
