import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

// API timestamps carry the event's UTC offset (2027-07-10T23:30:00-07:00).
// These functions format the wall-clock part, so the device's time zone never
// affects the result and Hermes needs no time zone data.

/** The no-break space keeps "PM" on the same line as the time. */
const TIME_PATTERN = 'h:mm\u00A0a';

/** The calendar date at the event, as YYYY-MM-DD. */
export function getEventDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Formats the calendar date at the event with a date-fns `pattern`. */
export function formatEventDate(timestamp: string, pattern: string): string {
  return format(parseISO(getEventDate(timestamp)), pattern);
}

/** Formats the time of day at the event: "11:30 PM" by default. */
export function formatEventTime(
  timestamp: string,
  pattern = TIME_PATTERN,
): string {
  // The fixed date keeps the time out of the device's daylight saving gaps.
  return format(parseISO(`2001-01-10T${timestamp.slice(11, 19)}`), pattern);
}

export function isEventToday(timestamp: string, nowMs = Date.now()): boolean {
  const offsetMs =
    Date.parse(`${timestamp.slice(0, 19)}Z`) - Date.parse(timestamp);
  // Rounding discards the fractional seconds that the slice above omits.
  const offsetMinutes = Math.round(offsetMs / 60_000);
  const eventNow = new Date(nowMs + offsetMinutes * 60_000).toISOString();
  return getEventDate(eventNow) === getEventDate(timestamp);
}

/** "Today 9:38 AM", or "Jul 10, 11:30 PM" for another day. */
export function formatEventDateTime(
  timestamp: string,
  nowMs = Date.now(),
): string {
  const day = isEventToday(timestamp, nowMs)
    ? 'Today'
    : `${formatEventDate(timestamp, 'MMM d')},`;
  return `${day} ${formatEventTime(timestamp)}`;
}

/** "9:38 AM", or "Jul 10, 11:30 PM" for another day. */
export function formatEventTimestamp(timestamp: string): string {
  return isEventToday(timestamp)
    ? formatEventTime(timestamp)
    : formatEventDateTime(timestamp);
}
