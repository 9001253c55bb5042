import {tzOffset} from '@date-fns/tz';
import type {FastifyInstance} from 'fastify';

const MS_PER_MINUTE = 60_000;

/** For example 2027-07-10T23:30:00-07:00: the wall-clock time in `timezone`, and its offset. */
export function formatTimestamp(date: Date, timezone: string): string {
  const offsetMinutes = Math.round(tzOffset(timezone, date));
  const wallClock = new Date(date.getTime() + offsetMinutes * MS_PER_MINUTE);
  const offset = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `${wallClock.toISOString().slice(0, 19)}${sign}${offset.toISOString().slice(11, 16)}`;
}

function replaceDates(value: unknown, timezone: string): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (value instanceof Date) {
    return formatTimestamp(value, timezone);
  }
  if (Array.isArray(value)) {
    return value.map(item => replaceDates(item, timezone));
  }
  const copy: Record<string, unknown> = {};
  for (const [key, child] of Object.entries(value)) {
    copy[key] = replaceDates(child, timezone);
  }
  return copy;
}

/**
 * Sends every `Date` in a response with the offset of the request's event, so
 * that clients need no time zone database. Other responses use UTC.
 */
export function registerTimestamps(app: FastifyInstance): void {
  app.addHook('preSerialization', async (request, _reply, payload) =>
    replaceDates(payload, request.actor?.timezone ?? 'UTC'),
  );
}
