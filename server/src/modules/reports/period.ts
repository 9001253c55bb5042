import {Type} from 'typebox';
import {ProblemError} from '../../http/problem.ts';

const CalendarDate = Type.String({format: 'date', pattern: '^[1-9]'});

/** Calendar days in a time zone. Both are inclusive, and an absent one is unbounded. */
export const PERIOD_PROPERTIES = {
  from: Type.Optional(CalendarDate),
  to: Type.Optional(CalendarDate),
};

export interface Period {
  from?: string;
  to?: string;
}

export function assertValidPeriod({from, to}: Period): void {
  if (from && to && from > to) {
    throw new ProblemError(
      'invalid_request',
      `to (${to}) must not be before from (${from}).`,
      {field: 'to'},
    );
  }
}

/** The values of $2, $3 and $4 in `buildPeriodCondition`. */
export function listPeriodValues({from, to}: Period, timezone: string) {
  return [timezone, from ?? '-infinity', to ?? 'infinity'];
}

/** SQL that is true when the timestamp `column` is within the period. */
export function buildPeriodCondition(column: string): string {
  return `${column} >= $3::date::timestamp AT TIME ZONE $2
    AND ${column} < ($4::date + 1)::timestamp AT TIME ZONE $2`;
}
