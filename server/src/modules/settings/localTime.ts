import {TZDate} from '@date-fns/tz';
import {ProblemError} from '../../http/problem.ts';
import {formatTimestamp} from '../../plugins/timestamps.ts';

type DateParts = [number, number, number, number, number];

/**
 * Converts a `LocalDateTime` in `timezone` to an instant. Refuses a date that
 * is not in the calendar and a time that a daylight saving change skips.
 */
export function parseLocalTime(
  localTime: string,
  timezone: string,
  field: string,
): Date {
  const [year, month, ...rest] = localTime.split(/\D/).map(Number) as DateParts;
  const date = new Date(new TZDate(year, month - 1, ...rest, timezone));
  if (!formatTimestamp(date, timezone).startsWith(localTime)) {
    throw new ProblemError(
      'nonexistent_time',
      `${field} ${localTime} does not exist in ${timezone}.`,
      {field},
    );
  }
  return date;
}
