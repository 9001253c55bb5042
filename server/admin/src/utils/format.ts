const LOCALE = 'en-US';

export function formatMoney(cents: number, currency: string): string {
  return (cents / 100).toLocaleString(LOCALE, {style: 'currency', currency});
}

/** For chart axes: "$12K". */
export function formatCompactMoney(cents: number, currency: string): string {
  return (cents / 100).toLocaleString(LOCALE, {
    style: 'currency',
    currency,
    notation: 'compact',
  });
}

export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\d.\s]/g, '');
}

/** 88750 parts per million is "8.875%". */
export function formatRate(ppm: number): string {
  return `${ppm / 10_000}%`;
}

export function formatNumber(count: number): string {
  return count.toLocaleString(LOCALE);
}

/** For example "1 ticket" or "1,200 tickets". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** The server sends each timestamp with the event's offset, so its wall-clock part is shown as is. */
function formatWallClock(
  timestamp: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const [date, time = '00:00'] = timestamp.slice(0, 16).split('T');
  return new Date(`${date}T${time}Z`).toLocaleString(LOCALE, {
    ...options,
    timeZone: 'UTC',
  });
}

/** "Jul 10, 2027", from a timestamp or a YYYY-MM-DD date. */
export function formatDate(timestamp: string): string {
  return formatWallClock(timestamp, {dateStyle: 'medium'});
}

/** "Sat, Jul 10", from a timestamp or a YYYY-MM-DD date. */
export function formatDay(timestamp: string): string {
  return formatWallClock(timestamp, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
}

export function formatTime(timestamp: string): string {
  return formatWallClock(timestamp, {timeStyle: 'short'});
}

/** 15 is "3 PM". */
export function formatHour(hour: number): string {
  return new Date(Date.UTC(0, 0, 1, hour)).toLocaleString(LOCALE, {
    hour: 'numeric',
    timeZone: 'UTC',
  });
}

export function formatDateTime(timestamp: string): string {
  return formatWallClock(timestamp, {dateStyle: 'medium', timeStyle: 'short'});
}

export function formatTimezone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

/** The value of a datetime-local input, in the event's time zone. */
export function formatLocalTime(timestamp: string): string {
  return timestamp.slice(0, 16);
}
