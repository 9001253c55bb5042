import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';

/** No two neighbours are more than 9 hours apart, so one is always within opening hours. */
const FALLBACK_TIMEZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Asia/Dubai',
  'Asia/Singapore',
  'Australia/Sydney',
  'Pacific/Honolulu',
];

const FIRST_HOUR = 12;
const LAST_HOUR = 20;

/**
 * The current time in the zone of the demo events: the developer's own while it
 * is afternoon or evening there, otherwise one where it is. A seed at any hour
 * then has a morning of sales behind it and a session on stage.
 */
export function getDemoTime(now: Date): TZDate {
  const localTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const demoTime = [localTimezone, ...FALLBACK_TIMEZONES]
    .map(timezone => new TZDate(now, timezone))
    .find(
      time => time.getHours() >= FIRST_HOUR && time.getHours() <= LAST_HOUR,
    );
  if (!demoTime) {
    throw new Error(
      `No time zone is within opening hours at ${now.toISOString()}.`,
    );
  }
  return demoTime;
}

/** `clockTime` is HH:MM in the zone of `today`, `dayOffset` days later. */
export function getTimeOfDay(
  today: TZDate,
  dayOffset: number,
  clockTime: string,
): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return set(addDays(today, dayOffset), {
    hours,
    minutes,
    seconds: 0,
    milliseconds: 0,
  });
}
