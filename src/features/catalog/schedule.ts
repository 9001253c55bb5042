import type {Session} from '../../api/generatedApi';
import {formatEventDate, getEventDate} from '../../utils/eventTime';

/** `date` is the calendar date at the event, as YYYY-MM-DD. */
export type ScheduleRow =
  | {type: 'day'; date: string}
  | {type: 'session'; date: string; session: Session};

/** Inserts a row before each day's first session. `sessions` is ordered by start time. */
export function buildScheduleRows(sessions: readonly Session[]): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  for (const session of sessions) {
    const date = getEventDate(session.startsAt);
    if (rows.at(-1)?.date !== date) {
      rows.push({type: 'day', date});
    }
    rows.push({type: 'session', date, session});
  }
  return rows;
}

/** One option per day: "Sat 10", or "Sat, Jul 31" when the days are in several months. */
export function buildDayOptions(rows: readonly ScheduleRow[]) {
  const dates = rows.filter(row => row.type === 'day').map(row => row.date);
  const months = new Set(dates.map(date => formatEventDate(date, 'yyyy-MM')));
  const pattern = months.size > 1 ? 'EEE, MMM d' : 'EEE d';
  return dates.map(date => ({
    value: date,
    label: formatEventDate(date, pattern),
  }));
}

export function isSessionRunning(session: Session, nowMs: number): boolean {
  return (
    Date.parse(session.startsAt) <= nowMs && nowMs < Date.parse(session.endsAt)
  );
}

/**
 * The index of the first session that has not ended, or of its day's row when
 * it opens the day. Returns 0 once every session has ended.
 */
export function findCurrentRowIndex(
  rows: readonly ScheduleRow[],
  nowMs: number,
): number {
  const index = rows.findIndex(
    row => row.type === 'session' && Date.parse(row.session.endsAt) > nowMs,
  );
  return Math.max(rows[index - 1]?.type === 'day' ? index - 1 : index, 0);
}
